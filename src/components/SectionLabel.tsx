import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from './Text';
import { gutters, spacing } from '../theme/tokens';

export function SectionLabel({ children }: { children: ReactNode }): ReactNode {
  return (
    <Text role="heading" variant="overline" color="textTertiary" style={styles.label}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { paddingVertical: spacing.sm, paddingHorizontal: gutters.list },
});
