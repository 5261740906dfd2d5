import type { SkipReason } from './cleanup-result';
import type { ItemSnapshot, PhoneVersion } from './phone-snapshots';
import type { CloudStates } from './verify-cloud-copies';

/** The state of both sides immediately before the system dialog. */
export interface FinalCheck {
  phoneVersions: Map<string, PhoneVersion>;
  cloudStates: CloudStates;
}

/** Null only if the item is unchanged since its snapshot and all its resources are `stored`. */
export function findSkipReason(
  { item, versionTag, hashes }: ItemSnapshot,
  { phoneVersions, cloudStates }: FinalCheck,
  indexedHashes: ReadonlySet<string>,
): SkipReason | null {
  const currentVersion = phoneVersions.get(item.id);
  if (hashes.length === 0 || !currentVersion) return 'unreadable';
  if (currentVersion.tag !== versionTag) return 'edited';

  const states = hashes.map((hash) => cloudStates.get(hash));
  if (states.every((state) => state === 'stored')) return null;
  if (states.includes('excluded')) return 'locked';
  if (states.includes('trashed')) return 'trashed';
  if (states.includes('corrupt')) return 'corrupt';
  if (states.includes('deleted')) return 'purged';
  if (states.includes('pending')) return 'unverified';

  const hasNewContent = hashes.some((hash) => !indexedHashes.has(hash));
  if (item.backupState === 'backed_up' && hasNewContent) return 'edited';
  return states.includes('stored') ? 'partly_backed_up' : 'not_backed_up';
}
