import { addBatteryStateListener, BatteryState, getBatteryStateAsync } from 'expo-battery';

import type { PowerMonitor } from '../interfaces/power-monitor';

/** `NOT_CHARGING` is a connected charger that battery protection has paused. */
const PLUGGED_IN_STATES = [BatteryState.CHARGING, BatteryState.FULL, BatteryState.NOT_CHARGING];

export function createPowerMonitor(): PowerMonitor {
  return {
    isPluggedIn: async () => PLUGGED_IN_STATES.includes(await getBatteryStateAsync()),
    addChangeListener(listener) {
      let wasPluggedIn: boolean | null = null;
      // Android repeats the event on every change of level, voltage or temperature.
      const subscription = addBatteryStateListener(({ batteryState }) => {
        const isPluggedIn = PLUGGED_IN_STATES.includes(batteryState);
        if (isPluggedIn === wasPluggedIn) return;
        wasPluggedIn = isPluggedIn;
        listener(isPluggedIn);
      });
      return () => subscription.remove();
    },
  };
}
