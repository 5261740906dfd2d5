import { finishLocking } from './finish-locking';
import { listLockedFolder } from './locked-listings';
import { listInterruptedItems } from './locking-plan';
import { createLockingReview } from './locking-review';
import { dropRequest, dropResponse, respondWithError } from '../../../test/fakes/request-handlers';
import { createUnlockedPhone, PASSPHRASE, signal } from '../../../test/private-area-fixture';
import { saveTextFile } from '../viewer/text-editing';

const CONTENT = 'secret text';

async function createPhoneWithFile(content = CONTENT) {
  const phone = await createUnlockedPhone();
  return { phone, file: await phone.cloud.uploadFile('Note.txt', content) };
}

it('locks a folder with its nested and empty folders', async () => {
  const phone = await createUnlockedPhone();
  const folder = await phone.cloud.createFolder('Taxes');
  await phone.cloud.createFolder('Empty', folder.id);
  const yearFolder = await phone.cloud.createFolder('2026', folder.id);
  await phone.cloud.uploadFile('Return.txt', CONTENT, yearFolder.id);

  await phone.lockItems([folder]);

  const lockedFolder = await phone.findItem('Taxes');
  const lockedYear = await phone.findItem('2026', lockedFolder.id);
  expect(await phone.listCloudNames()).toEqual([]);
  expect(await phone.listLockedNames(lockedFolder.id)).toEqual(['2026', 'Empty']);
  expect(await phone.readText(await phone.findItem('Return.txt', lockedYear.id))).toBe(CONTENT);
});

it('locks an empty file', async () => {
  const { phone, file } = await createPhoneWithFile('');

  await phone.lockItems([file]);

  expect(await phone.readText(await phone.findItem(file.name))).toBe('');
});

it('locks on an Android phone that has no photo access', async () => {
  const { phone, file } = await createPhoneWithFile();
  phone.adapters.mediaLibrary.setAccess('denied');
  phone.adapters.mediaLibrary.setCanReadOriginals(false);

  expect(await phone.lockItems([file])).toMatchObject({ lockedCount: 1 });
});

it('locks on a nearly full account', async () => {
  const { phone, file } = await createPhoneWithFile('x'.repeat(100_000));
  await phone.stack.setUsedBytes(phone.cloud.email, 2_000_000_000 - 1_000);

  expect(await phone.lockItems([file])).toMatchObject({ lockedCount: 1 });
});

it('keeps the plaintext if the test decryption differs', async () => {
  const { phone, file } = await createPhoneWithFile();
  const { crypto } = phone.adapters;
  const encryptAesGcm = crypto.encryptAesGcm.bind(crypto);
  jest
    .spyOn(crypto, 'encryptAesGcm')
    .mockImplementation((plaintext, parameters) => encryptAesGcm(plaintext.slice(1), parameters));

  const result = await phone.lockItems([file]);

  expect(result.failures).toMatchObject([{ error: { reason: 'damaged' } }]);
  expect(await phone.listCloudNames()).toEqual([file.name]);
});

it('keeps a folder, and the one file in it that failed', async () => {
  const phone = await createUnlockedPhone();
  const folder = await phone.cloud.createFolder('Taxes');
  await phone.cloud.uploadFile('Good.txt', 'good', folder.id);
  const badFile = await phone.cloud.uploadFile('Bad.txt', 'bad', folder.id);
  phone.adapters.httpClient.interceptRequests(
    new RegExp(`${badFile.id}/content`),
    respondWithError(404, 'not_found'),
  );

  await phone.lockItems([folder]);

  expect(await phone.listCloudNames(folder.id)).toEqual(['Bad.txt']);
});

it('requests no purge for a file whose copy failed', async () => {
  const { phone, file } = await createPhoneWithFile();
  const { httpClient } = phone.adapters;
  httpClient.interceptRequests(/\/content$/, respondWithError(404, 'not_found'));

  await phone.lockItems([file]);

  expect(httpClient.countRequests(/plaintext\/purge/)).toBe(0);
});

