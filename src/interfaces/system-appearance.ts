export type ColorSchemePreference = 'system' | 'light' | 'dark';

export interface SystemAppearance {
  /** Styles what the system draws inside the app, such as the keyboard and pickers. */
  setColorScheme(preference: ColorSchemePreference): void;
}
