import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Action } from './action';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { toneIcons } from './tone-icons';
import { Touchable } from './Touchable';
import { tones, type Tone } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
import { radii, spacing } from '../theme/tokens';
import { useLargeText } from '../theme/use-large-text';

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: Action;
}

export function Banner({
  message,
  title,
  tone = 'accent',
  icon = toneIcons[tone],
  action,
}: BannerProps): ReactNode {
  const { colors } = useTheme();
  const isLargeText = useLargeText();
  const { foreground, surface, border } = tones[tone];
  const colorStyle = { backgroundColor: colors[surface], borderColor: colors[border] };

  return (
    <View style={[styles.banner, !isLargeText && styles.inline, colorStyle]}>
      <View accessible role="alert" style={styles.content}>
        <Icon name={icon} color={foreground} />
        <View style={styles.text}>
          {title ? <Text variant="footnoteStrong">{title}</Text> : null}
          <Text variant="footnote" color={title ? 'textSecondary' : 'textPrimary'}>
            {message}
          </Text>
        </View>
      </View>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="footnoteStrong" color={foreground} align="right">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.md, borderRadius: radii.md, borderWidth: 1 },
  inline: { flexDirection: 'row', gap: spacing.md },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
  action: { justifyContent: 'center' },
});
