import { encryptEnvelope } from './envelope';
import { decryptFile, encryptFile, hashDecryptedFile } from './file-cipher';
import { encryptMetadata, type ItemMetadata, type LockedItem } from './locked-item';
import { PrivateAreaError } from './private-area-error';
import type { PrivateContext } from './private-context';
import { type FileOptions, scaleProgress } from './transfer-run';
import { uploadVerifiedFile } from './verified-upload';
import type { FileDigest } from '../../interfaces/file-system';
import type { ThumbnailRequest } from '../../interfaces/image-tools';
import { downloadVerifiedFile } from '../downloads/verified-download';

const THUMBNAIL_SIDE_LENGTH = 256;

export type ThumbnailSource = Omit<ThumbnailRequest, 'maxSideLength'>;

interface NewLockedFile {
  /** A temporary copy. It is deleted as soon as it is encrypted. */
  plaintextUri: string;
  parentId: string | null;
  metadata: ItemMetadata & FileDigest;
  thumbnailSource: ThumbnailSource | null;
}

/** Encrypts a file, proves that the result decrypts to `metadata.sha256`, and uploads it. */
export async function storeLockedFile(
  context: PrivateContext,
  { plaintextUri, parentId, metadata, thumbnailSource }: NewLockedFile,
  options: FileOptions,
): Promise<void> {
  const { adapters, session } = context;
  const { crypto, fileSystem } = adapters;
  const { id, key, wrappedKey } = await session.createItemKey();
  const ciphertextUri = `${options.directoryUri}ciphertext`;
  const thumbnail = thumbnailSource && (await createThumbnail(context, thumbnailSource));

  await encryptFile(adapters, {
    ...scaleProgress(options, 0, 0.1),
    key,
    sourceUri: plaintextUri,
    destinationUri: ciphertextUri,
  });
  await fileSystem.deleteEntry(plaintextUri);
  const [ciphertextDigest, decryptedSha256] = await Promise.all([
    fileSystem.hashFile(ciphertextUri),
    hashDecryptedFile(adapters, {
      ...scaleProgress(options, 0.1, 0.2),
      key,
      sourceUri: ciphertextUri,
    }),
  ]);
  if (decryptedSha256 !== metadata.sha256) {
    throw new PrivateAreaError('damaged', `The test decryption of ${id} differs from its source`);
  }

  const locked = {
    lockId: session.lockId,
    wrappedKey,
    encryptedMetadata: await encryptMetadata(crypto, metadata, { id, key }),
    encryptedThumbnail:
      thumbnail && (await encryptEnvelope(crypto, thumbnail, { key, purpose: 'thumbnail', id })),
  };
  const upload = {
    ...ciphertextDigest,
    id,
    name: id,
    parentId,
    sourceId: metadata.sourceId,
    locked,
  };
  await uploadVerifiedFile(context, ciphertextUri, upload, scaleProgress(options, 0.2, 1));
}

/** `destinationUri` exists afterwards only if every chunk was authentic. */
export async function downloadLockedFile(
  context: PrivateContext,
  item: LockedItem,
  destinationUri: string,
  options: FileOptions,
): Promise<void> {
  const { adapters, api, session } = context;
  const { id, sha256, sizeBytes } = item;
  if (sha256 === null) throw new TypeError(`Item ${id} has no sha256, so it is not a file`);
  const ciphertextUri = `${options.directoryUri}ciphertext`;
  const { signal, onProgress } = scaleProgress(options, 0, 0.8);

  await session.sendRequest(({ headers }) =>
    downloadVerifiedFile(
      { api, fileSystem: adapters.fileSystem },
      {
        path: `/private/items/${id}/content`,
        headers,
        sha256,
        sizeBytes,
        destinationUri: ciphertextUri,
        signal,
        onProgress: (receivedBytes) => onProgress(receivedBytes / sizeBytes),
      },
    ),
  );
  const key = await session.unwrapItemKey(item);
  await decryptFile(adapters, {
    ...scaleProgress(options, 0.8, 1),
    key,
    sourceUri: ciphertextUri,
    destinationUri,
  });
  await adapters.fileSystem.deleteEntry(ciphertextUri);
}

/** A file that the phone cannot decode is locked without a thumbnail. */
function createThumbnail(
  { adapters }: PrivateContext,
  source: ThumbnailSource,
): Promise<Uint8Array | null> {
  return adapters.imageTools
    .createThumbnail({ ...source, maxSideLength: THUMBNAIL_SIDE_LENGTH })
    .catch(() => null);
}
