import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScrollScreen, type ScrollScreenProps } from './ScrollScreen';
import { gutters, spacing } from '../theme/tokens';

/** A scrolling page of text and fields, with its buttons in `footer`. */
export function FormScreen({ header, ...props }: ScrollScreenProps): ReactNode {
  return (
    <ScrollScreen
      header={<View style={styles.header}>{header}</View>}
      gutter={gutters.form}
      gap={spacing.lg}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // Header has the list gutter; the difference aligns its title with the fields.
  header: { paddingHorizontal: gutters.form - gutters.list },
});
