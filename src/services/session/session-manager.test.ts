import { pollUntil } from '../../../dev/poll-until';
import { createSignedInPhone, TEST_EMAIL, TestPhone } from '../../../test/test-phone';
import { QUERY_CACHE_KEY } from '../account-storage';

function getSessionState(phone) {
  return phone.services.session.store.getState();
}

async function expireSession(phone) {
  const stateChange = new Promise((resolve) => phone.services.session.store.subscribe(resolve));
  phone.server.revokeSessions();
  await expect(phone.account.api.GET('/plan')).rejects.toMatchObject({ status: 401 });
  await stateChange;
}

describe('restoreSession', () => {
  it('is signed out on a fresh install', async () => {
    const phone = new TestPhone();

    await phone.services.session.restoreSession();

    expect(getSessionState(phone)).toEqual({ status: 'signed_out', expiredEmail: null });
  });

  it('opens the stored account while offline', async () => {
    const phone = await createSignedInPhone();
    phone.adapters.networkMonitor.setConnectionType('offline');

    await phone.relaunch();

    expect(phone.account.user.email).toBe(TEST_EMAIL);
  });

  it('opens the account once when two entries restore it together', async () => {
    const phone = await createSignedInPhone();
    await phone.restartServices();
    const openDatabase = jest.spyOn(phone.adapters.sqlite, 'openDatabase');
    const { session } = phone.services;

    await Promise.all([session.restoreSession(), session.restoreSession()]);

    expect(openDatabase).toHaveBeenCalledTimes(1);
  });

  it('ignores a keychain token that outlived a reinstall', async () => {
    const phone = await createSignedInPhone();
    await phone.restartServices();
    phone.adapters.keyValueStore.items.clear();

    await phone.services.session.restoreSession();

    expect(getSessionState(phone).status).toBe('signed_out');
  });

  it('keeps the session through a keychain read that fails', async () => {
    const phone = await createSignedInPhone();
    await phone.restartServices();
    jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
    jest.spyOn(phone.adapters.secureStore, 'getItem').mockRejectedValueOnce(new Error('Locked'));
    await phone.services.session.restoreSession();
    expect(getSessionState(phone).status).toBe('failed');

    await phone.services.session.restoreSession();

    expect(getSessionState(phone).status).toBe('signed_in');
  });
});

describe('signIn', () => {
  it('keeps the token only in the secure store', async () => {
    const phone = new TestPhone();

    await phone.signIn();

    const [token] = phone.adapters.secureStore.items.values();
    expect(token).toBeTruthy();
    expect([...phone.adapters.keyValueStore.items.values()].join()).not.toContain(token);
  });

  it('gives another account none of the previous settings', async () => {
    const phone = await createSignedInPhone();
    await phone.account.backup.updateSettings({ chargingOnly: true });
    await phone.services.session.signOut();

    await phone.signIn('sam@example.com');

    expect(phone.account.backup.settingsStore.getState().chargingOnly).toBe(false);
  });

  it('gives another account none of the listings that an expired session left', async () => {
    const phone = await createSignedInPhone();
    await phone.account.storage.setItem(QUERY_CACHE_KEY, 'listings');
    await expireSession(phone);

    await phone.signIn('sam@example.com');

    expect(await phone.account.storage.getItem(QUERY_CACHE_KEY)).toBeNull();
  });
});

describe('signOut', () => {
  it('revokes the token on the server', async () => {
    const phone = await createSignedInPhone();
    const { api } = phone.account;

    await phone.services.session.signOut();

    await expect(api.GET('/plan')).rejects.toMatchObject({ status: 401 });
  });

  it('leaves no token on the phone', async () => {
    const phone = await createSignedInPhone();

    await phone.services.session.signOut();

    expect(phone.adapters.secureStore.items.size).toBe(0);
  });

  it('clears the image cache', async () => {
    const phone = await createSignedInPhone();

    await phone.services.session.signOut();

    expect(phone.adapters.imageCache.clearCount).toBe(1);
  });

  it('finishes clearing the cache at the next launch after an interruption', async () => {
    const phone = await createSignedInPhone();
    const { imageCache } = phone.adapters;
    jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
    jest.spyOn(imageCache, 'clearImages').mockRejectedValueOnce(new Error('Interrupted'));
    await phone.services.session.signOut();

    await phone.relaunch();

    expect(imageCache.clearCount).toBe(1);
  });

  it('leaves no cached listing, even after a late write', async () => {
    const phone = await createSignedInPhone();
    const { storage } = phone.account;
    await storage.setItem(QUERY_CACHE_KEY, 'listings');

    await phone.services.session.signOut();
    await storage.setItem(QUERY_CACHE_KEY, 'throttled listings');

    expect(await storage.getItem(QUERY_CACHE_KEY)).toBeNull();
  });
});

describe('an offline sign-out', () => {
  let phone;

  beforeEach(async () => {
    phone = await createSignedInPhone();
    phone.adapters.networkMonitor.setConnectionType('offline');
    await phone.services.session.signOut();
    await phone.restartServices();
  });

  it('lasts through a relaunch', async () => {
    await phone.services.session.restoreSession();

    expect(getSessionState(phone).status).toBe('signed_out');
  });

  it('revokes the token when a connection returns', async () => {
    phone.services.session.startTokenRevocation();

    phone.adapters.networkMonitor.setConnectionType('wifi');
    await pollUntil(
      'an empty secure store',
      async () => phone.adapters.secureStore.items.size === 0,
    );

    expect(phone.server.state.accountsByToken.size).toBe(0);
  });
});

describe('a 401 response', () => {
  it('clears cached listings', async () => {
    const phone = await createSignedInPhone();
    const { storage } = phone.account;
    await storage.setItem(QUERY_CACHE_KEY, 'listings');

    await expireSession(phone);
    await phone.services.session.waitUntilIdle();

    expect(await storage.getItem(QUERY_CACHE_KEY)).toBeNull();
  });

  it('signs out and remembers the address', async () => {
    const phone = await createSignedInPhone();

    await expireSession(phone);

    expect(getSessionState(phone)).toEqual({ status: 'signed_out', expiredEmail: TEST_EMAIL });
  });

  it('keeps the backup queue for the next sign-in', async () => {
    const phone = await createSignedInPhone();
    phone.adapters.mediaLibrary.addAsset({ id: 'beach' });
    await phone.account.library.scan();
    await phone.account.backup.backUpAssets(['beach']);

    await expireSession(phone);
    await phone.signIn();

    expect(await phone.account.backup.listItems('queued', 10)).toMatchObject([
      { assetId: 'beach' },
    ]);
  });

  it('does not end the session that replaced the rejected one', async () => {
    const phone = await createSignedInPhone();
    const previousApi = phone.account.api;
    await phone.services.session.signOut();
    await phone.signIn();

    await expect(previousApi.GET('/plan')).rejects.toMatchObject({ status: 401 });
    await phone.services.session.restoreSession();

    expect(getSessionState(phone).status).toBe('signed_in');
  });
});
