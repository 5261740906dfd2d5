import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

/** The iOS back swipe is off because it would take the swipe to the previous photo. */
export const VIEWER_SCREEN_OPTIONS: NativeStackNavigationOptions = {
  animation: 'fade',
  gestureEnabled: false,
};
