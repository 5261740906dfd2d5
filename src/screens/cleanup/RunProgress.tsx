import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProgressRing } from '../../components/ProgressRing';
import { Text } from '../../components/Text';
import { formatPercent } from '../../lib/format-number';
import type { CleanupProgress } from '../../services/cleanup/cleanup-result';
import { useServices } from '../../state/services-context';
import { gutters, spacing } from '../../theme/tokens';

const RING_SIZE = 132;

export function RunProgress({ step, fraction }: CleanupProgress): ReactNode {
  const { t } = useTranslation('cleanup');
  const { wakeLock } = useServices().adapters;

  // A locked screen suspends the app, and a large run takes minutes.
  useEffect(() => {
    void wakeLock.acquire();
    return () => void wakeLock.release();
  }, [wakeLock]);

  return (
    <View style={styles.container}>
      <ProgressRing progress={fraction} size={RING_SIZE} label={t(`run.${step}`)}>
        <Text variant="title2" isTabular allowFontScaling={false}>
          {formatPercent(fraction)}
        </Text>
      </ProgressRing>
      <View style={styles.text}>
        <Text role="heading" variant="title3" align="center">
          {t(`run.${step}`)}
        </Text>
        <Text color="textSecondary" align="center">
          {t('run.note')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: gutters.form,
  },
  text: { gap: spacing.sm },
});
