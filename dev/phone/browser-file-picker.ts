import type { PickedDirectory, PickedFile } from '../../src/interfaces/file-picker';
import { FakeFilePicker, type FakePickedFile } from '../../test/fakes/fake-file-picker';

type InputOptions = Partial<Pick<HTMLInputElement, 'accept' | 'multiple' | 'webkitdirectory'>>;

/** Opens the browser's file dialog, unless a test has set a selection. */
export class BrowserFilePicker extends FakeFilePicker {
  override async pickDocuments(options: {
    mimeType?: string;
    isMultiple: boolean;
  }): Promise<PickedFile[]> {
    const presetFiles = await super.pickDocuments(options);
    if (presetFiles.length > 0) return presetFiles;

    const files = await openDialog({
      accept: options.mimeType ?? '',
      multiple: options.isMultiple,
    });
    this.selectFiles(await Promise.all(files.map(readFile)));
    return super.pickDocuments(options);
  }

  /** A browser does not report empty directories. */
  override async pickDirectoryTree(): Promise<PickedDirectory[]> {
    const presetDirectories = await super.pickDirectoryTree();
    if (presetDirectories.length > 0) return presetDirectories;

    const filesByPath: Record<string, FakePickedFile[]> = {};
    for (const file of await openDialog({ webkitdirectory: true })) {
      const path = file.webkitRelativePath.slice(0, file.webkitRelativePath.lastIndexOf('/'));
      (filesByPath[path] ??= []).push(await readFile(file));
    }
    this.selectDirectoryTree(filesByPath);
    return super.pickDirectoryTree();
  }
}

function openDialog(options: InputOptions): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file' }, options);
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve(Array.from(input.files ?? [])));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

async function readFile(file: File): Promise<FakePickedFile> {
  return { name: file.name, content: new Uint8Array(await file.arrayBuffer()), isTemporary: true };
}
