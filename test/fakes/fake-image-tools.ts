import { readSource, sliceSource } from './byte-source';
import type { FakeFileSystem } from './fake-file-system';
import type { ImageTools, ThumbnailRequest } from '../../src/interfaces/image-tools';

export class FakeImageTools implements ImageTools {
  constructor(protected readonly fileSystem: FakeFileSystem) {}

  /** The file's first bytes stand in for its picture, so a test can detect a leaked thumbnail. */
  createThumbnail({ fileUri, maxSideLength }: ThumbnailRequest): Promise<Uint8Array> {
    const content = this.fileSystem.getContent(fileUri);
    return readSource(sliceSource(content, { offset: 0, length: maxSideLength }));
  }
}
