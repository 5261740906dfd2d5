import { deviceName, modelName } from 'expo-device';
import { AppState as NativeAppState, type AppStateStatus, Linking, Platform } from 'react-native';

import type { AppState, Device } from '../interfaces/device';

export function createDevice(): Device {
  return {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    name: getDeviceName(),
    openSettings: () => Linking.openSettings(),
    openBatterySaverSettings: () => Linking.sendIntent('android.settings.BATTERY_SAVER_SETTINGS'),
    getAppState: () => toAppState(NativeAppState.currentState),
    addAppStateListener(listener) {
      const subscription = NativeAppState.addEventListener('change', (status) =>
        listener(toAppState(status)),
      );
      return () => subscription.remove();
    },
  };
}

/** Every iPhone's `deviceName` is "iPhone", and an Android `modelName` can be "SM-S928B". */
function getDeviceName(): string {
  return Platform.OS === 'ios' ? modelName || 'iPhone' : deviceName || modelName || 'Android';
}

function toAppState(status: AppStateStatus): AppState {
  return status === 'active' || status === 'background' ? status : 'inactive';
}
