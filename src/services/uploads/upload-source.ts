import type { FileSystem, RangeCopy } from '../../interfaces/file-system';
import type { MediaLibrary, ReadOptions } from '../../interfaces/media-library';
import { throwIfAborted } from '../../lib/abort';

/** The bytes of one upload. A native transfer sends a whole file, so each part is copied to one. */
export interface UploadSource {
  copyRanges(ranges: readonly RangeCopy[], options: ReadOptions): Promise<void>;
}

export function createMediaSource(mediaLibrary: MediaLibrary, resourceId: string): UploadSource {
  return {
    copyRanges: (ranges, options) => mediaLibrary.copyResourceRanges(resourceId, ranges, options),
  };
}

export function createFileSource(fileSystem: FileSystem, fileUri: string): UploadSource {
  return {
    async copyRanges(ranges, { signal, onProgress }) {
      for (const range of ranges) {
        throwIfAborted(signal);
        await fileSystem.copyFileRange(fileUri, range);
        onProgress?.();
      }
    },
  };
}
