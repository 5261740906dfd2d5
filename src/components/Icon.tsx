import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
import { iconSizes } from '../theme/tokens';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: keyof typeof iconSizes;
  color?: ColorName;
  /** Without a label the icon is decorative and hidden from screen readers. */
  label?: string;
}

export function Icon({ name, size = 'md', color = 'textPrimary', label }: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Ionicons
      name={name}
      size={iconSizes[size]}
      color={colors[color]}
      role="img"
      aria-label={label}
      aria-hidden={label === undefined}
    />
  );
}
