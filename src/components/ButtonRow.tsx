import { Children, type ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { spacing } from '../theme/tokens';

interface ButtonRowProps {
  style?: StyleProp<ViewStyle>;
  /** One or two buttons, with the confirming one last. */
  children: ReactNode;
}

/** Buttons that do not fit side by side stack, with the confirming one on top. */
export function ButtonRow({ style, children }: ButtonRowProps): ReactNode {
  return (
    <View style={[styles.row, style]}>
      {Children.map(children, (button) =>
        button ? <View style={styles.cell}>{button}</View> : null,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: spacing.sm },
  cell: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
});
