import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLUMN_COUNT } from './grid-rows';
import { LoadingRegion, Skeleton } from '../../components/Skeleton';
import { gutters, radii, spacing } from '../../theme/tokens';

const SECTION_COUNT = 4;

export function CandidateGridSkeleton(): ReactNode {
  return (
    <LoadingRegion>
      {Array.from({ length: SECTION_COUNT }, (_, sectionIndex) => (
        <View key={sectionIndex} style={styles.section}>
          <Skeleton width="45%" height={spacing.lg} />
          <View style={styles.row}>
            {Array.from({ length: COLUMN_COUNT }, (_, columnIndex) => (
              <View key={columnIndex} style={styles.cell}>
                <Skeleton height="100%" radius={radii.md} />
              </View>
            ))}
          </View>
        </View>
      ))}
    </LoadingRegion>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, paddingTop: spacing.md, paddingHorizontal: gutters.list },
  row: { flexDirection: 'row', gap: spacing.xs },
  cell: { flex: 1, aspectRatio: 1 },
});
