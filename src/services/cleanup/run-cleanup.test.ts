import {
  addCleanupService,
  createCleanupFixture,
  listSkipReasons,
} from '../../../test/cleanup-fixture';
import { respondWithError } from '../../../test/fakes/request-handlers';
import { runBeforeResponse } from '../../../test/request-spies';
import { ApiError, NetworkError } from '../../api/errors';
import { AbortError } from '../../lib/abort';

const FILE_NAME = 'IMG_0001.JPG';

afterEach(() => jest.restoreAllMocks());

async function createPhoneWithBackedUpPhotos(count, assetOptions = {}) {
  const phone = await createCleanupFixture();
  const photoIds = phone.mediaLibrary.addAssets(count, assetOptions).map(({ id }) => id);
  await phone.scanAndBackUp();
  return { phone, photoIds };
}

async function lookUpCloudState(phone) {
  const [{ sha256 }] = phone.listCloudFiles();
  const { data } = await phone.api.POST('/hashes/lookup', { body: { hashes: [sha256] } });
  return data.states[sha256];
}

describe('nothing is deleted', () => {
  it('while offline', async () => {
    const { phone, photoIds } = await createPhoneWithBackedUpPhotos(1);
    phone.networkMonitor.setConnectionType('offline');

    await expect(phone.removeItems(photoIds)).rejects.toThrow(NetworkError);

    expect(phone.listPhoneAssetIds()).toEqual(photoIds);
  });

  it('while the server fails', async () => {
    const { phone, photoIds } = await createPhoneWithBackedUpPhotos(1);
    phone.httpClient.interceptRequests(/hashes\/verify/, respondWithError(500, 'internal_error'));

    await expect(phone.removeItems(photoIds)).rejects.toThrow(ApiError);

    expect(phone.listPhoneAssetIds()).toEqual(photoIds);
  });

  it('while offline mutations stay unsent', async () => {
    const { phone, photoIds } = await createPhoneWithBackedUpPhotos(1);
    phone.flushMutations.mockRejectedValue(new NetworkError('No response'));

    await expect(phone.removeItems(photoIds)).rejects.toThrow(NetworkError);

    expect(phone.listPhoneAssetIds()).toEqual(photoIds);
  });

  it.each(['hashing', 'deleting'])('after a cancellation in the %s step', async (canceledStep) => {
    const { phone, photoIds } = await createPhoneWithBackedUpPhotos(3);
    const controller = new AbortController();

    const run = phone.cleanup.removeFromPhone(photoIds, {
      signal: controller.signal,
      onProgress: ({ step }) => step === canceledStep && controller.abort(),
    });

    await expect(run).rejects.toThrow(AbortError);
    expect(phone.listPhoneAssetIds()).toEqual(photoIds);
  });

  it('after a cancellation that follows the last request', async () => {
    const { phone, photoIds } = await createPhoneWithBackedUpPhotos(1);
    const controller = new AbortController();
    const assets = await phone.mediaLibrary.getAssets(photoIds);
    const cancelDuringNextRead = () =>
      jest.spyOn(phone.mediaLibrary, 'getAssets').mockImplementationOnce(async () => {
        controller.abort();
        return assets;
      });

    const run = phone.cleanup.removeFromPhone(photoIds, {
      signal: controller.signal,
      onProgress: ({ step }) => step === 'deleting' && cancelDuringNextRead(),
    });

    await expect(run).rejects.toThrow(AbortError);
    expect(phone.listPhoneAssetIds()).toEqual(photoIds);
  });
});

describe.each([
  { dialogResult: 'declined', reason: 'declined', keptCount: 2, freedBytes: 0 },
  { dialogResult: 'partial_failure', reason: 'deletion_failed', keptCount: 1, freedBytes: 2_000 },
])('a photo that stays after dialogResult=$dialogResult', ({ dialogResult, ...expected }) => {
  async function removeTwoPhotos() {
    const { phone, photoIds } = await createPhoneWithBackedUpPhotos(2);
    phone.phoneDeleter.setDialogResult(dialogResult);
    jest.spyOn(console, 'warn').mockImplementation();
    return { phone, photoIds, result: await phone.removeItems(photoIds) };
  }

  it('is reported as skipped', async () => {
    const { result } = await removeTwoPhotos();

    expect(listSkipReasons(result)).toEqual(Array(expected.keptCount).fill(expected.reason));
  });

  it('is left out of the freed total', async () => {
    const { result } = await removeTwoPhotos();

    expect(result.freedBytes).toBe(expected.freedBytes);
  });

  it('is still a candidate', async () => {
    const { phone, photoIds } = await removeTwoPhotos();

    const candidateIds = await phone.listCandidateIds('backed_up');

    expect(candidateIds.sort()).toEqual(photoIds.slice(-expected.keptCount));
  });
});

