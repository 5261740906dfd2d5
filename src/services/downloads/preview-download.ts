import { fetchVisibleItem } from './list-tree';
import type { DownloadDependencies } from './segmented-download';
import { TransferError } from './transfer-error';
import type { Database } from '../../database/database';
import { type DownloadKey, upsertPreview } from '../../database/queries/downloads';
import { throwIfAborted } from '../../lib/abort';
import { getFileFormat } from '../files/file-format';
import type { FileItem } from '../files/file-item';

type PreviewedFile = Pick<FileItem, 'name' | 'sha256'>;

interface PreviewRequest {
  download: DownloadKey & { isOwned: boolean };
  destinationUri: string;
  signal: AbortSignal;
  onProgress?: (receivedBytes: number) => void;
}

/** True when the viewer can show `file` only as the server's PDF of it. */
export function needsPreview(file: PreviewedFile): boolean {
  return getFileFormat(file.name) === 'office';
}

/** Relative to the download's directory. The hash keeps it apart from the file's own name. */
export function getPreviewPath(file: PreviewedFile): string {
  return `${file.sha256}.preview/preview.${needsPreview(file) ? 'pdf' : 'jpg'}`;
}

/** Downloads a preview that the server has made, unless it is stored, and records its use. */
export async function storePreview(
  dependencies: DownloadDependencies & { database: Database },
  request: PreviewRequest,
): Promise<void> {
  const { database, fileSystem } = dependencies;
  const { download, destinationUri, signal } = request;
  throwIfAborted(signal);
  if (!(await fileSystem.getEntry(destinationUri))) {
    // Eviction finds files by their row, so the row comes first.
    await upsertPreview(database, { ...download, previewBytes: null });
    await downloadPreview(dependencies, request);
  }
  const entry = await fileSystem.getEntry(destinationUri);
  await upsertPreview(database, { ...download, previewBytes: entry?.sizeBytes ?? null });
}

async function downloadPreview(
  { api, fileSystem }: DownloadDependencies,
  { download: { itemId, sha256 }, destinationUri, signal, onProgress }: PreviewRequest,
): Promise<void> {
  const path = `/files/${itemId}/preview` as const;
  const partialUri = `${destinationUri}.partial`;
  try {
    await api.downloadFile({ path, destinationUri: partialUri, signal, onProgress });
    // The server previews the current content, and `sha256` may come from an old listing.
    const currentFile = await fetchVisibleItem(api, itemId, signal);
    if (currentFile?.sha256 !== sha256) {
      throw new TransferError('hash_mismatch', `Item ${itemId} no longer has sha256 ${sha256}`);
    }
    await fileSystem.moveFile(partialUri, destinationUri);
  } finally {
    await fileSystem.deleteEntry(partialUri);
  }
}
