import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { createThemedStyles } from '../theme/themed-styles';
import { radii, sizes } from '../theme/tokens';

const INITIAL_SIZE_RATIO = 0.42;

interface AvatarProps {
  /** A name or an email address. */
  name: string;
  size?: number;
  /** The signed-in user's avatar is solid; other people's are tinted. */
  isOwn?: boolean;
}

export function Avatar({ name, size = sizes.tile, isOwn = false }: AvatarProps): ReactNode {
  const styles = useStyles();
  const [initial = ''] = name.trim();
  return (
    <View
      accessible
      role="img"
      aria-label={name}
      style={[styles.circle, isOwn ? styles.own : styles.other, { width: size, height: size }]}
    >
      <Text
        variant="footnoteStrong"
        color={isOwn ? 'background' : 'accentText'}
        allowFontScaling={false}
        style={{ fontSize: size * INITIAL_SIZE_RATIO, lineHeight: size / 2 }}
      >
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.capsule },
  own: { backgroundColor: colors.textPrimary },
  other: {
    backgroundColor: colors.accentSurface,
    borderWidth: 1,
    borderColor: colors.accentBorder,
  },
}));
