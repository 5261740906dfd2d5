import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from './Icon';
import { hues, tones, type Hue, type Tone } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
import { sizes } from '../theme/tokens';

export const TILE_RADIUS_RATIO = 0.27;

interface IconTileProps {
  icon: IconName;
  size?: number;
  /** A solid fill, for a category. It takes precedence over `tone`. */
  hue?: Hue;
  /** A soft fill, for a status. */
  tone?: Tone;
}

export function IconTile({
  icon,
  size = sizes.tile,
  hue,
  tone = 'accent',
}: IconTileProps): ReactNode {
  const { colors } = useTheme();
  const { surface, foreground } = tones[tone];
  const { fill, glyph } = hue ? hues[hue] : { fill: colors[surface], glyph: colors[foreground] };
  const shape = { width: size, height: size, borderRadius: size * TILE_RADIUS_RATIO };

  return (
    <View aria-hidden style={[styles.tile, shape, { backgroundColor: fill }]}>
      <Ionicons name={icon} size={size / 2} color={glyph} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
