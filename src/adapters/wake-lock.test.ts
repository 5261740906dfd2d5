import { deactivateKeepAwake } from 'expo-keep-awake';

import { createWakeLock } from './wake-lock';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

it('keeps the screen on while another holder remains', async () => {
  const wakeLock = createWakeLock();
  await wakeLock.acquire();
  await wakeLock.acquire();

  await wakeLock.release();

  expect(deactivateKeepAwake).not.toHaveBeenCalled();
});

it('lets the screen turn off after the last release', async () => {
  const wakeLock = createWakeLock();
  await wakeLock.acquire();

  await wakeLock.release();

  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});
