import {
  clearLastNotificationResponse,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
} from 'expo-notifications';

import { createNotifications } from './notifications';

jest.mock('expo-notifications', () => ({
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));

it.each([
  { granted: true, canAskAgain: true, expected: 'granted' },
  { granted: false, canAskAgain: true, expected: 'undetermined' },
  { granted: false, canAskAgain: false, expected: 'denied' },
])(
  'maps granted $granted with canAskAgain $canAskAgain to $expected',
  async ({ granted, canAskAgain, expected }) => {
    getPermissionsAsync.mockResolvedValue({ granted, canAskAgain });

    expect(await createNotifications().getPermission()).toBe(expected);
  },
);

it('reports a refused prompt as denied even if Android allows another', async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });

  expect(await createNotifications().requestPermission()).toBe('denied');
});

it('reports the tap that launched the app only once', () => {
  let lastResponse = { notification: { request: { identifier: 'storage_full' } } };
  getLastNotificationResponse.mockImplementation(() => lastResponse);
  clearLastNotificationResponse.mockImplementation(() => (lastResponse = null));
  const listener = jest.fn();

  createNotifications().addOpenListener(listener);
  createNotifications().addOpenListener(listener);

  expect(listener.mock.calls).toEqual([['storage_full']]);
});
