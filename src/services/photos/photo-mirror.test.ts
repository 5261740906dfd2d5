import { PHOTOS_PER_REQUEST } from './cloud-photo';
import { createPhotosFixture } from '../../../test/photos-fixture';
import { NetworkError } from '../../api/errors';

it('shows cloud photos after a restart without a connection', async () => {
  const { cloud, networkMonitor, synchronize, relaunch, describeTiles } =
    await createPhotosFixture();
  cloud.addPhoto('beach');
  await synchronize();

  networkMonitor.setConnectionType('offline');
  await relaunch();

  expect(await describeTiles()).toEqual(['beach.jpg: cloud_only']);
});

it("follows another device's changes without listing the photos again", async () => {
  const { cloud, httpClient, synchronize, describeTiles } = await createPhotosFixture();
  const { file } = cloud.addPhoto('beach');
  await synchronize();

  file.trashedAt = new Date().toISOString();
  cloud.addPhoto('mountain');
  await synchronize();

  expect(await describeTiles()).toEqual(['mountain.jpg: cloud_only']);
  expect(httpClient.countRequests(/^GET \/photos$/)).toBe(1);
});

it('resumes an interrupted listing from its last page', async () => {
  const { phone, cloud, httpClient, networkMonitor } = await createPhotosFixture();
  const { timeline } = phone.account;
  for (let index = 0; index <= PHOTOS_PER_REQUEST; index++) cloud.addPhoto(`photo ${index}`);
  const unsubscribe = timeline.mirror.store.subscribe(() =>
    networkMonitor.setConnectionType('offline'),
  );
  await expect(timeline.mirror.synchronize()).rejects.toThrow(NetworkError);
  unsubscribe();

  networkMonitor.setConnectionType('wifi');
  await timeline.mirror.synchronize();

  expect((await timeline.getOverview()).totals.cloudOnlyCount).toBe(PHOTOS_PER_REQUEST + 1);
  expect(httpClient.countRequests(/^GET \/photos$/)).toBe(2);
});

it('drops the photos that a new listing lacks after the change cursor expired', async () => {
  const { phone, cloud, synchronize, describeTiles } = await createPhotosFixture();
  const { mirror } = phone.account.timeline;
  const { file } = cloud.addPhoto('beach');
  cloud.addPhoto('mountain');
  await synchronize();
  file.trashedAt = new Date().toISOString();

  await mirror.recordChanges('all');
  await mirror.synchronize();

  expect(await describeTiles()).toEqual(['mountain.jpg: cloud_only']);
});

it('drops a locked or purged photo without waiting for a request', async () => {
  const { phone, cloud, synchronize, describeTiles } = await createPhotosFixture();
  const { file } = cloud.addPhoto('beach');
  await synchronize();

  await phone.account.timeline.mirror.recordChanges([
    { itemId: file.id, item: null, sha256: null },
  ]);

  expect(await describeTiles()).toEqual([]);
});

it('is emptied by signing out', async () => {
  const { phone, cloud, synchronize, describeTiles } = await createPhotosFixture();
  cloud.addPhoto('beach');
  await synchronize();

  await phone.services.session.signOut();
  await phone.signIn();

  expect(await describeTiles()).toEqual([]);
});
