import { TemporaryFiles } from './temporary-files';
import { FakeCrypto } from '../../../test/fakes/fake-crypto';
import { FakeFileSystem } from '../../../test/fakes/fake-file-system';

function createFixture() {
  const fileSystem = new FakeFileSystem();
  const temporaryFiles = new TemporaryFiles(fileSystem, new FakeCrypto());
  const controller = new AbortController();
  const createFile = (name, afterWrite?) =>
    temporaryFiles.createFile({ name, sizeBytes: 3, signal: controller.signal }, async (uri) => {
      await fileSystem.appendBytes(uri, Uint8Array.of(1, 2, 3));
      await afterWrite?.();
    });
  return { fileSystem, controller, createFile };
}

it.each(['../x', '../../x', '..', '/x', '..\\..\\x', '%2e%2e/%2e%2e/x'])(
  'keeps a file named %s inside the temporary directory',
  async (name) => {
    const fileUri = await createFixture().createFile(name);

    expect(decodeURIComponent(new URL(fileUri).pathname)).toMatch(
      /^\/cache\/viewer\/[\w-]+\/[^/]+$/,
    );
  },
);

it('deletes a file when its signal aborts', async () => {
  const { fileSystem, controller, createFile } = createFixture();
  await createFile('a.txt');

  controller.abort();

  expect(fileSystem.listFileUris()).toEqual([]);
});

it('deletes a file whose signal aborted during the write', async () => {
  const { fileSystem, controller, createFile } = createFixture();

  await expect(createFile('a.txt', () => controller.abort())).rejects.toThrow('aborted');

  expect(fileSystem.listFileUris()).toEqual([]);
});

it('deletes a partly written file', async () => {
  const { fileSystem, createFile } = createFixture();

  await expect(
    createFile('a.txt', () => Promise.reject(new Error('CRC mismatch'))),
  ).rejects.toThrow('CRC');

  expect(fileSystem.listFileUris()).toEqual([]);
});

it('refuses a file that exceeds the free space', async () => {
  const { fileSystem, createFile } = createFixture();
  fileSystem.setFreeBytes(2);

  await expect(createFile('a.txt')).rejects.toMatchObject({ failure: 'device_storage_full' });
});
