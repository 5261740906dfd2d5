import { Appearance } from 'react-native';

import type { SystemAppearance } from '../interfaces/system-appearance';

export function createSystemAppearance(): SystemAppearance {
  return {
    setColorScheme: (preference) =>
      Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference),
  };
}
