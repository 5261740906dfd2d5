import { decryptEnvelope, encryptEnvelope } from './envelope';
import { PrivateAreaError } from './private-area-error';
import type { PrivateContext } from './private-context';
import type { Schemas } from '../../api/types';
import type { Crypto } from '../../interfaces/crypto';
import { i18n } from '../../locales/i18n';

/** Stored as encrypted JSON. docs/security.md specifies the fields. */
export interface ItemMetadata {
  name: string;
  /** Of the plaintext. 0 for a folder. */
  sizeBytes: number;
  sha256?: string;
  mimeType?: string | null;
  /** Rejoins the resources of a photo, with its date and albums, when they are moved out. */
  media?: Schemas['MediaMetadata'];
  /** The item of Files that this was made from. */
  sourceId?: string;
  /** The item that the user chose to lock: the source, or a folder above it. */
  selectionId?: string;
}

export type LockedItem = Schemas['LockedItemResponse'] & { metadata: ItemMetadata };

export function encryptMetadata(
  crypto: Crypto,
  metadata: ItemMetadata,
  { id, key }: { id: string; key: Uint8Array },
): Promise<string> {
  const json = new TextEncoder().encode(JSON.stringify(metadata));
  return encryptEnvelope(crypto, json, { key, purpose: 'metadata', id });
}

/** An item that cannot be decrypted is returned as corrupt, so that it does not hide its siblings. */
export async function decryptItem(
  { adapters, session }: PrivateContext,
  item: Schemas['LockedItemResponse'],
): Promise<LockedItem> {
  try {
    const key = await session.unwrapItemKey(item);
    const json = await decryptEnvelope(adapters.crypto, item.encryptedMetadata, {
      key,
      purpose: 'metadata',
      id: item.id,
    });
    return { ...item, metadata: JSON.parse(new TextDecoder().decode(json)) as ItemMetadata };
  } catch (error) {
    if (!(error instanceof PrivateAreaError)) throw error;
    const metadata = { name: i18n.t('privateArea:item.unreadableName'), sizeBytes: item.sizeBytes };
    return { ...item, isCorrupt: true, metadata };
  }
}

/** Returns `items` and the other resources of their photos, such as the video of a Live Photo. */
export function selectPhotoResources(
  items: readonly LockedItem[],
  siblings: readonly LockedItem[],
): LockedItem[] {
  const photoKeys = new Set(items.map(getPhotoKey));
  const hashes = new Set(items.map(({ metadata }) => metadata.sha256));
  const otherResources = siblings.filter(
    (sibling) => photoKeys.has(getPhotoKey(sibling)) && !hashes.has(sibling.metadata.sha256),
  );
  return [...items, ...otherResources];
}

/** A picked Live Photo has no asset key, so the hash of its still image identifies it. */
function getPhotoKey({ metadata: { media, sha256 } }: LockedItem): string | undefined {
  return media?.assetKey ?? media?.stillSha256 ?? sha256;
}
