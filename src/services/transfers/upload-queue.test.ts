import { RESERVED_FREE_BYTES } from './source-copies';
import { createFolderItem } from '../../../test/factories/file-item';
import { respondWithError, stallRequest } from '../../../test/fakes/request-handlers';
import { holdRequests, recordRequestBodies } from '../../../test/request-spies';
import { TEST_EMAIL } from '../../../test/test-phone';
import { createTransferFixture } from '../../../test/transfer-fixture';
import { waitForState } from '../../../test/wait-for-state';
import { PART_SIZE_BYTES } from '../uploads/parts';

let fixture;

beforeEach(async () => {
  fixture = await createTransferFixture();
});

const getQueue = () => fixture.phone.account.uploadQueue;

async function enqueueFiles(files, parentId = null) {
  const pickedFiles = fixture.filePicker.selectFiles(files);
  await getQueue().enqueueFiles(pickedFiles, parentId);
  return pickedFiles;
}

function enqueueTree(filesByPath) {
  return getQueue().enqueueTree(fixture.filePicker.selectDirectoryTree(filesByPath), null);
}

/** Leaves a two-part upload with its first part on the server. */
async function startPartialUpload() {
  const stopStalling = fixture.httpClient.interceptRequests(/parts\/2$/, stallRequest);
  await enqueueFiles([{ name: 'clip.mp4', sizeBytes: PART_SIZE_BYTES + 1 }]);
  await waitForState(getQueue().progressStore, ({ sentBytes }) => sentBytes === PART_SIZE_BYTES);
  return stopStalling;
}

describe('names and folders', () => {
  it.each(['a:b.pdf', '🎉 party.jpg', 'تقرير.pdf', `${'n'.repeat(251)}.txt`, '.env'])(
    'keeps the name %s',
    async (name) => {
      await enqueueFiles([{ name }]);
      await fixture.waitForUploads();

      expect(fixture.listCloudPaths()).toEqual([name]);
    },
  );

  it('keeps both files when the name is taken', async () => {
    await fixture.addCloudFile({ name: 'a.txt' });

    await enqueueFiles([{ name: 'a.txt' }]);
    const { firstUpload } = await fixture.waitForUploads();

    expect(fixture.listCloudPaths()).toEqual(['a (2).txt', 'a.txt']);
    expect(firstUpload.savedName).toBe('a (2).txt');
  });

  it('recreates nested and empty folders', async () => {
    await enqueueTree({ Trip: [], 'Trip/Day 1': [{ name: 'a.jpg' }], 'Trip/Empty': [] });
    await fixture.waitForUploads();

    expect(fixture.listCloudPaths()).toEqual([
      'Trip',
      'Trip/Day 1',
      'Trip/Day 1/a.jpg',
      'Trip/Empty',
    ]);
  });

  it('uploads into a folder that was created offline', async () => {
    const folder = createFolderItem('New');
    fixture.networkMonitor.setConnectionType('offline');
    await fixture.phone.account.mutationQueue.enqueue({ type: 'create_folder', items: [folder] });
    await enqueueFiles([{ name: 'a.txt' }], folder.id);
    await fixture.waitForUploads((status) => status.isWaitingForServer);

    fixture.networkMonitor.setConnectionType('wifi');
    await getQueue().resumeUploads();
    await fixture.waitForUploads();

    expect(fixture.listCloudPaths()).toEqual(['New', 'New/a.txt']);
  });

  it('sends a replacement with the version that it is based on', async () => {
    const file = await fixture.addCloudFile({ version: 3 });
    const bodies = recordRequestBodies(fixture.httpClient, /uploads\/direct/);
    const [source] = fixture.filePicker.selectFiles([{ name: 'draft.txt' }]);

    await getQueue().enqueueReplacement(file, source);
    await fixture.waitForUploads();

    expect(bodies).toMatchObject([{ replaces: { fileId: file.id, baseVersion: 3 } }]);
  });

  it("sends a Live Photo's video with the hash of its still image", async () => {
    const bodies = recordRequestBodies(fixture.httpClient, /uploads\/direct/);
    const [still, video] = fixture.filePicker.selectFiles([{ name: 'a.heic' }, { name: 'a.mov' }]);
    const { sha256 } = await fixture.fileSystem.hashFile(still.uri);

    await getQueue().enqueueFiles([{ ...video, stillUri: still.uri }], null);
    await fixture.waitForUploads();

    expect(bodies).toMatchObject([{ name: 'a.mov', media: { stillSha256: sha256 } }]);
  });
});

