import { type ReactNode, useId } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { type Hue, hues } from '../../theme/colors';
import { createThemedStyles } from '../../theme/themed-styles';
import { useTheme } from '../../theme/ThemeProvider';
import { radii, shadows, spacing } from '../../theme/tokens';

const HEIGHT_TO_WIDTH_RATIO = 1.25;

const SCENES = {
  sunset: { sky: 'orange', land: 'purple', sunX: 64 },
  coast: { sky: 'blue', land: 'blue', sunX: 28 },
  hills: { sky: 'lime', land: 'green', sunX: 74 },
} satisfies Record<string, { sky: Hue; land: Hue; sunX: number }>;

const FAR_RIDGE = 'M0 72C14 54 26 50 40 64S70 78 100 56V125H0Z';
const MIDDLE_RIDGE = 'M0 86C22 96 40 88 58 78S86 76 100 86V125H0Z';
const NEAR_RIDGE = 'M0 104C18 94 34 96 52 105S84 110 100 100V125H0Z';

interface PhotoPrintProps {
  scene: keyof typeof SCENES;
  width: number;
  style?: StyleProp<ViewStyle>;
}

/** A drawn landscape photo with a white border. */
export function PhotoPrint({ scene, width, style }: PhotoPrintProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const gradientId = useId();
  const { sky, land, sunX } = SCENES[scene];

  return (
    <View style={[styles.border, style]}>
      <View style={styles.picture}>
        <Svg width={width} height={width * HEIGHT_TO_WIDTH_RATIO} viewBox="0 0 100 125">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="0.65">
              <Stop offset="0" stopColor={hues[sky].fill} stopOpacity={0.85} />
              <Stop offset="1" stopColor={hues.yellow.fill} stopOpacity={0.3} />
            </LinearGradient>
          </Defs>
          <Rect width={100} height={125} fill={`url(#${gradientId})`} />
          <Circle cx={sunX} cy={38} r={11} fill={colors.onMedia} opacity={0.92} />
          <Path d={FAR_RIDGE} fill={hues[land].fill} opacity={0.55} />
          <Path d={MIDDLE_RIDGE} fill={hues[land].fill} />
          <Path d={NEAR_RIDGE} fill={colors.onAccent} opacity={0.5} />
        </Svg>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  border: {
    padding: spacing.xs,
    borderRadius: radii.lg,
    backgroundColor: colors.onMedia,
    boxShadow: shadows.floating,
  },
  picture: { overflow: 'hidden', borderRadius: radii.md },
}));
