import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import { createNetworkMonitor } from './network-monitor';
import { NetworkCost } from '../../modules/network-cost/network-cost';

jest.mock('expo', () => ({ requireNativeModule: () => ({ isMetered: jest.fn() }) }));
jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() })),
  getNetworkStateAsync: jest.fn(),
  NetworkStateType: { CELLULAR: 'CELLULAR' },
}));

function subscribeToChanges() {
  const listener = jest.fn();
  const unsubscribe = createNetworkMonitor().addChangeListener(listener);
  const [emitState] = addNetworkStateListener.mock.lastCall;
  return { listener, unsubscribe, emitState };
}

it.each([
  { type: 'NONE', isConnected: false, isMetered: true, expected: 'offline' },
  { type: 'CELLULAR', isConnected: true, isMetered: true, expected: 'cellular' },
  { type: 'CELLULAR', isConnected: true, isMetered: false, expected: 'cellular' },
  { type: 'WIFI', isConnected: true, isMetered: true, expected: 'metered_wifi' },
  { type: 'WIFI', isConnected: true, isMetered: false, expected: 'wifi' },
  { type: 'VPN', isConnected: true, isMetered: true, expected: 'metered_wifi' },
  { type: 'ETHERNET', isConnected: true, isMetered: false, expected: 'wifi' },
])(
  'reports $type with isMetered $isMetered as $expected',
  async ({ type, isConnected, isMetered, expected }) => {
    getNetworkStateAsync.mockResolvedValue({ type, isConnected });
    NetworkCost.isMetered.mockResolvedValue(isMetered);

    expect(await createNetworkMonitor().getConnectionType()).toBe(expected);
  },
);

it('drops a Wi-Fi event that a cellular event overtakes', async () => {
  NetworkCost.isMetered.mockResolvedValue(false);
  const { listener, emitState } = subscribeToChanges();

  await Promise.all([
    emitState({ type: 'WIFI', isConnected: true }),
    emitState({ type: 'CELLULAR', isConnected: true }),
  ]);

  expect(listener.mock.calls).toEqual([['cellular']]);
});

it('drops a pending event after unsubscribing', async () => {
  const { listener, unsubscribe, emitState } = subscribeToChanges();
  const pendingEvent = emitState({ type: 'WIFI', isConnected: true });

  unsubscribe();
  await pendingEvent;

  expect(listener).not.toHaveBeenCalled();
});