it('reports a file that the server refuses to purge', async () => {
  const { phone, file } = await createPhoneWithFile();
  const copies = await phone.createCopies([file]);
  await phone.cloud.api.POST('/hashes/verify', { body: { hashes: [file.sha256] } });

  const result = await finishLocking(phone.context, copies);

  expect(result).toMatchObject({ lockedCount: 0, unpurgedNames: [file.name] });
});

it('clears the image cache', async () => {
  const { phone, file } = await createPhoneWithFile();
  await phone.account.changeFeed.pullChanges();
  const clearCache = jest.spyOn(phone.adapters.imageCache, 'clearImages');

  await phone.lockItems([file]);

  expect(clearCache).toHaveBeenCalled();
});

describe('the review', () => {
  it('points out identical copies, also in the trash', async () => {
    const { phone, file } = await createPhoneWithFile();
    await phone.cloud.uploadFile('Copy.txt', CONTENT);
    const { id } = await phone.cloud.uploadFile('Trashed.txt', CONTENT);
    await phone.cloud.api.DELETE('/files/{id}', { params: { path: { id } } });

    const review = await createLockingReview(phone.context, [file.id], signal);

    expect(review.identicalCopies.map(({ name }) => name)).toEqual(['Copy.txt', 'Trashed.txt']);
  });

  it('names the people who have access through a parent folder', async () => {
    const phone = await createUnlockedPhone();
    const folder = await phone.cloud.createFolder('Family');
    const file = await phone.cloud.uploadFile('Note.txt', CONTENT, folder.id);
    await phone.cloud.api.POST('/shares', {
      body: { itemId: folder.id, email: 'sam@example.com', role: 'viewer' },
    });

    const review = await createLockingReview(phone.context, [file.id], signal);

    expect(review.memberEmails).toEqual(['sam@example.com']);
  });
});

describe('an interruption', () => {
  it.each([
    ['the download', /^GET \/files\/.+\/content/, dropRequest],
    ['the upload request', /^POST \/uploads/, dropRequest],
    ['the upload response', /^POST \/uploads/, dropResponse],
    ['the purge request', /plaintext\/purge/, dropRequest],
    ['the purge response', /plaintext\/purge/, dropResponse],
  ])('of %s ends in one readable locked copy after a retry', async (_, pattern, dropHandler) => {
    const { phone, file } = await createPhoneWithFile();
    phone.interruptAt(pattern, dropHandler);
    await expect(phone.lockItems([file])).rejects.toThrow();
    await phone.launchApp();
    await phone.account.privateArea.unlock(PASSPHRASE);

    await phone.lockItems([file]);

    expect(await phone.listCloudNames()).toEqual([]);
    expect(await phone.listLockedNames()).toEqual([file.name]);
    expect(await phone.readText(await phone.findItem(file.name))).toBe(CONTENT);
  });

  it('followed by an edit ends in a locked copy of the new content', async () => {
    const { phone, file } = await createPhoneWithFile();
    await phone.createCopies([file]);
    const { sha256 } = await saveTextFile(
      { ...phone.account, fileSystem: phone.adapters.fileSystem },
      { file, content: { text: 'new text', lineEnding: '\n' }, uploadId: crypto.randomUUID() },
    );

    await phone.lockItems([file]);

    const lockedItems = await listLockedFolder(phone.context, null);
    expect(lockedItems.map(({ metadata }) => metadata.sha256)).toContain(sha256);
  });

  it('before the purge is offered for resuming', async () => {
    const phone = await createUnlockedPhone();
    const folder = await phone.cloud.createFolder('Taxes');
    await phone.cloud.uploadFile('Return.txt', CONTENT, folder.id);

    await phone.createCopies([folder]);

    expect(await listInterruptedItems(phone.context, signal)).toMatchObject([{ name: 'Taxes' }]);
  });
});
