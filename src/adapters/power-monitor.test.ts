import { addBatteryStateListener, BatteryState, getBatteryStateAsync } from 'expo-battery';

import { createPowerMonitor } from './power-monitor';

jest.mock('expo-battery', () => ({
  addBatteryStateListener: jest.fn(),
  getBatteryStateAsync: jest.fn(),
  BatteryState: { UNKNOWN: 0, UNPLUGGED: 1, CHARGING: 2, FULL: 3, NOT_CHARGING: 4 },
}));

it.each([
  ['UNKNOWN', false],
  ['UNPLUGGED', false],
  ['CHARGING', true],
  ['FULL', true],
  ['NOT_CHARGING', true],
])('maps battery state %s to isPluggedIn %s', async (stateName, expected) => {
  getBatteryStateAsync.mockResolvedValue(BatteryState[stateName]);

  expect(await createPowerMonitor().isPluggedIn()).toBe(expected);
});

it('notifies only when the phone is plugged in or unplugged', () => {
  const listener = jest.fn();
  createPowerMonitor().addChangeListener(listener);
  const [emitState] = addBatteryStateListener.mock.lastCall;

  emitState({ batteryState: BatteryState.CHARGING });
  emitState({ batteryState: BatteryState.FULL });
  emitState({ batteryState: BatteryState.UNPLUGGED });

  expect(listener.mock.calls).toEqual([[true], [false]]);
});
