import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Segment } from './SegmentedBar';
import { Text } from './Text';
import { hues } from '../theme/colors';
import { radii, spacing } from '../theme/tokens';

export function Legend({ segments }: { segments: readonly Segment[] }): ReactNode {
  return (
    <View style={styles.legend}>
      {segments.map(({ label, hue }) => (
        <View key={label} style={styles.entry}>
          <View style={[styles.dot, { backgroundColor: hues[hue].fill }]} />
          <Text variant="caption" color="textTertiary">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xs, columnGap: spacing.sm },
  entry: { minWidth: '30%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  dot: { width: spacing.sm, height: spacing.sm, borderRadius: radii.capsule },
});
