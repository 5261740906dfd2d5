import { addPickedFiles } from './add-picked-files';
import {
  createLockedFolder,
  fetchThumbnailUri,
  restoreLockedItems,
  trashLockedItems,
} from './item-operations';
import { listLockedTrash } from './locked-listings';
import { moveItemsOut } from './move-out';
import { dropRequest, dropResponse } from '../../../test/fakes/request-handlers';
import { createUnlockedPhone, PASSPHRASE, signal } from '../../../test/private-area-fixture';
import { PART_SIZE_BYTES } from '../uploads/parts';

const NOTE = { name: 'Note.txt', content: 'secret text' };

describe('adding a picked file', () => {
  it('stores its thumbnail', async () => {
    const phone = await createUnlockedPhone();

    const item = await phone.addFile({ name: 'Photo.jpg', content: 'pixels' });

    expect(await fetchThumbnailUri(phone.context, item)).toBe(
      `data:image/jpeg;base64,${btoa('pixels')}`,
    );
  });

  it('deletes the copy that the picker made', async () => {
    const phone = await createUnlockedPhone();

    await phone.addFile({ ...NOTE, isTemporary: true });

    expect(phone.adapters.fileSystem.listFileUris()).toEqual([]);
  });

  it('skips only the file that does not fit on the phone', async () => {
    const phone = await createUnlockedPhone();
    const files = phone.adapters.filePicker.selectFiles([
      { name: 'Large.mp4', sizeBytes: 600_000_000 },
      NOTE,
    ]);
    phone.adapters.fileSystem.setFreeBytes(1_000_000_000);

    const failures = await addPickedFiles(phone.context, files, null, { signal });

    expect(failures).toMatchObject([
      { name: 'Large.mp4', error: { reason: 'device_storage_full' } },
    ]);
    expect(await phone.listLockedNames()).toEqual([NOTE.name]);
  });

  it('is refused on a full account', async () => {
    const phone = await createUnlockedPhone();
    await phone.stack.setUsedBytes(phone.cloud.email, 2_000_000_000);

    await expect(phone.addFile(NOTE)).rejects.toMatchObject({ code: 'quota_exceeded' });
  });

  it('frees the quota that an interrupted upload reserved', async () => {
    const phone = await createUnlockedPhone();
    const video = { name: 'Video.mp4', sizeBytes: PART_SIZE_BYTES + 1 };
    await phone.stack.setUsedBytes(phone.cloud.email, 2_000_000_000 - 1.5 * PART_SIZE_BYTES);
    phone.interruptAt(/parts\/2$/, async (request, forward) => {
      phone.adapters.networkMonitor.setConnectionType('offline');
      return dropResponse(request, forward);
    });
    await expect(phone.addFile(video)).rejects.toThrow();
    phone.adapters.networkMonitor.setConnectionType('wifi');
    await phone.account.privateArea.unlock(PASSPHRASE);

    await phone.addFile(video);

    expect(await phone.listLockedNames()).toEqual([video.name]);
  });
});

it('lists the siblings of an item whose metadata is damaged', async () => {
  const phone = await createUnlockedPhone();
  const { encryptedMetadata } = await phone.addFile(NOTE);
  const { id } = await phone.addFile({ name: 'Other.txt' });

  await phone.context.session.sendRequest((options) =>
    phone.account.api.PATCH('/private/items/{id}', {
      ...options,
      params: { path: { id } },
      body: { encryptedMetadata },
    }),
  );

  expect(await phone.listLockedNames()).toEqual([NOTE.name, 'Unreadable item']);
});

it('restores a file into the folder that is restored with it', async () => {
  const phone = await createUnlockedPhone();
  const folder = await createLockedFolder(phone.context, null, { name: 'Taxes' });
  await trashLockedItems(phone.context, [await phone.addFile(NOTE, folder.id)]);
  await trashLockedItems(phone.context, [folder]);

  await restoreLockedItems(phone.context, await listLockedTrash(phone.context));

  expect(await phone.listLockedNames(folder.id)).toEqual([NOTE.name]);
});

describe('moving out', () => {
  it('returns a folder to Files with identical content', async () => {
    const phone = await createUnlockedPhone();
    const folder = await createLockedFolder(phone.context, null, { name: 'Taxes' });
    const item = await phone.addFile(NOTE, folder.id);

    await moveItemsOut(phone.context, [folder], null, { signal });

    const [cloudFolder] = await phone.cloud.listFiles();
    expect(await phone.cloud.listFiles(cloudFolder.id)).toMatchObject([
      { name: NOTE.name, sha256: item.metadata.sha256 },
    ]);
    expect(await phone.listLockedNames()).toEqual([]);
  });

  it('moves several files out of a full account', async () => {
    const phone = await createUnlockedPhone();
    const names = ['First.txt', 'Second.txt', 'Third.txt'];
    const items = await Promise.all(names.map((name) => phone.addFile({ name, sizeBytes: 1_000 })));
    await phone.stack.setUsedBytes(phone.cloud.email, 2_000_000_000);

    await moveItemsOut(phone.context, items, null, { signal });

    expect(await phone.listCloudNames()).toEqual(names);
  });

  it('keeps a file of the same name', async () => {
    const phone = await createUnlockedPhone();
    await phone.cloud.uploadFile(NOTE.name, 'other text');

    await moveItemsOut(phone.context, [await phone.addFile(NOTE)], null, { signal });

    expect(await phone.listCloudNames()).toHaveLength(2);
  });

  it.each([
    ['the download', /^GET \/private\/items\/.+\/content/, dropRequest],
    ['the upload request', /^POST \/uploads/, dropRequest],
    ['the upload response', /^POST \/uploads/, dropResponse],
    ['the purge request', /^POST \/private\/items\/.+\/purge/, dropRequest],
  ])('keeps the locked file when %s is interrupted', async (_, pattern, dropHandler) => {
    const phone = await createUnlockedPhone();
    const item = await phone.addFile(NOTE);
    phone.interruptAt(pattern, dropHandler);

    await expect(moveItemsOut(phone.context, [item], null, { signal })).rejects.toThrow();

    await phone.account.privateArea.unlock(PASSPHRASE);
    expect(await phone.readText(item)).toBe(NOTE.content);
  });
});
