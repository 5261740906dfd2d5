import { type ReactNode, useEffect } from 'react';

import { useColorSchemePreference } from '../../state/appearance';
import { useServices } from '../../state/services-context';
import { ThemeProvider } from '../../theme/ThemeProvider';

/** The stored preference loads behind the splash screen, while the session is being restored. */
export function PreferredThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const { appearance } = useServices();
  const preference = useColorSchemePreference();

  useEffect(() => {
    appearance
      .restorePreference()
      .catch((error: unknown) => console.error('Color scheme restore failed', error));
  }, [appearance]);

  return <ThemeProvider preference={preference}>{children}</ThemeProvider>;
}
