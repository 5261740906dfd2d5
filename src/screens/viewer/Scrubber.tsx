import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { clamp } from 'react-native-reanimated';

import { Text } from '../../components/Text';
import type { Playback } from '../../interfaces/media-views';
import { formatDuration } from '../../lib/format-duration';
import { createThemedStyles } from '../../theme/themed-styles';
import { barHeights, radii, sizes, spacing } from '../../theme/tokens';

const THUMB_SIZE = 14;
const ACCESSIBILITY_STEP = 0.1;

export function Scrubber({ playback }: { playback: Playback }): ReactNode {
  const { t } = useTranslation('viewer');
  const styles = useStyles();
  const { positionMs, durationMs, seekTo } = playback;
  const [trackWidth, setTrackWidth] = useState(1);
  const [dragFraction, setDragFraction] = useState<number | null>(null);

  const fraction = clamp(dragFraction ?? positionMs / Math.max(1, durationMs), 0, 1);
  const times = {
    position: formatDuration(fraction * durationMs),
    duration: formatDuration(durationMs),
  };
  const seekToFraction = (target: number) => seekTo(clamp(target, 0, 1) * durationMs);

  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(1)
    .onUpdate(({ x }) => setDragFraction(x / trackWidth))
    .onEnd(({ x }) => seekToFraction(x / trackWidth))
    .onFinalize(() => setDragFraction(null));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(({ x }) => seekToFraction(x / trackWidth));

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)}>
      <View
        accessible
        // iOS maps `role="slider"` to no trait, so VoiceOver could not adjust it.
        accessibilityRole="adjustable"
        aria-label={t('player.position')}
        aria-valuetext={t('player.positionOfDuration', times)}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          seekToFraction(
            fraction + (nativeEvent.actionName === 'increment' ? 1 : -1) * ACCESSIBILITY_STEP,
          )
        }
        onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width)}
        style={styles.scrubber}
      >
        <View style={styles.track}>
          <View style={[styles.fill, { width: `${fraction * 100}%` }]} />
          <View style={styles.thumb} />
        </View>
        <View style={styles.times}>
          <Text variant="mono" color="textSecondary">
            {times.position}
          </Text>
          <Text variant="mono" color="textSecondary">
            {times.duration}
          </Text>
        </View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrubber: { minHeight: sizes.touchTarget, gap: spacing.sm, paddingTop: spacing.lg },
  track: {
    height: barHeights.small,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.capsule,
    backgroundColor: colors.borderStrong,
  },
  fill: { height: '100%', borderRadius: radii.capsule, backgroundColor: colors.accent },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginHorizontal: -THUMB_SIZE / 2,
    borderRadius: radii.capsule,
    backgroundColor: colors.onMedia,
  },
  times: { flexDirection: 'row', justifyContent: 'space-between' },
}));
