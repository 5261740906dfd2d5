import { renderHook } from '@testing-library/react-native';
import { useColorScheme } from 'react-native';

import { ThemeProvider, useTheme } from './ThemeProvider';

it.each([
  { preference: 'system', systemScheme: 'dark', expected: 'dark' },
  { preference: 'system', systemScheme: 'light', expected: 'light' },
  { preference: 'light', systemScheme: 'dark', expected: 'light' },
  { preference: 'dark', systemScheme: 'light', expected: 'dark' },
] as const)(
  'is $expected for the $preference preference on a $systemScheme system',
  ({ preference, systemScheme, expected }) => {
    jest.mocked(useColorScheme).mockReturnValue(systemScheme);

    const { result } = renderHook(useTheme, {
      wrapper: ({ children }) => <ThemeProvider preference={preference}>{children}</ThemeProvider>,
    });

    expect(result.current.scheme).toBe(expected);
  },
);
