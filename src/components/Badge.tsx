import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { tones, type Tone } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
import { radii, spacing } from '../theme/tokens';

const badgeTones = { ...tones, media: { foreground: 'onMedia', surface: 'mediaScrim' } } as const;

/** A larger label would hide the picture under it. */
const MAX_MEDIA_FONT_SCALE = 1.4;

interface BadgeProps {
  label: string;
  /** `media` stays legible over a photo. */
  tone?: Tone | 'media';
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, surface } = badgeTones[tone];
  return (
    <View style={styles.container}>
      <View style={[styles.badge, { backgroundColor: colors[surface] }]}>
        {icon && <Icon name={icon} size="xs" color={foreground} />}
        <Text
          variant="micro"
          color={foreground}
          isTabular
          maxFontSizeMultiplier={tone === 'media' ? MAX_MEDIA_FONT_SCALE : undefined}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the badge as wide as its label when the parent stretches its children.
  container: { flexDirection: 'row', maxWidth: '100%' },
  badge: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.lg,
  },
  label: { flexShrink: 1 },
});