describe('the system dialog', () => {
  it('is shown once for each batch that the platform accepts', async () => {
    const { phone, photoIds } = await createPhoneWithBackedUpPhotos(5);
    phone.phoneDeleter.maxAssetCount = 2;

    const result = await phone.removeItems(photoIds);

    expect(result.removedCount).toBe(5);
    expect(phone.phoneDeleter.dialogCount).toBe(3);
  });

  it('is not shown again after the user declines', async () => {
    const { phone, photoIds } = await createPhoneWithBackedUpPhotos(2);
    phone.phoneDeleter.maxAssetCount = 1;
    phone.phoneDeleter.setDialogResult('declined');

    const result = await phone.removeItems(photoIds);

    expect(listSkipReasons(result)).toEqual(['declined', 'declined']);
    expect(phone.phoneDeleter.dialogCount).toBe(1);
  });

  it('is not shown for a later batch once the connection is lost', async () => {
    const { phone, photoIds } = await createPhoneWithBackedUpPhotos(2);
    phone.phoneDeleter.maxAssetCount = 1;
    phone.phoneDeleter.onDialogOpen = () => phone.networkMonitor.setConnectionType('offline');

    const result = await phone.removeItems(photoIds);

    expect(result).toMatchObject({ removedCount: 1, skippedItems: [{ reason: 'unverified' }] });
  });
});

describe('an edit while the dialog is open', () => {
  it('is reported for a photo that the system deletes', async () => {
    const { phone, photoIds } = await createPhoneWithBackedUpPhotos(2);
    phone.phoneDeleter.onDialogOpen = async () => {
      phone.mediaLibrary.editAsset(photoIds[0]);
      // The user's answer is a later event than the edit.
      await new Promise(setImmediate);
    };

    const result = await phone.removeItems(photoIds);

    expect(result.outdatedItems).toMatchObject([{ id: photoIds[0] }]);
  });

  it('keeps a download of the same run on the phone', async () => {
    const { phone, photoIds } = await createPhoneWithBackedUpPhotos(1);
    phone.phoneStorage.setAccess('downloads', 'granted');
    const downloadId = phone.phoneStorage.addDownload('Manual.pdf');
    await phone.scanPhone();
    await phone.cleanup.downloadBackup.backUpDownloads([downloadId]);
    phone.phoneDeleter.onDialogOpen = () =>
      phone.phoneStorage.addDownload('Manual.pdf', { modifiedAt: Date.now() });

    const result = await phone.removeItems([downloadId, ...photoIds]);

    expect(listSkipReasons(result)).toEqual(['edited']);
    expect(phone.fileSystem.listFileUris()).toContain(downloadId);
  });
});

describe('a cloud copy that is trashed while the dialog is open', () => {
  it('is restored after the deletion', async () => {
    const { phone, photoIds } = await createPhoneWithBackedUpPhotos(1);
    phone.phoneDeleter.onDialogOpen = () => phone.setCloudState(FILE_NAME, 'trashed');

    await phone.removeItems(photoIds);

    expect(await lookUpCloudState(phone)).toBe('stored');
  });

  it('stays in the trash if the user declines the deletion', async () => {
    const { phone, photoIds } = await createPhoneWithBackedUpPhotos(1);
    phone.phoneDeleter.onDialogOpen = () => phone.setCloudState(FILE_NAME, 'trashed');
    phone.phoneDeleter.setDialogResult('declined');

    await phone.removeItems(photoIds);

    expect(await lookUpCloudState(phone)).toBe('trashed');
  });

  it('keeps its purge hold while the restore fails', async () => {
    const { phone, photoIds } = await createPhoneWithBackedUpPhotos(1);
    phone.httpClient.interceptRequests(/hashes\/restore/, respondWithError(500, 'internal_error'));

    await phone.removeItems(photoIds);

    expect(phone.httpClient.countRequests(/hashes\/holds/)).toBe(0);
  });

  it('is restored at the next launch if the connection was lost', async () => {
    const { phone, photoIds } = await createPhoneWithBackedUpPhotos(1);
    phone.phoneDeleter.onDialogOpen = () => {
      phone.setCloudState(FILE_NAME, 'trashed');
      phone.networkMonitor.setConnectionType('offline');
    };
    await phone.removeItems(photoIds);
    phone.networkMonitor.setConnectionType('wifi');
    const restoreResponse = new Promise((resolve) =>
      runBeforeResponse(phone.httpClient, /hashes\/restore/, resolve),
    );

    addCleanupService(await phone.relaunch()).cleanup.startScheduler();
    await restoreResponse;

    expect(await lookUpCloudState(phone)).toBe('stored');
  });

  it('is reported if it has been purged too', async () => {
    const { phone, photoIds } = await createPhoneWithBackedUpPhotos(1);
    phone.phoneDeleter.onDialogOpen = () => phone.setCloudState(FILE_NAME, 'deleted');

    const result = await phone.removeItems(photoIds);

    expect(result.lostCount).toBe(1);
  });
});

it('counts an original that is only in iCloud as nothing freed', async () => {
  const { phone, photoIds } = await createPhoneWithBackedUpPhotos(1, { isLocal: false });

  const result = await phone.removeItems(photoIds);

  expect(result).toMatchObject({ removedCount: 1, freedBytes: 0 });
});

it('counts an original that iOS has moved to iCloud since the scan as nothing freed', async () => {
  const { phone, photoIds } = await createPhoneWithBackedUpPhotos(1);
  const { id, modifiedAt } = phone.mediaLibrary.requireAsset(photoIds[0]);
  phone.mediaLibrary.updateAsset(id, { isLocal: false, modifiedAt });

  const result = await phone.removeItems(photoIds);

  expect(result).toMatchObject({ removedCount: 1, freedBytes: 0 });
});
