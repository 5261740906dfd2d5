import { createLockedFolder } from './item-operations';
import { storeLockedFile, type ThumbnailSource } from './locked-content';
import type { LockedItem } from './locked-item';
import { listLockedFolder } from './locked-listings';
import type { LockingPlan, PlannedFile } from './locking-plan';
import type { PrivateContext } from './private-context';
import {
  type FileOptions,
  runTransfers,
  scaleProgress,
  type TransferFailure,
  type TransferOptions,
} from './transfer-run';
import { selectPhoneCopies } from '../../database/queries/phone-copies';
import { throwIfAborted } from '../../lib/abort';
import { downloadVerifiedFile } from '../downloads/verified-download';
import type { FileItem } from '../files/file-item';

export interface LockedCopies {
  /** The files that now have a verified locked copy. */
  files: PlannedFile[];
  folderIds: string[];
  failures: TransferFailure[];
  /** The phone's assets and downloads that have the content of one of `files`. */
  phoneItemIds: string[];
}

/** The first half of locking. It deletes nothing, and reuses the copies of an interrupted run. */
export async function createLockedCopies(
  context: PrivateContext,
  plan: LockingPlan,
  options: TransferOptions,
): Promise<LockedCopies> {
  const copiesByKey = await ensureLockedFolders(context, plan.folders, options.signal);
  const hasCopy = (file: PlannedFile) => copiesByKey.has(buildCopyKey(file.id, file.sha256));
  const files = plan.files.filter(hasCopy);

  const transfers = plan.files
    .filter((file) => !hasCopy(file))
    .map((file) => ({
      name: file.name,
      sizeBytes: file.sizeBytes,
      async transferFile(fileOptions: FileOptions) {
        const parentId = copiesByKey.get(buildCopyKey(file.parentId))?.id ?? null;
        await copyFile(context, file, parentId, fileOptions);
        files.push(file);
      },
    }));
  const failures = await runTransfers(context, transfers, options);

  return {
    files,
    folderIds: plan.folders.map(({ id }) => id),
    failures,
    phoneItemIds: await findPhoneItemIds(context, files, options.signal),
  };
}

async function findPhoneItemIds(
  { database, library }: PrivateContext,
  files: readonly PlannedFile[],
  signal: AbortSignal,
): Promise<string[]> {
  const sizesBytes = files.map(({ sizeBytes }) => sizeBytes);
  const hashes = files.map(({ sha256 }) => sha256);
  await library.hashAssetsBySize(sizesBytes, signal);
  const phoneCopies = await selectPhoneCopies(database, hashes);
  return [...new Set(phoneCopies.map(({ id }) => id))];
}

/** Returns the locked counterparts of `folders`, and the copies already in them or in the root. */
async function ensureLockedFolders(
  context: PrivateContext,
  folders: readonly FileItem[],
  signal: AbortSignal,
): Promise<Map<string, LockedItem>> {
  const copiesByKey = new Map<string, LockedItem>();

  async function addChildren(folderId: string | null) {
    for (const item of await listLockedFolder(context, folderId)) {
      const { sourceId, sha256 } = item.metadata;
      if (sourceId && !item.isCorrupt) copiesByKey.set(buildCopyKey(sourceId, sha256), item);
    }
  }

  await addChildren(null);
  for (const { id, name, parentId } of folders) {
    throwIfAborted(signal);
    const existingFolder = copiesByKey.get(buildCopyKey(id));
    if (existingFolder) {
      await addChildren(existingFolder.id);
    } else {
      const lockedParentId = copiesByKey.get(buildCopyKey(parentId))?.id ?? null;
      const folder = await createLockedFolder(context, lockedParentId, { name, sourceId: id });
      copiesByKey.set(buildCopyKey(id), folder);
    }
  }
  return copiesByKey;
}

/** Includes the hash, so that a copy of earlier content does not count. */
function buildCopyKey(sourceId: string | null, sha256 = ''): string {
  return `${sourceId}/${sha256}`;
}

async function copyFile(
  context: PrivateContext,
  file: PlannedFile,
  parentId: string | null,
  options: FileOptions,
): Promise<void> {
  const {
    adapters: { fileSystem },
    api,
  } = context;
  const { id, name, sizeBytes, sha256, mimeType, media, selectionId } = file;
  const plaintextUri = `${options.directoryUri}plaintext`;
  const { signal, onProgress } = scaleProgress(options, 0, 0.4);

  await downloadVerifiedFile(
    { api, fileSystem },
    {
      path: `/files/${id}/content`,
      sha256,
      sizeBytes,
      destinationUri: plaintextUri,
      signal,
      onProgress: (receivedBytes) => onProgress(receivedBytes / Math.max(sizeBytes, 1)),
    },
  );
  const thumbnailSource = await findThumbnailSource(context, file, plaintextUri, options);
  const metadata = { name, sizeBytes, sha256, mimeType, media, selectionId, sourceId: id };
  await storeLockedFile(
    context,
    { plaintextUri, parentId, metadata, thumbnailSource },
    scaleProgress(options, 0.4, 1),
  );
}

/** Prefers the server's thumbnail, which also covers formats that the phone cannot decode. */
async function findThumbnailSource(
  { api }: PrivateContext,
  file: PlannedFile,
  plaintextUri: string,
  { directoryUri, signal }: FileOptions,
): Promise<ThumbnailSource | null> {
  if (file.thumbnailState !== 'ready') {
    return file.category === 'image' ? { fileUri: plaintextUri, format: 'image' } : null;
  }
  const fileUri = `${directoryUri}thumbnail.jpg`;
  await api.downloadFile({ path: `/files/${file.id}/thumbnail`, destinationUri: fileUri, signal });
  return { fileUri, format: 'image' };
}
