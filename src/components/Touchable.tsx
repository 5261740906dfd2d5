import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { playHaptic, type HapticEffect } from '../theme/haptics';
import { opacities, sizes } from '../theme/tokens';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress' | 'onLongPress'> {
  onPress?: () => void;
  onLongPress?: () => void;
  /** Played on a press. A long press always has one. */
  haptic?: HapticEffect;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a target of at least 44 points that dims when pressed or disabled. */
export function Touchable({
  onPress,
  onLongPress,
  haptic,
  disabled,
  style,
  ...props
}: TouchableProps): ReactNode {
  function handlePress() {
    if (haptic) playHaptic(haptic);
    onPress?.();
  }

  function handleLongPress() {
    playHaptic('medium');
    onLongPress?.();
  }

  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={handlePress}
      onLongPress={onLongPress && handleLongPress}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && !props['aria-busy'] && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
});
