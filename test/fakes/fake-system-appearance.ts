import type {
  ColorSchemePreference,
  SystemAppearance,
} from '../../src/interfaces/system-appearance';

export class FakeSystemAppearance implements SystemAppearance {
  preference: ColorSchemePreference = 'system';

  setColorScheme(preference: ColorSchemePreference): void {
    this.preference = preference;
  }
}
