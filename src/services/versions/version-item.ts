import type { ApiClient } from '../../api/client';
import type { Schemas } from '../../api/types';
import type { FileSystem } from '../../interfaces/file-system';
import { downloadVerifiedFile } from '../downloads/verified-download';
import type { TemporaryItem } from '../viewer/viewer-item';

export type FileVersion = Schemas['FileVersionResponse'];

/** Lets the viewer show a version without putting it in the download cache. */
export function createVersionItem(
  dependencies: { api: ApiClient; fileSystem: FileSystem },
  fileName: string,
  { id, sha256, sizeBytes }: FileVersion,
): TemporaryItem {
  const source = { path: `/versions/${id}/content`, sha256, sizeBytes } as const;
  return {
    source: 'temporary',
    id,
    name: fileName,
    sizeBytes,
    writeContent: (destinationUri, options) =>
      downloadVerifiedFile(dependencies, { ...source, ...options, destinationUri }),
  };
}
