import { createBackgroundFixture, FILE_REQUESTS } from '../../../test/background-fixture';
import { dropRequest } from '../../../test/fakes/request-handlers';
import { holdRequests } from '../../../test/request-spies';

it.each(['ios', 'android'])(
  'backs up a new photo after a background launch on %s',
  async (platform) => {
    const fixture = await createBackgroundFixture({ platform });
    fixture.mediaLibrary.addAsset({ fileName: 'New.jpg' });

    const result = await fixture.runTaskInNewProcess();

    expect(fixture.listCloudNames()).toEqual(['New.jpg']);
    expect(result).toBe('finished');
  },
);

it('deletes the files that a killed run had staged', async () => {
  const fixture = await createBackgroundFixture();
  const orphanUri = `${fixture.fileSystem.cacheDirectoryUri}upload-staging/1-1/1.part`;
  await fixture.fileSystem.appendBytes(orphanUri, new Uint8Array(1));

  await fixture.runTaskInNewProcess();

  expect(fixture.fileSystem.listFileUris()).not.toContain(orphanUri);
});

it('sends nothing over mobile data when backup is Wi-Fi only', async () => {
  const fixture = await createBackgroundFixture({ settings: { wifiOnly: true } });
  fixture.mediaLibrary.addAsset();
  fixture.networkMonitor.setConnectionType('cellular');

  await fixture.runTaskInNewProcess();

  expect(fixture.httpClient.countRequests(/uploads/)).toBe(0);
});

it('sends nothing after sign-out', async () => {
  const fixture = await createBackgroundFixture();
  fixture.mediaLibrary.addAsset();
  await fixture.phone.services.session.signOut();

  await fixture.runTaskInNewProcess();

  expect(fixture.httpClient.countRequests(/uploads/)).toBe(0);
});

it('asks for another run when its time runs out', async () => {
  const fixture = await createBackgroundFixture({ platform: 'android' });
  fixture.mediaLibrary.addAsset();

  expect(await fixture.runTaskOutOfTime()).toBe('unfinished');
});

it('sends a queued photo while the scan is still in progress', async () => {
  const { httpClient, mediaLibrary, phone, runTask, listCloudNames } =
    await createBackgroundFixture();
  mediaLibrary.addAsset({ fileName: 'Queued.jpg' });
  await phone.account.library.scan();
  const { firstRequest, releaseRequests } = holdRequests(httpClient, FILE_REQUESTS);
  jest.spyOn(mediaLibrary, 'listFavoriteAssetIds').mockImplementation(async () => {
    await firstRequest;
    releaseRequests();
    return [];
  });

  await runTask();

  expect(listCloudNames()).toEqual(['Queued.jpg']);
});

it('asks for another run when the server is unreachable', async () => {
  const fixture = await createBackgroundFixture({ platform: 'android' });
  fixture.mediaLibrary.addAsset();
  fixture.httpClient.interceptRequests(/./, dropRequest);

  expect(await fixture.runTask()).toBe('unfinished');
});

it('does not send a photo that a foreground run is sending', async () => {
  const { httpClient, mediaLibrary, phone, runTask } = await createBackgroundFixture();
  mediaLibrary.addAsset();
  await phone.account.library.scan();
  const { firstRequest, releaseRequests } = holdRequests(httpClient, FILE_REQUESTS);
  const foregroundRun = phone.account.backup.runBackup();
  await firstRequest;

  const task = runTask();
  await phone.account.library.scan();
  releaseRequests();
  await Promise.all([foregroundRun, task]);

  expect(httpClient.countRequests(FILE_REQUESTS)).toBe(1);
});

it('stops a foreground run that is still going at its deadline', async () => {
  const fixture = await createBackgroundFixture({ platform: 'android' });
  fixture.mediaLibrary.addAsset();
  await fixture.phone.account.library.scan();
  const foregroundRun = fixture.phone.account.backup.runBackup();

  await fixture.runTaskOutOfTime();

  expect(await foregroundRun).toBe('stopped');
});

it('sends a photo once when the system starts two tasks', async () => {
  const { httpClient, mediaLibrary, runTask } = await createBackgroundFixture();
  mediaLibrary.addAsset();

  await Promise.all([runTask(), runTask()]);

  expect(httpClient.countRequests(FILE_REQUESTS)).toBe(1);
});
