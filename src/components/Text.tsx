import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
import { textVariants, type TextVariant } from '../theme/typography';

/** Text follows the system's font scale up to this size, so titles grow less than captions. */
const MAX_FONT_SIZE = 38;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Gives all digits one width, for figures that change. */
  isTabular?: boolean;
}

export function Text({
  variant = 'subhead',
  color = 'textPrimary',
  align,
  isTabular,
  style,
  ...props
}: TextProps): ReactNode {
  const { colors } = useTheme();
  const variantStyle = textVariants[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SIZE / variantStyle.fontSize}
      style={[
        variantStyle,
        { color: colors[color], textAlign: align },
        isTabular && styles.tabular,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
