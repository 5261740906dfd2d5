import { createSignedInPhone, TEST_EMAIL, TestPhone } from '../../../test/test-phone';
import { waitForState } from '../../../test/wait-for-state';
import { loadSession } from '../session/session-storage';

function waitForAccount(phone) {
  return waitForState(phone.adapters.fileProvider.store, (state) => state.account !== null);
}

function waitForRemoval(phone) {
  return waitForState(phone.adapters.fileProvider.store, (state) => state.account === null);
}

function failNextCall(phone, methodName) {
  jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
  jest.spyOn(phone.adapters.fileProvider, methodName).mockRejectedValueOnce(new Error('Native'));
}

it('gives the provider the server and the token at sign-in', async () => {
  const phone = new TestPhone();

  await phone.signIn();

  const { token, user } = await loadSession(phone.adapters);
  expect((await waitForAccount(phone)).account).toEqual({
    userId: user.id,
    email: TEST_EMAIL,
    apiUrl: phone.server.baseUrl,
    token,
  });
});

it('keeps downloaded copies across a relaunch', async () => {
  const phone = await createSignedInPhone();
  await waitForAccount(phone);
  phone.adapters.fileProvider.openItem('report');
  await phone.restartServices();
  const nextState = new Promise((resolve) => phone.adapters.fileProvider.store.subscribe(resolve));

  await phone.services.session.restoreSession();

  expect((await nextState).downloadedItemIds).toEqual(['report']);
});

it('removes the account at an offline sign-out', async () => {
  const phone = await createSignedInPhone();
  await waitForAccount(phone);
  phone.adapters.networkMonitor.setConnectionType('offline');

  await phone.services.session.signOut();

  expect(phone.adapters.fileProvider.state.account).toBeNull();
});

it('removes the account when the server ends the session', async () => {
  const phone = await createSignedInPhone();
  await waitForAccount(phone);
  phone.server.revokeSessions();

  await expect(phone.account.api.GET('/plan')).rejects.toMatchObject({ status: 401 });

  expect((await waitForRemoval(phone)).account).toBeNull();
});

it('removes an account that outlived a reinstall', async () => {
  const phone = await createSignedInPhone();
  await waitForAccount(phone);
  await phone.restartServices();
  phone.adapters.keyValueStore.items.clear();

  await phone.services.session.restoreSession();

  expect((await waitForRemoval(phone)).account).toBeNull();
});

it('removes an account whose addition finishes during sign-out', async () => {
  const phone = new TestPhone();
  const { fileProvider } = phone.adapters;
  const { session } = phone.services;
  jest.spyOn(fileProvider, 'addAccount').mockImplementationOnce(async (account) => {
    await waitForState(session.store, (state) => state.status === 'signed_out');
    await fileProvider.addAccount(account);
  });
  await phone.signIn();

  await session.signOut();

  expect(fileProvider.state.account).toBeNull();
});

it('signs in when the provider cannot be added', async () => {
  const phone = new TestPhone();
  failNextCall(phone, 'addAccount');

  await phone.signIn();

  expect(phone.account.user.email).toBe(TEST_EMAIL);
});

it('repeats a failed removal at the next launch', async () => {
  const phone = await createSignedInPhone();
  failNextCall(phone, 'removeAccount');
  await phone.services.session.signOut();

  await phone.relaunch();

  expect((await waitForRemoval(phone)).account).toBeNull();
});
