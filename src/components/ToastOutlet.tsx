import { createContext, useContext, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Action } from './action';
import { Button } from './Button';
import { Icon } from './Icon';
import { useOverlayState } from './overlay-store';
import { Text } from './Text';
import { toneIcons } from './tone-icons';
import { tones, type Tone } from '../theme/colors';
import { motion } from '../theme/motion';
import { createThemedStyles, getFloatingStyle } from '../theme/themed-styles';
import { gutters, radii, spacing } from '../theme/tokens';

export interface Toast {
  message: string;
  tone: Tone;
  action?: Action;
}

export const CurrentToastContext = createContext<Toast | null>(null);

/**
 * Displays the current toast. A modal covers everything outside it, so the root and every overlay
 * have an outlet, and only the one that no overlay covers renders.
 */
export function ToastOutlet(): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const toast = useContext(CurrentToastContext);
  const isCovered = useOverlayState().presentedId !== null;
  if (!toast || isCovered) return null;

  return (
    <View style={[styles.container, { top: top + spacing.sm }]}>
      <Animated.View
        key={toast.message}
        entering={FadeInUp.duration(motion.fade.duration)}
        style={styles.toast}
      >
        <View role="status" style={styles.content}>
          <Icon name={toneIcons[toast.tone]} color={tones[toast.tone].foreground} />
          <Text variant="subheadMedium" style={styles.message}>
            {toast.message}
          </Text>
        </View>
        {toast.action && <Button {...toast.action} variant="text" size="small" />}
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    position: 'absolute',
    left: gutters.group,
    right: gutters.group,
    pointerEvents: 'box-none',
  },
  // Only the action takes touches, so the header under the toast stays usable.
  toast: {
    ...getFloatingStyle(colors),
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: gutters.group,
    borderRadius: radii.lg,
    pointerEvents: 'box-none',
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    pointerEvents: 'none',
  },
  message: { flex: 1 },
}));
