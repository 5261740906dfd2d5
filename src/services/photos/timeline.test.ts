import { createByteSource } from '../../../test/fakes/byte-source';
import { hashText } from '../../../test/fakes/fake-photo-cloud';
import { createPhotosFixture } from '../../../test/photos-fixture';
import { TEST_EMAIL } from '../../../test/test-phone';

afterEach(() => jest.restoreAllMocks());

describe('merging', () => {
  it('orders phone and cloud photos together, newest first', async () => {
    const { cloud, addPhonePhoto, synchronize, describeTiles } = await createPhotosFixture();
    cloud.addPhoto('january', { capturedAt: '2026-01-05T10:00:00Z' });
    addPhonePhoto('february', { capturedAt: Date.parse('2026-02-05T10:00:00Z') });
    cloud.addPhoto('march', { capturedAt: '2026-03-05T10:00:00Z' });

    await synchronize();

    expect(await describeTiles()).toEqual([
      'march.jpg: cloud_only',
      'february.jpg: not_backed_up',
      'january.jpg: cloud_only',
    ]);
  });

  it('lists a video from 22:30 on December 31 at UTC-5 under December', async () => {
    const { phone, addPhonePhoto, synchronize } = await createPhotosFixture();
    const capturedAt = Date.parse('2025-12-31T22:30:00-05:00');
    addPhonePhoto('party', { mediaType: 'video', capturedAt, captureOffsetMinutes: -300 });

    await synchronize();

    const { months } = await phone.account.timeline.getOverview();
    expect(months).toEqual([{ month: '2025-12', tileCount: 1 }]);
  });

  it("prefers the file's time zone to the one that the phone is in now", async () => {
    const { phone, cloud, addPhonePhoto, synchronize } = await createPhotosFixture();
    const capturedAt = '2026-01-01T03:30:00Z';
    addPhonePhoto('party', { capturedAt: Date.parse(capturedAt), captureOffsetMinutes: 540 });
    cloud.addPhoto('party', { capturedAt, localCapturedAt: '2025-12-31T22:30:00' });

    await synchronize();

    const { months } = await phone.account.timeline.getOverview();
    expect(months).toEqual([{ month: '2025-12', tileCount: 1 }]);
  });

  it('shows a likely copy once, without calling it backed up before it is hashed', async () => {
    const { cloud, addPhonePhoto, synchronize, describeTiles } = await createPhotosFixture();
    cloud.addPhoto('beach');
    addPhonePhoto('beach');

    await synchronize();

    expect(await describeTiles()).toEqual(['beach.jpg: checking']);
  });

  it('merges a manual upload with its phone copy by hash, whatever its date', async () => {
    const { cloud, addPhonePhoto, synchronize, checkCopies, describeTiles } =
      await createPhotosFixture();
    cloud.addPhoto('beach', {
      assetKey: `file:${hashText('beach')}`,
      capturedAt: '2026-08-01T00:00:00Z',
    });
    addPhonePhoto('beach');
    await synchronize();

    await checkCopies();

    expect(await describeTiles()).toEqual(['beach.jpg: backed_up']);
  });

  it('separates photos of the same size and time once their hashes differ', async () => {
    const { cloud, addPhonePhoto, synchronize, checkCopies, describeTiles } =
      await createPhotosFixture();
    cloud.addPhoto('beach');
    addPhonePhoto('coast');
    await synchronize();
    await describeTiles();

    await checkCopies();

    expect((await describeTiles()).sort()).toEqual([
      'beach.jpg: cloud_only',
      'coast.jpg: not_backed_up',
    ]);
  });

  it('shows identical phone photos once', async () => {
    const { addPhonePhoto, synchronize, checkCopies, describeTiles } = await createPhotosFixture();
    addPhonePhoto('beach');
    addPhonePhoto('beach');
    await synchronize();

    await checkCopies();

    expect(await describeTiles()).toEqual(['beach.jpg: not_backed_up']);
  });

  it('shows a photo once while its edit is not backed up', async () => {
    const { cloud, addPhonePhoto, synchronize, checkCopies, describeTiles } =
      await createPhotosFixture();
    cloud.addPhoto('beach');
    const edit = {
      role: 'edited' as const,
      fileName: 'edit.jpg',
      content: createByteSource('edit'),
    };
    addPhonePhoto('beach', { extraResources: [edit] });
    await synchronize();

    await checkCopies();

    expect(await describeTiles()).toEqual(['beach.jpg: not_backed_up']);
  });

  it('keeps a photo that was removed from the phone as a cloud tile', async () => {
    const { cloud, mediaLibrary, addPhonePhoto, synchronize, describeTiles } =
      await createPhotosFixture();
    cloud.addPhoto('beach');
    const asset = addPhonePhoto('beach');
    await synchronize();
    await describeTiles();

    mediaLibrary.removeAsset(asset.id);
    await synchronize();

    expect(await describeTiles()).toEqual(['beach.jpg: cloud_only']);
  });

  it('hides a phone photo whose content is locked in the private area', async () => {
    const { phone, addPhonePhoto, synchronize, describeTiles } = await createPhotosFixture();
    const asset = addPhonePhoto('secret');
    await synchronize();
    await phone.account.library.hashAssets([asset.id], new AbortController().signal);
    await describeTiles();

    phone.server.setHashState(TEST_EMAIL, hashText('secret'), 'excluded');
    await phone.account.library.refreshCloudStates([hashText('secret')]);

    expect(await describeTiles()).toEqual([]);
  });

  it('shows only cloud copies after photo access is withdrawn', async () => {
    const { cloud, mediaLibrary, addPhonePhoto, synchronize, describeTiles } =
      await createPhotosFixture();
    cloud.addPhoto('beach');
    addPhonePhoto('beach');
    addPhonePhoto('mountain');
    await synchronize();
    await describeTiles();

    mediaLibrary.setAccess('denied');
    await synchronize();

    expect(await describeTiles()).toEqual(['beach.jpg: cloud_only']);
  });

  it('looks up 100 possible copies in one request', async () => {
    const { httpClient, mediaLibrary, synchronize, checkCopies } = await createPhotosFixture();
    mediaLibrary.addAssets(100, { sizeBytes: 20 });
    await synchronize();
    // A lookup is also sent when hashing has taken 2 s.
    jest.spyOn(Date, 'now').mockReturnValue(Date.now());

    await checkCopies();

    expect(httpClient.countRequests(/hashes\/lookup/)).toBe(1);
  });

  it('hashes no photo that cannot be a copy', async () => {
    const { cloud, mediaLibrary, addPhonePhoto, synchronize, checkCopies } =
      await createPhotosFixture();
    cloud.addPhoto('beach');
    addPhonePhoto('mountain');
    await synchronize();

    await checkCopies();

    expect(mediaLibrary.hashedByteCount).toBe(0);
  });
});

