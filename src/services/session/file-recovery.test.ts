import { createByteSource, hashSource } from '../../../test/fakes/byte-source';
import { respondWithError, stallRequest } from '../../../test/fakes/request-handlers';
import { TEST_EMAIL } from '../../../test/test-phone';
import { createTransferFixture } from '../../../test/transfer-fixture';

let fixture;
let phone;
let stopStallingUploads;

beforeEach(async () => {
  fixture = await createTransferFixture();
  ({ phone } = fixture);
  stopStallingUploads = fixture.httpClient.interceptRequests(/^POST \/uploads/, stallRequest);
});

/** As after a restore of a database backup that predates the account. */
async function loseAccount() {
  fixture.server.state.accountsByEmail.delete(TEST_EMAIL);
  fixture.httpClient.interceptRequests(
    /^GET \/plan$/,
    respondWithError(401, 'account_not_found'),
    1,
  );
  await expect(phone.account.api.GET('/plan')).rejects.toMatchObject({ status: 401 });
  await phone.services.session.waitUntilIdle();
}

async function finishUploads() {
  stopStallingUploads();
  await phone.account.uploadQueue.resumeUploads();
  await fixture.waitForUploads();
}

function enqueueTrip() {
  const directories = fixture.filePicker.selectDirectoryTree({
    Trip: [{ name: 'a.pdf' }, { name: 'b.pdf' }],
  });
  return phone.account.uploadQueue.enqueueTree(directories, null);
}

const listCloudFiles = () => fixture.server.listFiles(TEST_EMAIL);

it('sends an unfinished upload to the new account of the same address', async () => {
  await enqueueTrip();
  await loseAccount();

  await phone.signIn();
  await finishUploads();

  expect(fixture.listCloudPaths()).toContain('Recovered files/Trip/a.pdf');
});

it('uploads the download of a file that the server lost', async () => {
  const file = await fixture.addCloudFile({ name: 'Résumé #2.txt', content: 'Last copy' });
  await phone.account.downloads.fetchFile(file);
  await loseAccount();

  await phone.signIn();
  await finishUploads();

  const { sha256 } = await hashSource(createByteSource('Last copy'));
  expect(listCloudFiles()).toMatchObject([{ name: 'Résumé #2.txt', sha256 }]);
});

it('does not upload the download of another owner’s file', async () => {
  await phone.account.downloads.fetchFile(await fixture.addCloudFile({ role: 'viewer' }));
  await loseAccount();

  await phone.signIn();
  await finishUploads();

  expect(listCloudFiles()).toEqual([]);
});

it('gives nothing to an account with another address', async () => {
  await enqueueTrip();
  await loseAccount();

  await phone.signIn('sam@example.com');

  expect(await phone.account.uploadQueue.listUploads('queued', 10)).toEqual([]);
});

it('recovers nothing from an account that was deleted on this phone', async () => {
  await enqueueTrip();
  await phone.services.session.deleteAccount();

  await phone.signIn();

  expect(await phone.account.uploadQueue.listUploads('queued', 10)).toEqual([]);
});

it('resumes an interrupted recovery at the next launch', async () => {
  await enqueueTrip();
  await loseAccount();
  const moveFile = fixture.fileSystem.moveFile.bind(fixture.fileSystem);
  jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
  jest
    .spyOn(fixture.fileSystem, 'moveFile')
    .mockImplementationOnce(moveFile)
    .mockRejectedValueOnce(new Error('Interrupted'));
  await phone.signIn();

  await fixture.relaunch();
  await finishUploads();

  expect(listCloudFiles()).toHaveLength(2);
});
