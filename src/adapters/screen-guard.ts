import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { ScreenGuard } from '../interfaces/screen-guard';

const FULL_BLUR_INTENSITY = 1;

/** On Android, the flag that blocks screenshots also blanks the app switcher's preview. */
export function createScreenGuard(): ScreenGuard {
  return {
    async enableProtection() {
      await preventScreenCaptureAsync();
      if (Platform.OS === 'ios') await enableAppSwitcherProtectionAsync(FULL_BLUR_INTENSITY);
    },
    async disableProtection() {
      await allowScreenCaptureAsync();
      if (Platform.OS === 'ios') await disableAppSwitcherProtectionAsync();
    },
  };
}
