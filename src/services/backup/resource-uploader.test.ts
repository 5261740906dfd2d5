import { createBackupFixture } from '../../../test/backup-fixture';
import { dropResponse } from '../../../test/fakes/request-handlers';
import { holdRequests } from '../../../test/request-spies';
import { waitForState } from '../../../test/wait-for-state';
import { unwrapResponse } from '../../api/client';
import { PART_SIZE_BYTES } from '../uploads/parts';

/** Relaunches the app once the server has acknowledged `sentPartCount` parts of a video. */
async function interruptVideoUpload({ partCount, sentPartCount }) {
  const { backup, mediaLibrary, httpClient, scanAndBackUp, relaunch } = await createBackupFixture();
  const video = mediaLibrary.addAsset({
    mediaType: 'video',
    sizeBytes: partCount * PART_SIZE_BYTES,
  });
  httpClient.interceptRequests(/^PUT/, (request, forward) => forward(request), sentPartCount);
  const { releaseRequests } = holdRequests(httpClient, /^PUT/);
  const run = scanAndBackUp();
  await waitForState(backup.statusStore, ({ progress }) => progress === sentPartCount / partCount);

  const [relaunched] = await Promise.all([relaunch(), run]);
  releaseRequests();
  httpClient.requestLines = [];
  return { ...relaunched, video };
}

async function loseUploadReplies() {
  const fixture = await createBackupFixture();
  const asset = fixture.mediaLibrary.addAsset({ fileName: 'A.JPG' });
  const restoreReplies = fixture.httpClient.interceptRequests(/direct/, dropResponse);
  await fixture.scanAndBackUp();
  restoreReplies();
  return { ...(await fixture.relaunch()), asset };
}

describe('after a relaunch during an upload', () => {
  it('acceptance 3: uploadedBytes continues from the last part', async () => {
    const { listItems } = await interruptVideoUpload({ partCount: 3, sentPartCount: 2 });

    expect(await listItems('queued')).toMatchObject([{ uploadedBytes: 2 * PART_SIZE_BYTES }]);
  });

  it('sends 14 more parts when 10 of 24 were sent', async () => {
    const { httpClient, scanAndBackUp, getStatus } = await interruptVideoUpload({
      partCount: 24,
      sentPartCount: 10,
    });

    await scanAndBackUp();

    expect(httpClient.countRequests(/^PUT/)).toBe(14);
    expect(getStatus().verifiedCount).toBe(1);
  });

  it('keeps the sent parts of a video that was marked as a favorite meanwhile', async () => {
    const { video, mediaLibrary, httpClient, scanAndBackUp } = await interruptVideoUpload({
      partCount: 2,
      sentPartCount: 1,
    });
    mediaLibrary.updateAsset(video.id, { isFavorite: true });

    await scanAndBackUp();

    expect(httpClient.countRequests(/^PUT/)).toBe(1);
  });

  it('releases the reserved quota of a video that was deleted from the phone', async () => {
    const { video, api, mediaLibrary, scanAndBackUp } = await interruptVideoUpload({
      partCount: 2,
      sentPartCount: 1,
    });
    mediaLibrary.removeAsset(video.id);

    await scanAndBackUp();

    expect(await unwrapResponse(api.GET('/plan'))).toMatchObject({ reservedBytes: 0 });
  });

  it('gives that quota to the next photo in the same run', async () => {
    const { video, mediaLibrary, setQuota, scanAndBackUp, getStatus } = await interruptVideoUpload({
      partCount: 2,
      sentPartCount: 1,
    });
    setQuota(2 * PART_SIZE_BYTES);
    mediaLibrary.removeAsset(video.id);
    mediaLibrary.addAsset();

    await scanAndBackUp();

    expect(getStatus()).toMatchObject({ state: 'complete', verifiedCount: 1 });
  });
});

describe('after the replies to an upload were lost', () => {
  it('leaves one file', async () => {
    const { scanAndBackUp, listCloudNames, getStatus } = await loseUploadReplies();

    await scanAndBackUp();

    expect(listCloudNames()).toEqual(['A.JPG']);
    expect(getStatus().verifiedCount).toBe(1);
  });

  it('does not call the photo verified if its file was trashed meanwhile', async () => {
    const { setCloudState, scanAndBackUp, listItems } = await loseUploadReplies();
    setCloudState('A.JPG', 'trashed');

    await scanAndBackUp();

    expect(await listItems('skipped')).toMatchObject([{ state: 'trashed' }]);
  });

  it('stores a new copy of that trashed photo on request', async () => {
    const { asset, backup, library, setCloudState, listItems } = await loseUploadReplies();
    setCloudState('A.JPG', 'trashed');

    await backup.backUpAssets([asset.id]);
    await backup.runBackup();

    await library.refreshCloudStates('all');
    expect(await listItems('verified')).toHaveLength(1);
  });
});
