import { createCleanupFixture, listSkipReasons } from '../../../test/cleanup-fixture';
import { runBeforeResponse } from '../../../test/request-spies';

async function createPhoneWithDownload(name = 'Manual.pdf') {
  const phone = await createCleanupFixture({ platform: 'android' });
  phone.phoneStorage.setAccess('downloads', 'granted');
  phone.phoneStorage.addDownload(name);
  await phone.scanPhone();
  const [download] = await phone.cleanup.listCandidates('old_downloads');
  return { phone, download };
}

it('keeps a download that is not backed up', async () => {
  const { phone, download } = await createPhoneWithDownload();

  const result = await phone.removeItems([download.id]);

  expect(listSkipReasons(result)).toEqual(['not_backed_up']);
  expect(phone.fileSystem.listFileUris()).toContain(download.id);
});

it('shows a download as backed up after its upload', async () => {
  const { phone, download } = await createPhoneWithDownload();

  await phone.cleanup.backUpItems([download]);

  expect(await phone.cleanup.listCandidates('old_downloads')).toMatchObject([
    { backupState: 'backed_up' },
  ]);
});

it('deletes a download that is backed up', async () => {
  const { phone, download } = await createPhoneWithDownload();
  await phone.cleanup.backUpItems([download]);

  await phone.removeItems([download.id]);

  expect(phone.fileSystem.listFileUris()).not.toContain(download.id);
  expect(phone.listCloudNames()).toEqual(['Manual.pdf']);
});

it('keeps a download that was replaced after its backup', async () => {
  const { phone, download } = await createPhoneWithDownload();
  await phone.cleanup.backUpItems([download]);
  phone.phoneStorage.addDownload('Manual.pdf', { modifiedAt: Date.now() });

  const result = await phone.removeItems([download.id]);

  expect(listSkipReasons(result)).toEqual(['edited']);
});

it('does not upload a download that the cloud already has', async () => {
  const { phone, download } = await createPhoneWithDownload();
  await phone.cleanup.backUpItems([download]);

  await phone.cleanup.backUpItems([download]);

  expect(phone.listCloudNames()).toEqual(['Manual.pdf']);
});

it.each([
  { wifiOnly: true, failure: 'wifi', cloudNames: [] },
  { wifiOnly: false, failure: null, cloudNames: ['Manual.pdf'] },
])('follows wifiOnly=$wifiOnly on mobile data', async ({ wifiOnly, failure, cloudNames }) => {
  const { phone, download } = await createPhoneWithDownload();
  await phone.backup.updateSettings({ wifiOnly });
  phone.networkMonitor.setConnectionType('cellular');

  expect(await phone.cleanup.backUpItems([download])).toBe(failure);
  expect(phone.listCloudNames()).toEqual(cloudNames);
});

it('stops when the phone leaves Wi-Fi', async () => {
  const { phone, download } = await createPhoneWithDownload();
  await phone.backup.updateSettings({ wifiOnly: true });
  runBeforeResponse(phone.httpClient, /hashes\/lookup/, () =>
    phone.networkMonitor.setConnectionType('cellular'),
  );

  expect(await phone.cleanup.backUpItems([download])).toBe('wifi');
  expect(phone.listCloudNames()).toEqual([]);
});

it('reports a download that does not fit the quota', async () => {
  const { phone, download } = await createPhoneWithDownload();
  phone.setQuota(1);

  expect(await phone.cleanup.backUpItems([download])).toBe('quota');
});

it('keeps the extension of a name that is too long for the server', async () => {
  const { phone, download } = await createPhoneWithDownload(`${'語'.repeat(100)}.pdf`);

  await phone.cleanup.backUpItems([download]);

  expect(phone.listCloudNames()).toEqual([`${'語'.repeat(83)}.pdf`]);
});
