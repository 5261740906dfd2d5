import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { GroupedScreen } from '../../../components/GroupedScreen';
import { ProgressRing } from '../../../components/ProgressRing';
import { Text } from '../../../components/Text';
import { formatPercent } from '../../../lib/format-number';
import type { TransferProgress } from '../../../services/private-area/transfer-run';
import { spacing } from '../../../theme/tokens';

const RING_SIZE = 132;

interface LockingProgressProps {
  title: string;
  progress: TransferProgress;
  onCancel?: () => void;
}

export function LockingProgress({ title, progress, onCancel }: LockingProgressProps): ReactNode {
  const { t } = useTranslation(['privateArea', 'common']);
  return (
    <GroupedScreen
      footer={
        onCancel && <Button label={t('common:cancel')} variant="secondary" onPress={onCancel} />
      }
    >
      <View style={styles.container}>
        <ProgressRing progress={progress.fraction} size={RING_SIZE} label={title}>
          <Text variant="title2" isTabular allowFontScaling={false}>
            {formatPercent(progress.fraction)}
          </Text>
        </ProgressRing>
        <Text role="heading" variant="title3" align="center" style={styles.title}>
          {title}
        </Text>
        {progress.totalCount > 1 && (
          <Text variant="subheadMedium" isTabular>
            {t('transfer.count', { ...progress })}
          </Text>
        )}
        <Text color="textSecondary" align="center">
          {t('transfer.note')}
        </Text>
      </View>
    </GroupedScreen>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  title: { marginTop: spacing.lg },
});
