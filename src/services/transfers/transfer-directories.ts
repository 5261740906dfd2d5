import type { FileSystem } from '../../interfaces/file-system';

export function getTransfersDirectoryUri(fileSystem: FileSystem, accountId: string): string {
  return `${fileSystem.documentDirectoryUri}transfers/${accountId}/`;
}

/** Holds the download cache and the files that are available offline. */
export function getDownloadsDirectoryUri(fileSystem: FileSystem, accountId: string): string {
  return `${getTransfersDirectoryUri(fileSystem, accountId)}downloads/`;
}

/** Holds a copy of each queued upload, named after the upload's id. */
export function getUploadsDirectoryUri(fileSystem: FileSystem, accountId: string): string {
  return `${getTransfersDirectoryUri(fileSystem, accountId)}uploads/`;
}
