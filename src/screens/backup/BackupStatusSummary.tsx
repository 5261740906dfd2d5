import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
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

const RING_COLORS: Record<Tone, ColorName> = {
  neutral: 'textTertiary',
  accent: 'accent',
  success: 'success',
  danger: 'accent',
};

export function BackupStatusSummary(): ReactNode {
  const { t } = useTranslation('backup');
  const isLargeText = useLargeText();
  const status = useBackupStatus((current) => current);
  const { icon, tone } = STATUS_APPEARANCES[getStatusName(status)];

  return (
    <View style={[styles.summary, !isLargeText && styles.inline]}>
      <ProgressRing
        progress={status.state === 'off' ? 0 : status.progress}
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
