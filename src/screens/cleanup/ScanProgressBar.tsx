import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useCleanupScan } from '../../state/cleanup';
import { spacing } from '../../theme/tokens';

/** Shown only during a scan. Above a list it would move the items while the user selects them. */
export function ScanProgressBar({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const { t } = useTranslation('cleanup');
  const progress = useCleanupScan((state) => state.progress);
  if (!progress) return null;

  const { step, completedCount, totalCount } = progress;
  return (
    <View style={[styles.container, style]}>
      <View style={styles.labels}>
        <Text variant="captionMedium" color="textSecondary">
          {t(`scan.${step}`)}
        </Text>
        <Text variant="caption" color="textTertiary" isTabular>
          {t('scan.count', { completedCount, totalCount })}
        </Text>
      </View>
      <ProgressBar size="small" progress={completedCount / totalCount} label={t(`scan.${step}`)} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  labels: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
