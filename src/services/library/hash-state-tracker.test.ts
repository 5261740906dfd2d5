import { createBackupFixture } from '../../../test/backup-fixture';
import { runBeforeResponse } from '../../../test/request-spies';
import { HASH_STATE_MAX_AGE_MS } from '../backup/backup-engine';

afterEach(() => jest.restoreAllMocks());

async function backUpOnePhoto() {
  const fixture = await createBackupFixture();
  const asset = fixture.mediaLibrary.addAsset({ fileName: 'A.JPG' });
  await fixture.scanAndBackUp();
  fixture.httpClient.requestLines = [];
  return { ...fixture, asset };
}

describe.each(['trashed', 'deleted'])('a photo whose cloud copy is %s', (state) => {
  it('is listed with that reason and not uploaded again', async () => {
    const { library, httpClient, setCloudState, scanAndBackUp, listItems } = await backUpOnePhoto();

    await library.refreshCloudStates([setCloudState('A.JPG', state)]);
    await scanAndBackUp();

    expect(await listItems('skipped')).toMatchObject([{ state }]);
    expect(httpClient.countRequests(/uploads/)).toBe(0);
  });

  it('is not uploaded after a reinstall', async () => {
    const { httpClient, setCloudState, reinstall } = await backUpOnePhoto();
    setCloudState('A.JPG', state);

    await (await reinstall()).scanAndBackUp();

    expect(httpClient.requestLines).toEqual(['POST /hashes/lookup']);
  });

  it('is not brought back by an edit', async () => {
    const { asset, mediaLibrary, setCloudState, scanAndBackUp, listItems } = await backUpOnePhoto();
    setCloudState('A.JPG', state);

    mediaLibrary.editAsset(asset.id);
    await scanAndBackUp();

    expect(await listItems('skipped')).toMatchObject([{ state, uploadedBytes: 0 }]);
  });

  it('is uploaded again on request', async () => {
    const { asset, backup, library, httpClient, setCloudState, listItems } = await backUpOnePhoto();
    await library.refreshCloudStates([setCloudState('A.JPG', state)]);

    await backup.backUpAssets([asset.id]);
    await backup.runBackup();

    expect(httpClient.countRequests(/direct/)).toBe(1);
    expect(await listItems('verified')).toHaveLength(1);
  });
});

it('uploads a photo again when its cloud copy is corrupt, even from a deselected album', async () => {
  const { backup, library, httpClient, setCloudState } = await backUpOnePhoto();
  await backup.updateSettings({ albumIds: [] });

  await library.refreshCloudStates([setCloudState('A.JPG', 'corrupt')]);
  await backup.runBackup();

  expect(httpClient.countRequests(/direct/)).toBe(1);
});

it('neither uploads nor lists a photo that is locked in the private area', async () => {
  const { asset, backup, library, httpClient, setCloudState, getStatus } = await backUpOnePhoto();
  await library.refreshCloudStates([setCloudState('A.JPG', 'excluded')]);

  await backup.backUpAssets([asset.id]);
  await backup.runBackup();

  expect(httpClient.countRequests(/uploads/)).toBe(0);
  expect(getStatus().totalCount).toBe(0);
});

it('takes verified away from a Live Photo whose video is trashed', async () => {
  const { library, mediaLibrary, setCloudState, scanAndBackUp, listItems } =
    await createBackupFixture();
  mediaLibrary.addLivePhoto({ fileName: 'A.HEIC' });
  await scanAndBackUp();
  setCloudState('A.MOV', 'trashed');

  await library.refreshCloudStates('all');

  expect(await listItems('skipped')).toMatchObject([{ state: 'trashed' }]);
});

it('notices a trashed copy at the periodic lookup', async () => {
  const { backup, setCloudState, listItems } = await backUpOnePhoto();
  setCloudState('A.JPG', 'trashed');
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + HASH_STATE_MAX_AGE_MS);

  await backup.runBackup();

  expect(await listItems('verified')).toEqual([]);
});

it('sends no request for changed cloud files that are not on the phone', async () => {
  const { library, httpClient } = await backUpOnePhoto();

  await library.refreshCloudStates(['0'.repeat(64)]);

  expect(httpClient.requestLines).toEqual([]);
});

it('ignores a lookup reply that an upload has overtaken', async () => {
  const { library, httpClient, setCloudState, listItems } = await backUpOnePhoto();
  const sha256 = setCloudState('A.JPG', 'corrupt');
  runBeforeResponse(httpClient, /lookup/, () => library.hashStates.markHashStored(sha256));

  await library.refreshCloudStates([sha256]);

  expect(await listItems('verified')).toHaveLength(1);
});

it("runs a screen's query before the waiting writes of finished uploads", async () => {
  const { library } = await createBackupFixture();
  const writes = ['a', 'b', 'c'].map((sha256) => library.hashStates.markHashStored(sha256));

  const firstResult = await Promise.race([
    Promise.all(writes).then(() => 'writes'),
    library.getSelectionTotals([]).then(() => 'query'),
  ]);

  expect(firstResult).toBe('query');
});
