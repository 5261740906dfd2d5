import type { ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useViewer } from './viewer-context';
import { motion } from '../../theme/motion';
import { gutters } from '../../theme/tokens';

/** A full-width strip over the content, which a tap on the content hides and shows. */
export function FadingControls({ style, ...viewProps }: ViewProps): ReactNode {
  const { areControlsVisible } = useViewer();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(areControlsVisible ? 1 : 0, motion.fade),
  }));
  return (
    <Animated.View
      {...viewProps}
      style={[styles.strip, areControlsVisible ? styles.visible : styles.hidden, style, fadeStyle]}
    />
  );
}

const styles = StyleSheet.create({
  strip: { position: 'absolute', left: 0, right: 0, paddingHorizontal: gutters.group },
  visible: { pointerEvents: 'box-none' },
  hidden: { pointerEvents: 'none' },
});
