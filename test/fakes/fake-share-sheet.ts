import type { ByteSource } from './byte-source';
import type { FakeFileSystem } from './fake-file-system';
import type { ShareSheet } from '../../src/interfaces/share-sheet';

export class FakeShareSheet implements ShareSheet {
  /** What the other app received, oldest first. */
  readonly sharedFiles: { name: string; content: ByteSource }[] = [];

  constructor(private readonly fileSystem: FakeFileSystem) {}

  async shareFile(fileUri: string): Promise<void> {
    const name = decodeURIComponent(fileUri.slice(fileUri.lastIndexOf('/') + 1));
    this.sharedFiles.push({ name, content: this.fileSystem.getContent(fileUri) });
  }
}
