import type { ReactNode } from 'react';

import type { Action } from './action';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import type { ColorName } from '../theme/colors';
import { createThemedStyles } from '../theme/themed-styles';
import { radii, sizes } from '../theme/tokens';

interface IconButtonProps extends Action {
  icon: IconName;
  /** `media` is a dark circle that stays legible over a photo. */
  variant?: 'plain' | 'filled' | 'media';
  color?: ColorName;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color,
  disabled,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  const defaultColor = variant === 'media' ? 'onMedia' : 'textPrimary';
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, variant !== 'plain' && styles[variant]]}
    >
      <Icon name={icon} color={color ?? defaultColor} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
  },
  filled: { backgroundColor: colors.controlBackground },
  media: { backgroundColor: colors.mediaScrim },
}));
