import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import type { ColorName } from '../theme/colors';
import { spacing } from '../theme/tokens';

interface RowLabelProps {
  label: string;
  description?: string;
  /** Follows the label, and moves below it when the two do not fit on one line. */
  value?: string;
  color?: ColorName;
}

/** The text of a settings row or an action sheet row. */
export function RowLabel({ label, description, value, color }: RowLabelProps): ReactNode {
  return (
    <View style={styles.container}>
      <View style={styles.line}>
        <Text variant="body" color={color} style={styles.shrink}>
          {label}
        </Text>
        {value ? (
          <Text color="textTertiary" style={styles.shrink}>
            {value}
          </Text>
        ) : null}
      </View>
      {description ? (
        <Text variant="footnote" color="textTertiary">
          {description}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: spacing.xxs },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  shrink: { flexShrink: 1 },
});
