import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Card } from './Card';
import { Row } from './Row';
import { motion } from '../theme/motion';
import { useTheme } from '../theme/ThemeProvider';
import { barHeights, radii, sizes, spacing } from '../theme/tokens';

const PULSE_MIN_OPACITY = 0.5;
const TITLE_WIDTHS = ['62%', '45%', '74%', '53%'] as const;

interface SkeletonProps {
  width?: DimensionValue;
  height: DimensionValue;
  radius?: number;
}

/** One pulsing block. */
export function Skeleton({ width = '100%', height, radius = radii.sm }: SkeletonProps): ReactNode {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const blockStyle = {
    width,
    height,
    borderRadius: radius,
    backgroundColor: colors.controlBackground,
  };

  useEffect(() => {
    opacity.set(withRepeat(withTiming(PULSE_MIN_OPACITY, motion.pulse), -1, true));
  }, [opacity]);

  return <Animated.View style={[blockStyle, pulseStyle]} />;
}

export function ListSkeleton({ rowCount = 8 }: { rowCount?: number }): ReactNode {
  return (
    <LoadingRegion>
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index}>
          <Skeleton width={sizes.tile} height={sizes.tile} radius={radii.md} />
          <View style={styles.lines}>
            <Skeleton width={TITLE_WIDTHS[index % TITLE_WIDTHS.length]} height={spacing.md} />
            <Skeleton width="30%" height={spacing.sm} />
          </View>
        </Row>
      ))}
    </LoadingRegion>
  );
}

interface GridSkeletonProps {
  columnCount?: number;
  rowCount?: number;
}

export function GridSkeleton({ columnCount = 4, rowCount = 6 }: GridSkeletonProps): ReactNode {
  return (
    <LoadingRegion>
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <View key={rowIndex} style={styles.gridRow}>
          {Array.from({ length: columnCount }, (_, columnIndex) => (
            <View key={columnIndex} style={styles.gridCell}>
              <Skeleton height="100%" radius={0} />
            </View>
          ))}
        </View>
      ))}
    </LoadingRegion>
  );
}

export function CardSkeleton(): ReactNode {
  return (
    <LoadingRegion>
      <Card>
        <Skeleton width="45%" height={spacing.lg} />
        <Skeleton height={barHeights.regular} />
        <Skeleton width="70%" height={barHeights.regular} />
      </Card>
    </LoadingRegion>
  );
}

export function LoadingRegion({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation('common');
  return (
    <View accessible role="progressbar" aria-label={t('loading')} aria-busy style={styles.region}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  region: { flexShrink: 1, overflow: 'hidden' },
  lines: { flex: 1, gap: spacing.sm },
  gridRow: { flexDirection: 'row', gap: spacing.xxs, paddingBottom: spacing.xxs },
  gridCell: { flex: 1, aspectRatio: 1 },
});
