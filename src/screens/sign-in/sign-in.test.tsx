import { screen } from '@testing-library/react-native';

import { dropRequest, respondWithError } from '../../../test/fakes/request-handlers';
import { fillField, pressControl, renderApp } from '../../../test/render-app';
import { createSignedInPhone, TEST_EMAIL, TestPhone } from '../../../test/test-phone';

afterEach(() => jest.restoreAllMocks());

async function requestCode(email = TEST_EMAIL) {
  await fillField('Email', email);
  await pressControl('Email me a code');
}

it('leads to onboarding after the mailed code', async () => {
  const phone = new TestPhone();
  await renderApp(phone);

  await requestCode();
  await fillField('Sign-in code', phone.server.getSignInCode(TEST_EMAIL));

  expect(await screen.findByText('Never lose a photo')).toBeOnTheScreen();
});

it('ignores capitals and spaces in the address', async () => {
  await renderApp(new TestPhone());

  await requestCode(' Alex@Example.com ');

  expect(await screen.findByText('alex@example.com')).toBeOnTheScreen();
});

it('rejects a malformed address without a request', async () => {
  const phone = new TestPhone();
  await renderApp(phone);

  await requestCode('alex@example');

  expect(await screen.findByText(/^Enter an email address/)).toBeOnTheScreen();
  expect(phone.adapters.httpClient.requestLines).toEqual([]);
});

it('explains a rate limit', async () => {
  const phone = new TestPhone();
  phone.adapters.httpClient.interceptRequests(/auth\/codes/, respondWithError(429, 'rate_limited'));
  await renderApp(phone);

  await requestCode();

  expect(await screen.findByText(/^Too many tries/)).toBeOnTheScreen();
});

it('clears a wrong code', async () => {
  const phone = new TestPhone();
  await renderApp(phone);
  await requestCode();
  const wrongCode = phone.server.getSignInCode(TEST_EMAIL) === '111111' ? '222222' : '111111';

  await fillField('Sign-in code', wrongCode);

  expect(await screen.findByText(/^That code isn’t right/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('');
});

it('submits the same code again after a network failure', async () => {
  const phone = new TestPhone();
  phone.adapters.httpClient.interceptRequests(/auth\/session/, dropRequest, 1);
  await renderApp(phone);
  await requestCode();
  await fillField('Sign-in code', phone.server.getSignInCode(TEST_EMAIL));

  await pressControl('Try again');

  expect(await screen.findByText('Never lose a photo')).toBeOnTheScreen();
});

it('does not offer a new code straight away', async () => {
  await renderApp(new TestPhone());

  await requestCode();

  expect(await screen.findByRole('button', { name: /^Send a new code in/ })).toBeDisabled();
});

it('sends a new code after 30 seconds', async () => {
  const phone = new TestPhone();
  await renderApp(phone);
  await requestCode();
  await screen.findByText('Check your email');
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 30_000);

  await pressControl('Send a new code');

  expect(await screen.findByText('A new code is on its way')).toBeOnTheScreen();
  expect(phone.adapters.httpClient.countRequests(/auth\/codes/)).toBe(2);
});

it('fills in the address after the server ends the session', async () => {
  const phone = await createSignedInPhone();
  phone.server.revokeSessions();

  await renderApp(phone);

  expect(await screen.findByText(/^You were signed out. Sign in again and/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(TEST_EMAIL);
});

it('starts on a retry after local data failed to open', async () => {
  const phone = await createSignedInPhone();
  await phone.restartServices();
  jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
  jest.spyOn(phone.adapters.sqlite, 'openDatabase').mockRejectedValueOnce(new Error('Disk full'));
  await renderApp(phone);

  await pressControl('Try again');

  expect(await screen.findByText('Backup is off')).toBeOnTheScreen();
});
