import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useMemo } from 'react';

import { useTheme } from '../theme/ThemeProvider';

/** Colors the status bar, and the background that shows during screen transitions. */
export function ThemedNavigationContainer({ children }: { children: ReactNode }): ReactNode {
  const { scheme, colors } = useTheme();
  const navigationTheme = useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.pageBackground } };
  }, [scheme, colors]);

  return (
    <NavigationContainer theme={navigationTheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </NavigationContainer>
  );
}
