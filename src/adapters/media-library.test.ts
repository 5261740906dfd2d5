import { addListener, getPermissionsAsync, requestPermissionsAsync } from 'expo-media-library';

import { createMediaLibrary } from './media-library';
import { DeviceMedia } from '../../modules/device-media/device-media';
import { AbortError } from '../lib/abort';

jest.mock('expo', () => ({
  requireNativeModule: () => ({
    AssetCursor: jest.fn(),
    ResourceReader: jest.fn(),
    getAssets: jest.fn(),
  }),
}));
jest.mock('expo-media-library', () => ({
  addListener: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));
jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));

const FULL_ACCESS = { status: 'granted', accessPrivileges: 'all' };
const DIGEST = { sha256: 'a'.repeat(64), sizeBytes: 3 };

function stubCursor(pages) {
  const cursor = { readPage: async () => pages.shift() ?? {}, release: jest.fn() };
  DeviceMedia.AssetCursor.mockImplementation(() => cursor);
  return cursor;
}

function stubReader(computeDigest) {
  const reader = { computeDigest, cancel: jest.fn(), release: jest.fn() };
  reader.addListener = (_eventName, listener) => {
    reader.emitProgress = listener;
    return { remove: jest.fn() };
  };
  DeviceMedia.ResourceReader.mockImplementation(() => reader);
  return reader;
}

function hashResource({ signal = new AbortController().signal, onProgress } = {}) {
  return createMediaLibrary().hashResource('resource-1', { signal, onProgress });
}

beforeEach(() => jest.resetAllMocks());

describe('listing', () => {
  it('yields each native page as asset versions', async () => {
    stubCursor([{ a: 1, b: 2 }, { c: 3 }]);

    const pages = [];
    for await (const page of createMediaLibrary().listAssetVersions()) pages.push(page);

    expect(pages).toEqual([
      [
        { id: 'a', modifiedAt: 1 },
        { id: 'b', modifiedAt: 2 },
      ],
      [{ id: 'c', modifiedAt: 3 }],
    ]);
  });

  it('releases the cursor when a scan stops early', async () => {
    const cursor = stubCursor([{ a: 1 }, { b: 2 }]);
    const pages = createMediaLibrary().listAssetVersions();
    await pages.next();

    await pages.return();

    expect(cursor.release).toHaveBeenCalled();
  });

  it("collects an album's asset ids from all pages", async () => {
    stubCursor([{ a: 1, b: 2 }, { c: 3 }]);

    expect(await createMediaLibrary().listAlbumAssetIds('album-1')).toEqual(['a', 'b', 'c']);
  });

  it('requests assets in batches of at most 100', async () => {
    DeviceMedia.getAssets.mockImplementation(async (ids) => ids.map((id) => ({ id })));
    const assetIds = Array.from({ length: 250 }, (_, index) => `asset-${index}`);

    const assets = await createMediaLibrary().getAssets(assetIds);

    expect(assets.map((asset) => asset.id)).toEqual(assetIds);
    expect(DeviceMedia.getAssets.mock.calls.map(([ids]) => ids.length)).toEqual([100, 100, 50]);
  });
});

describe('reading', () => {
  it('returns the native digest', async () => {
    stubReader(async () => DIGEST);

    expect(await hashResource()).toEqual(DIGEST);
  });

  it('forwards progress events', async () => {
    const reader = stubReader(async () => reader.emitProgress());
    const onProgress = jest.fn();

    await hashResource({ onProgress });

    expect(onProgress).toHaveBeenCalledTimes(1);
  });

  it('cancels a hanging read on abort without waiting for it', async () => {
    const reader = stubReader(() => new Promise(() => {}));
    const controller = new AbortController();
    const digest = hashResource({ signal: controller.signal });

    controller.abort();

    await expect(digest).rejects.toThrow(AbortError);
    expect(reader.cancel).toHaveBeenCalled();
  });

  it('starts no read when the signal is already aborted', async () => {
    await expect(hashResource({ signal: AbortSignal.abort() })).rejects.toThrow(AbortError);

    expect(DeviceMedia.ResourceReader).not.toHaveBeenCalled();
  });

  it('releases the reader after a failed read', async () => {
    const reader = stubReader(() => Promise.reject(new Error('I/O error')));

    await expect(hashResource()).rejects.toThrow('I/O error');

    expect(reader.release).toHaveBeenCalled();
  });
});

describe('change events', () => {
  it('does not observe the library before access is granted', async () => {
    getPermissionsAsync.mockResolvedValue({ status: 'undetermined', accessPrivileges: 'none' });
    const mediaLibrary = createMediaLibrary();

    mediaLibrary.addChangeListener(jest.fn());
    await mediaLibrary.getPermission();

    expect(addListener).not.toHaveBeenCalled();
  });

  it('notifies a listener that was added before access was granted', async () => {
    requestPermissionsAsync.mockResolvedValue(FULL_ACCESS);
    const mediaLibrary = createMediaLibrary();
    const listener = jest.fn();
    mediaLibrary.addChangeListener(listener);
    await mediaLibrary.requestPermission();

    const [emitChange] = addListener.mock.lastCall;
    emitChange();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('observes the library once across permission checks', async () => {
    getPermissionsAsync.mockResolvedValue(FULL_ACCESS);
    const mediaLibrary = createMediaLibrary();

    await mediaLibrary.getPermission();
    await mediaLibrary.getPermission();

    expect(addListener).toHaveBeenCalledTimes(1);
  });
});
