import { createPatternSource } from './byte-source';
import { FakeFileSystem } from './fake-file-system';

describe('FakeFileSystem', () => {
  it('refuses a write that exceeds the free space', async () => {
    const fileSystem = new FakeFileSystem();
    fileSystem.setFreeBytes(10);

    const write = fileSystem.appendBytes('file:///cache/part', new Uint8Array(11));

    await expect(write).rejects.toThrow('ENOSPC');
  });

  it('refuses to copy a range that ends after its source', async () => {
    const fileSystem = new FakeFileSystem();
    fileSystem.writeFile('file:///cache/source', createPatternSource('source', 10));
    const range = { offset: 5, length: 6, destinationUri: 'file:///cache/part' };

    const copy = fileSystem.copyFileRange('file:///cache/source', range);

    await expect(copy).rejects.toThrow('ended with 1 bytes');
  });

  it('keeps the peak usage after a deletion', async () => {
    const fileSystem = new FakeFileSystem();
    fileSystem.writeFile('file:///cache/staging/part', createPatternSource('part', 500));

    await fileSystem.deleteEntry('file:///cache/staging/');

    expect(fileSystem).toMatchObject({ usedBytes: 0, peakUsedBytes: 500 });
  });

  it('lists only the direct children of a directory', async () => {
    const fileSystem = new FakeFileSystem();
    fileSystem.writeFile('file:///cache/notes.txt', createPatternSource('notes', 20));
    fileSystem.writeFile('file:///cache/staging/part', createPatternSource('part', 20));

    const entries = await fileSystem.listDirectory('file:///cache/');

    expect(entries).toMatchObject([
      { uri: 'file:///cache/notes.txt', isDirectory: false },
      { uri: 'file:///cache/staging/', isDirectory: true },
    ]);
  });
});