describe('deletion', () => {
  it('counts a photo as a last copy unless its hash is on the phone', async () => {
    const { phone, cloud, addPhonePhoto, synchronize, checkCopies, selectAllTiles } =
      await createPhotosFixture();
    for (const content of ['hashed', 'not hashed', 'only in the cloud']) cloud.addPhoto(content);
    addPhonePhoto('hashed');
    await synchronize();
    await checkCopies();
    addPhonePhoto('not hashed');
    await synchronize();

    const { summary } = await phone.account.timeline.prepareDeletion(await selectAllTiles());

    expect(summary).toMatchObject({ cloudCount: 3, lastCopyCount: 2 });
  });

  it('leaves the copy on the phone', async () => {
    const { phone, cloud, addPhonePhoto, synchronize, checkCopies, describeTiles, selectAllTiles } =
      await createPhotosFixture();
    const { timeline } = phone.account;
    cloud.addPhoto('beach');
    addPhonePhoto('beach');
    await synchronize();
    await checkCopies();

    await timeline.trashPhotos(await timeline.prepareDeletion(await selectAllTiles()));
    await synchronize();

    expect(await describeTiles()).toEqual(['beach.jpg: not_backed_up']);
  });
});

describe('overview', () => {
  it('is read before the database work that is already queued', async () => {
    const { phone, synchronize } = await createPhotosFixture();
    const { timeline } = phone.account;
    await synchronize();
    const queuedWrites = Array.from({ length: 20 }, () => timeline.mirror.recordChangedHashes([]));

    const firstResult = await Promise.race([
      Promise.all(queuedWrites).then(() => 'writes'),
      timeline.getOverview().then(() => 'overview'),
    ]);

    expect(firstResult).toBe('overview');
  });

  it('is updated after a scan without being read', async () => {
    const { phone, addPhonePhoto } = await createPhotosFixture();
    const { backup, library, timeline } = phone.account;
    const { id } = addPhonePhoto('beach');
    const scheduler = timeline.startScheduler();

    await library.scan();
    await backup.runBackup();
    await scheduler.stop();

    const flags = await timeline.getSelectionFlags({ months: [], toggledIds: [id] });
    expect(flags.hasTiles).toBe(1);
  });

  it('counts each photo by where it is', async () => {
    const { phone, cloud, addPhonePhoto, synchronize, checkCopies } = await createPhotosFixture();
    for (const content of ['both', 'cloud only', 'cloud only too']) cloud.addPhoto(content);
    for (const content of ['both', 'phone']) addPhonePhoto(content);
    await synchronize();
    await phone.account.timeline.getOverview();

    await checkCopies();

    expect((await phone.account.timeline.getOverview()).totals).toEqual({
      backedUpCount: 1,
      notBackedUpCount: 1,
      cloudOnlyCount: 2,
      cloudCount: 3,
    });
  });

  it('drops a month with its last photo', async () => {
    const { phone, mediaLibrary, addPhonePhoto, synchronize } = await createPhotosFixture();
    const asset = addPhonePhoto('beach');
    await synchronize();
    await phone.account.timeline.getOverview();

    mediaLibrary.removeAsset(asset.id);
    await synchronize();

    expect((await phone.account.timeline.getOverview()).months).toEqual([]);
  });
});
