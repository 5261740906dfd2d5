import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { gutters, spacing } from '../theme/tokens';
import { Text } from './Text';

export function SectionLabel({ children }: { children: ReactNode }) {
  return (
    <Text role="heading" variant="overline" color="textTertiary" style={styles.label}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { paddingVertical: spacing.sm, paddingHorizontal: gutters.list },
});
