import { type ByteSource, createByteSource, createPatternSource } from './byte-source';
import type { FakeFileSystem } from './fake-file-system';
import type { FilePicker, PickedDirectory, PickedFile } from '../../src/interfaces/file-picker';

export interface FakePickedFile {
  name: string;
  content?: string | Uint8Array;
  /** Without `content`, the length of a generated pattern. */
  sizeBytes?: number;
  isTemporary?: boolean;
}

const DEFAULT_SIZE_BYTES = 1_000;

/** A picker returns the selection that was set before it opened. Without one, the user cancels. */
export class FakeFilePicker implements FilePicker {
  private selectedFiles: PickedFile[] = [];
  private selectedDirectories: PickedDirectory[] = [];
  private fileCount = 0;

  constructor(private readonly fileSystem: FakeFileSystem) {}

  selectFiles(files: FakePickedFile[]): PickedFile[] {
    this.selectedFiles = files.map((file) => this.writeSourceFile(file));
    return [...this.selectedFiles];
  }

  /** The keys of `filesByPath` are directory paths such as `Trip/Day 1`. */
  selectDirectoryTree(filesByPath: Record<string, FakePickedFile[]>): PickedDirectory[] {
    this.selectedDirectories = Object.entries(filesByPath).map(([path, files]) => ({
      pathSegments: path.split('/'),
      files: files.map((file) => this.writeSourceFile(file)),
    }));
    return [...this.selectedDirectories];
  }

  pickMedia(): Promise<PickedFile[]> {
    return this.pickDocuments({ mimeType: 'image/*,video/*', isMultiple: true });
  }

  async pickDocuments(options: { mimeType?: string; isMultiple: boolean }): Promise<PickedFile[]> {
    const files = this.selectedFiles.splice(0);
    return options.isMultiple ? files : files.slice(0, 1);
  }

  async pickDirectoryTree(): Promise<PickedDirectory[]> {
    return this.selectedDirectories.splice(0);
  }

  private writeSourceFile(file: FakePickedFile): PickedFile {
    const { name, isTemporary = false } = file;
    const content = createContent(file);
    this.fileCount += 1;
    const uri = `content://picked/${Date.now()}-${this.fileCount}`;
    this.fileSystem.writeFile(uri, content);
    return { uri, name, sizeBytes: content.sizeBytes, mimeType: null, isTemporary };
  }
}

function createContent({ name, content, sizeBytes }: FakePickedFile): ByteSource {
  if (content !== undefined) return createByteSource(content);
  return createPatternSource(name, sizeBytes ?? DEFAULT_SIZE_BYTES);
}
