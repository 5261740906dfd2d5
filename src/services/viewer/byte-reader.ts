import type { ApiClient } from '../../api/client';
import type { ByteRange, FileSystem } from '../../interfaces/file-system';
import { ContentError } from '../files/content-error';

/** Random access to a file, wherever it is stored. */
export interface ByteReader {
  sizeBytes: number;
  /** `range` must lie within the file. */
  readBytes(range: ByteRange, signal: AbortSignal): Promise<Uint8Array>;
}

export async function openFileReader(fileSystem: FileSystem, fileUri: string): Promise<ByteReader> {
  const entry = await fileSystem.getEntry(fileUri);
  if (!entry) throw new Error(`No file at ${fileUri}`);
  return { sizeBytes: entry.sizeBytes, readBytes: (range) => fileSystem.readBytes(fileUri, range) };
}

interface RemoteReaderOptions {
  api: ApiClient;
  fileSystem: FileSystem;
  file: { id: string; sizeBytes: number };
  createTemporaryUri: () => string;
}

/** Each read is one Range request. Its body passes through a file, as every binary download does. */
export function createRemoteReader({
  api,
  fileSystem,
  file,
  createTemporaryUri,
}: RemoteReaderOptions): ByteReader {
  return {
    sizeBytes: file.sizeBytes,
    async readBytes({ offset, length }, signal) {
      if (length === 0) return new Uint8Array();
      const destinationUri = createTemporaryUri();
      const headers = { Range: `bytes=${offset}-${offset + length - 1}` };
      try {
        await api.downloadFile({
          path: `/files/${file.id}/content`,
          headers,
          destinationUri,
          signal,
        });
        const body = await openFileReader(fileSystem, destinationUri);
        if (body.sizeBytes !== length) {
          throw new ContentError(
            'source_unavailable',
            `Expected ${length} bytes at offset ${offset}, received ${body.sizeBytes}`,
          );
        }
        return await body.readBytes({ offset: 0, length }, signal);
      } finally {
        await fileSystem.deleteEntry(destinationUri);
      }
    },
  };
}
