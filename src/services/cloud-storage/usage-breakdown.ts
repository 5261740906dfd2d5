import type { Schemas } from '../../api/types';

const MIN_BAR_FRACTION = 0.01;

export type UsageCategory = Exclude<Schemas['FileCategory'], 'folder'>;

export type UsageEntry =
  | { kind: UsageCategory; sizeBytes: number; fileCount: number }
  | { kind: 'locked' | 'versions' | 'trash'; sizeBytes: number };

/** Returns everything that counts toward the quota, largest first. */
export function listUsageEntries(usage: Schemas['UsageResponse']): UsageEntry[] {
  const categoryEntries = usage.categories.flatMap(({ category, ...totals }): UsageEntry[] =>
    category === 'folder' ? [] : [{ kind: category, ...totals }],
  );
  const otherEntries: UsageEntry[] = [
    { kind: 'locked', sizeBytes: usage.lockedBytes },
    { kind: 'versions', sizeBytes: usage.versionBytes },
    { kind: 'trash', sizeBytes: usage.trashBytes },
  ];
  return [...categoryEntries, ...otherEntries.filter(({ sizeBytes }) => sizeBytes > 0)].sort(
    (left, right) => right.sizeBytes - left.sizeBytes,
  );
}

/** A bar gives each segment a minimum width, so several tiny ones would overstate the usage. */
export function selectBarEntries(entries: readonly UsageEntry[], quotaBytes: number): UsageEntry[] {
  return entries.filter(
    ({ sizeBytes }, index) => index === 0 || sizeBytes >= quotaBytes * MIN_BAR_FRACTION,
  );
}
