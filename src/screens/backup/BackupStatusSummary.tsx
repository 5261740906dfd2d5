import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import {
  getRingProgress,
  getStatusDetail,
  getStatusName,
  getStatusTitle,
  STATUS_APPEARANCES,
} from './status-presentation';
import { Icon } from '../../components/Icon';
import { ProgressRing } from '../../components/ProgressRing';
import { Text } from '../../components/Text';
import { useBackupStatus } from '../../state/backup';
import { type ColorName, type Tone, tones } from '../../theme/colors';
import { spacing } from '../../theme/tokens';
import { useLargeText } from '../../theme/use-large-text';

/** In a narrower window, the default ring makes "Waiting for Wi-Fi" wrap at its hyphen. */
const MIN_REGULAR_WINDOW_WIDTH = 340;
const COMPACT_RING_SIZE = 48;

const RING_COLORS: Record<Tone, ColorName> = {
  neutral: 'textTertiary',
  accent: 'accent',
  success: 'success',
  danger: 'accent',
};

export function BackupStatusSummary(): ReactNode {
  const { t } = useTranslation('backup');
  const isLargeText = useLargeText();
  const isCompact = useWindowDimensions().width < MIN_REGULAR_WINDOW_WIDTH;
  const status = useBackupStatus((current) => current);
  const { icon, tone } = STATUS_APPEARANCES[getStatusName(status)];

  return (
    <View style={[styles.summary, !isLargeText && styles.inline]}>
      <ProgressRing
        size={isCompact ? COMPACT_RING_SIZE : undefined}
        progress={getRingProgress(status)}
        color={RING_COLORS[tone]}
        label={t('progress')}
      >
        {icon && <Icon name={icon} color={tones[tone].foreground} />}
      </ProgressRing>
      <View style={styles.text}>
        <Text variant="headline">{getStatusTitle(status, t)}</Text>
        <Text variant="footnote" color="textTertiary" isTabular>
          {getStatusDetail(status, t)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, gap: spacing.md },
  inline: { flexDirection: 'row', alignItems: 'center' },
  text: { flexShrink: 1, gap: spacing.xxs },
});
