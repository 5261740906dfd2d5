import { listLockedFolder } from './locked-listings';
import { dropRequest, dropResponse, respondWithError } from '../../../test/fakes/request-handlers';
import {
  createPrivatePhone,
  createUnlockedPhone,
  PASSPHRASE,
} from '../../../test/private-area-fixture';
import { runBeforeResponse } from '../../../test/request-spies';

const NEW_PASSPHRASE = 'a different passphrase';
const NOTE = { name: 'Note.txt', content: 'secret text' };

it('opens a file on another device with the passphrase', async () => {
  const phone = await createUnlockedPhone();
  await phone.addFile(NOTE);
  const otherPhone = await createPrivatePhone(phone.cloud.email);

  await otherPhone.account.privateArea.unlock(PASSPHRASE);

  expect(await otherPhone.readText(await otherPhone.findItem(NOTE.name))).toBe(NOTE.content);
});

it('does not overwrite an existing lock', async () => {
  const phone = await createUnlockedPhone();
  await phone.launchApp();

  const setUp = phone.account.privateArea.createLock(NEW_PASSPHRASE);

  await expect(setUp).rejects.toMatchObject({ code: 'private_lock_exists' });
});

it('writes nothing to the phone when it unlocks', async () => {
  const { account, adapters } = await createPrivatePhone();
  const readStorage = () => [
    ...adapters.keyValueStore.items,
    ...adapters.secureStore.items,
    ...adapters.fileSystem.listFileUris(),
  ];
  const expectedStorage = readStorage();

  await account.privateArea.createLock(PASSPHRASE);

  expect(readStorage()).toEqual(expectedStorage);
});

it('deletes decrypted files when it locks', async () => {
  const phone = await createUnlockedPhone();
  await phone.readText(await phone.addFile(NOTE));

  await phone.account.privateArea.lock();

  expect(phone.adapters.fileSystem.listFileUris('file://')).toEqual([]);
});

it('refuses to create a key after it locks', async () => {
  const { account, context } = await createUnlockedPhone();

  await account.privateArea.lock();

  await expect(context.session.createItemKey()).rejects.toMatchObject({ name: 'AbortError' });
});

it('stays locked if the user leaves during an unlock', async () => {
  const phone = await createUnlockedPhone();
  await phone.launchApp();
  const leaveArea = phone.account.privateArea.guardScreens();
  runBeforeResponse(phone.adapters.httpClient, /^POST \/private\/unlock/, leaveArea);

  await expect(phone.account.privateArea.unlock(PASSPHRASE)).rejects.toMatchObject({
    name: 'AbortError',
  });

  expect(phone.context).toBeNull();
});

it('renews an expired token once for concurrent requests', async () => {
  const { adapters, context } = await createUnlockedPhone();
  adapters.httpClient.interceptRequests(
    /^GET \/private\/items/,
    respondWithError(403, 'private_area_locked'),
    2,
  );

  await Promise.all([listLockedFolder(context, null), listLockedFolder(context, null)]);

  expect(adapters.httpClient.countRequests(/^POST \/private\/unlock/)).toBe(1);
});

describe('changing the passphrase', () => {
  it('keeps files readable with the new passphrase', async () => {
    const phone = await createUnlockedPhone();
    const item = await phone.addFile(NOTE);

    await phone.account.privateArea.changePassphrase(PASSPHRASE, NEW_PASSPHRASE);
    await phone.launchApp();
    await phone.account.privateArea.unlock(NEW_PASSPHRASE);

    expect(await phone.readText(item)).toBe(NOTE.content);
  });

  it('locks the other devices', async () => {
    const phone = await createUnlockedPhone();
    const otherPhone = await createPrivatePhone(phone.cloud.email);
    await otherPhone.account.privateArea.unlock(PASSPHRASE);

    await phone.account.privateArea.changePassphrase(PASSPHRASE, NEW_PASSPHRASE);

    await expect(otherPhone.listLockedNames()).rejects.toMatchObject({ code: 'wrong_passphrase' });
    expect(otherPhone.context).toBeNull();
  });

  it.each([
    ['request', dropRequest, PASSPHRASE],
    ['response', dropResponse, NEW_PASSPHRASE],
  ])('leaves files readable when its %s is lost', async (_, handler, validPassphrase) => {
    const phone = await createUnlockedPhone();
    const item = await phone.addFile(NOTE);
    phone.adapters.httpClient.interceptRequests(/^PUT \/private\/lock/, handler);

    const change = phone.account.privateArea.changePassphrase(PASSPHRASE, NEW_PASSPHRASE);
    await expect(change).rejects.toMatchObject({ reason: 'change_unconfirmed' });
    await phone.launchApp();
    await phone.account.privateArea.unlock(validPassphrase);

    expect(await phone.readText(item)).toBe(NOTE.content);
  });
});
