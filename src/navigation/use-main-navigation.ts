import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { MainStackParams } from './routes';

/** Opens the main stack's screens from any component of the signed-in app. */
export function useMainNavigation(): NativeStackNavigationProp<MainStackParams> {
  return useNavigation();
}
