import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { spacing } from '../../theme/tokens';

/** The value moves below its label when the two do not fit on one line. */
export function InfoRow({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Row>
      <View accessible style={styles.field}>
        <Text color="textSecondary">{label}</Text>
        <Text variant="subheadMedium" selectable style={styles.value}>
          {value}
        </Text>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  field: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  value: { flexShrink: 1 },
});
