import {
  type ByteSource,
  concatenateSources,
  createByteSource,
  hashSource,
  readSource,
  sliceSource,
} from './byte-source';
import type {
  ByteRange,
  DiskSpace,
  FileDigest,
  FileEntry,
  FileSystem,
  RangeCopy,
} from '../../src/interfaces/file-system';

export interface FakeFile {
  content: ByteSource;
  modifiedAt: number;
}

/** Maps URIs to files. A directory exists while it contains a file. */
export class FakeFileSystem implements FileSystem {
  readonly cacheDirectoryUri = 'file:///cache/';
  readonly documentDirectoryUri = 'file:///documents/';
  usedBytes = 0;
  peakUsedBytes = 0;
  private readonly totalBytes = 128_000_000_000;
  private capacityBytes = 31_400_000_000;

  constructor(private readonly files = new Map<string, FakeFile>()) {
    for (const file of files.values()) this.usedBytes += file.content.sizeBytes;
  }

  /** A write that needs more than the remaining `freeBytes` fails with ENOSPC. */
  setFreeBytes(freeBytes: number): void {
    this.capacityBytes = this.usedBytes + freeBytes;
  }

  writeFile(fileUri: string, content: ByteSource, modifiedAt = Date.now()): void {
    const addedBytes = content.sizeBytes - (this.files.get(fileUri)?.content.sizeBytes ?? 0);
    if (this.usedBytes + addedBytes > this.capacityBytes) {
      throw new Error(`ENOSPC: no space left for ${addedBytes} bytes at ${fileUri}`);
    }
    this.files.set(fileUri, { content, modifiedAt });
    this.usedBytes += addedBytes;
    this.peakUsedBytes = Math.max(this.peakUsedBytes, this.usedBytes);
  }

  getContent(fileUri: string): ByteSource {
    const file = this.files.get(fileUri);
    if (!file) throw new Error(`ENOENT: no file at ${fileUri}`);
    return file.content;
  }

  async readText(fileUri: string): Promise<string> {
    return new TextDecoder().decode(await readSource(this.getContent(fileUri)));
  }

  /** Includes the files of subdirectories. */
  listFileUris(directoryUri = ''): string[] {
    return [...this.files.keys()].filter((fileUri) => fileUri.startsWith(directoryUri));
  }

  async getDiskSpace(): Promise<DiskSpace> {
    return { totalBytes: this.totalBytes, freeBytes: this.capacityBytes - this.usedBytes };
  }

  async getEntry(uri: string): Promise<FileEntry | null> {
    const name = decodeURIComponent(uri.split('/').filter(Boolean).pop() ?? '');
    const file = this.files.get(uri);
    if (file) {
      const { content, modifiedAt } = file;
      return { uri, name, isDirectory: false, sizeBytes: content.sizeBytes, modifiedAt };
    }
    const directoryUri = toDirectoryUri(uri);
    if (this.listFileUris(directoryUri).length === 0) return null;
    return { uri: directoryUri, name, isDirectory: true, sizeBytes: 0, modifiedAt: 0 };
  }

  async listDirectory(uri: string): Promise<FileEntry[]> {
    const directoryUri = toDirectoryUri(uri);
    const childNames = this.listFileUris(directoryUri).map(
      (fileUri) => fileUri.slice(directoryUri.length).split('/')[0],
    );
    const entries = await Promise.all(
      [...new Set(childNames)].map((childName) => this.getEntry(directoryUri + childName)),
    );
    return entries.filter((entry) => entry !== null);
  }

  async readBytes(fileUri: string, range: ByteRange): Promise<Uint8Array> {
    return readSource(sliceSource(this.getContent(fileUri), range));
  }

  async appendBytes(fileUri: string, bytes: Uint8Array): Promise<void> {
    const existingContent = this.files.get(fileUri)?.content ?? createByteSource('');
    // The caller may reuse its buffer, so `bytes` is copied.
    const appendedContent = createByteSource(new Uint8Array(bytes));
    this.writeFile(fileUri, concatenateSources([existingContent, appendedContent]));
  }

  async copyFile(sourceUri: string, destinationUri: string): Promise<void> {
    this.writeFile(destinationUri, this.getContent(sourceUri));
  }

  async copyFileRange(sourceUri: string, range: RangeCopy): Promise<void> {
    this.writeRange(this.getContent(sourceUri), range);
  }

  writeRange(source: ByteSource, range: RangeCopy): void {
    const { destinationUri, append } = range;
    const content = sliceSource(source, range);
    const unreadBytes = range.length - content.sizeBytes;
    if (unreadBytes > 0) {
      throw new Error(`The source ended with ${unreadBytes} bytes of the range unread`);
    }
    const prefix = append ? this.files.get(destinationUri)?.content : undefined;
    this.writeFile(destinationUri, prefix ? concatenateSources([prefix, content]) : content);
  }

  async moveFile(sourceUri: string, destinationUri: string): Promise<void> {
    const content = this.getContent(sourceUri);
    this.deleteFile(sourceUri);
    this.writeFile(destinationUri, content);
  }

  async deleteEntry(uri: string): Promise<void> {
    for (const fileUri of [uri, ...this.listFileUris(toDirectoryUri(uri))]) {
      this.deleteFile(fileUri);
    }
  }

  async hashFile(fileUri: string): Promise<FileDigest> {
    return hashSource(this.getContent(fileUri));
  }

  private deleteFile(fileUri: string): void {
    this.usedBytes -= this.files.get(fileUri)?.content.sizeBytes ?? 0;
    this.files.delete(fileUri);
  }
}

function toDirectoryUri(uri: string): string {
  return uri.endsWith('/') ? uri : `${uri}/`;
}