describe('interruptions', () => {
  it('resumes when the phone reconnects', async () => {
    fixture.networkMonitor.setConnectionType('offline');
    fixture.phone.account.startForegroundTasks();
    await enqueueFiles([{ name: 'a.txt' }]);
    await fixture.waitForUploads((status) => status.isWaitingForServer);

    fixture.networkMonitor.setConnectionType('cellular');
    await fixture.waitForUploads();

    expect(fixture.listCloudPaths()).toEqual(['a.txt']);
  });

  it('uploads after a relaunch, when the picked file is no longer readable', async () => {
    fixture.networkMonitor.setConnectionType('offline');
    const [pickedFile] = await enqueueFiles([{ name: 'a.txt' }]);
    await fixture.relaunch();
    await fixture.fileSystem.deleteEntry(pickedFile.uri);
    fixture.networkMonitor.setConnectionType('wifi');

    await getQueue().resumeUploads();
    await fixture.waitForUploads();

    expect(fixture.listCloudPaths()).toEqual(['a.txt']);
  });

  it('does not resend received parts after a relaunch', async () => {
    const stopStalling = await startPartialUpload();
    await fixture.relaunch();
    stopStalling();

    await getQueue().resumeUploads();
    await fixture.waitForUploads((status) => status.completedCount === 1);

    expect(fixture.httpClient.countRequests(/parts\/1$/)).toBe(1);
  });

  it('asks the server to release a canceled upload', async () => {
    await startPartialUpload();
    const { id } = getQueue().statusStore.getState().firstUpload;
    const { firstRequest, releaseRequests } = holdRequests(fixture.httpClient, /^DELETE/);
    releaseRequests();

    await getQueue().cancelUploads(id);

    expect((await firstRequest).url).toContain(`/uploads/${id}`);
  });
});

describe('local copies', () => {
  it('deletes the copy of a completed upload', async () => {
    await enqueueFiles([{ name: 'a.txt', isTemporary: true }]);
    await fixture.waitForUploads();

    expect(fixture.fileSystem.listFileUris()).toEqual([]);
  });

  it("keeps only the user's original after a cancellation", async () => {
    fixture.networkMonitor.setConnectionType('offline');
    const [pickedFile] = await enqueueFiles([{ name: 'a.txt' }]);

    await getQueue().cancelUploads();

    expect(fixture.fileSystem.listFileUris()).toEqual([pickedFile.uri]);
  });

  it('uploads from the original when a copy would not fit', async () => {
    const copyFile = jest.spyOn(fixture.fileSystem, 'copyFile');
    fixture.fileSystem.setFreeBytes(RESERVED_FREE_BYTES);

    await enqueueFiles([{ name: 'a.txt' }]);
    await fixture.waitForUploads((status) => status.completedCount === 1);

    expect(copyFile).not.toHaveBeenCalled();
  });
});

describe('failures', () => {
  it('uploads the files that fit the quota', async () => {
    fixture.server.setQuota(TEST_EMAIL, 500);

    await enqueueFiles([
      { name: 'large.bin', sizeBytes: 600 },
      { name: 'small.bin', sizeBytes: 100 },
    ]);
    const status = await fixture.waitForUploads();

    expect(status).toMatchObject({ completedCount: 1, quotaFailureCount: 1 });
  });

  it("attributes a quota refusal in a shared folder to the folder's owner", async () => {
    const folder = fixture.server.addFolder(TEST_EMAIL, { name: 'Shared', role: 'editor' });
    fixture.server.setQuota(TEST_EMAIL, 0);

    await enqueueFiles([{ name: 'a.txt' }], folder.id);
    const { firstUpload } = await fixture.waitForUploads();

    expect(firstUpload.failure).toBe('owner_quota');
  });

  it('completes a failed upload on retry', async () => {
    fixture.httpClient.interceptRequests(/direct/, respondWithError(403, 'forbidden'), 1);
    await enqueueFiles([{ name: 'a.txt' }]);
    await fixture.waitForUploads((status) => status.failedCount === 1);

    await getQueue().retryUploads();
    await fixture.waitForUploads();

    expect(fixture.listCloudPaths()).toEqual(['a.txt']);
  });

  it('reports an unreadable file without blocking the others', async () => {
    const files = fixture.filePicker.selectFiles([{ name: 'gone.txt' }, { name: 'b.txt' }]);
    await fixture.fileSystem.deleteEntry(files[0].uri);

    await getQueue().enqueueFiles(files, null);
    const status = await fixture.waitForUploads();

    expect(status).toMatchObject({
      completedCount: 1,
      firstUpload: { failure: 'source_unreadable' },
    });
  });

  it('reports a deleted destination', async () => {
    await enqueueFiles([{ name: 'a.txt' }], crypto.randomUUID());
    const { firstUpload } = await fixture.waitForUploads();

    expect(firstUpload.failure).toBe('not_found');
  });

  it('refuses a file over 50 GB without hashing it', async () => {
    fixture.fileSystem.setFreeBytes(60_000_000_000);

    await enqueueFiles([{ name: 'disk.img', sizeBytes: 50_000_000_001 }]);
    const { firstUpload } = await fixture.waitForUploads();

    expect(firstUpload).toMatchObject({ failure: 'file_too_large', sha256: null });
  });
});
