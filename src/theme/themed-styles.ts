import { StyleSheet, type ViewStyle } from 'react-native';

import type { Colors } from './colors';
import { useTheme, type Theme } from './ThemeProvider';
import { shadows } from './tokens';

/** Returns a hook for the current theme's styles. `buildStyles` runs once per theme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Record<string, unknown>>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new Map<Theme, Styles>();

  function getStyles(theme: Theme): Styles {
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(buildStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  }

  return function useStyles() {
    return getStyles(useTheme());
  };
}

/** The opaque fill, hairline rim and shadow shared by every floating control. */
export function getFloatingStyle(colors: Colors): ViewStyle {
  return {
    backgroundColor: colors.floatingBackground,
    borderColor: colors.borderStrong,
    borderWidth: StyleSheet.hairlineWidth,
    boxShadow: shadows.floating,
  };
}
