import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useViewer } from './viewer-context';
import { useTheme } from '../../theme/ThemeProvider';
import { textVariants } from '../../theme/typography';

/** The theme, the text size and the space under the bars, for a page that starts below the status bar. */
export function useDocumentCssVariables(): Record<string, string> {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { topInset, bottomInset } = useViewer();
  const statusBarHeight = useSafeAreaInsets().top;

  return useMemo(
    () => ({
      ...colors,
      fontSize: `${textVariants.callout.fontSize * fontScale}px`,
      topInset: `${topInset - statusBarHeight}px`,
      bottomInset: `${bottomInset}px`,
    }),
    [colors, fontScale, topInset, bottomInset, statusBarHeight],
  );
}
