import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';

export interface ScreenProps {
  header?: ReactNode;
  background?: ColorName;
  children: ReactNode;
}

/** A screen that does not scroll by itself. Its list pads its end with `useBottomInset`. */
export function Screen({ header, background = 'background', children }: ScreenProps): ReactNode {
  const { colors } = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  const safeAreaStyle = { paddingTop: top, paddingLeft: left, paddingRight: right };
  return (
    <View style={[styles.screen, safeAreaStyle, { backgroundColor: colors[background] }]}>
      {header}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
