import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePlanName } from './use-plan-name';
import type { Schemas } from '../../api/types';
import { Card } from '../../components/Card';
import { ProgressRing } from '../../components/ProgressRing';
import { Text } from '../../components/Text';
import { formatBytes } from '../../lib/format-bytes';
import { formatDate } from '../../lib/format-date';
import { formatUsedBytes } from '../../lib/format-used-bytes';
import { getStoreSubscription } from '../../services/plan/store-subscription';
import { getQuotaUsage } from '../../services/quota-usage';
import { spacing } from '../../theme/tokens';
import { useLargeText } from '../../theme/use-large-text';

const RING_SIZE = 72;

interface CurrentPlanCardProps {
  plan: Schemas['PlanResponse'];
  unstoredBytes: number;
}

export function CurrentPlanCard({ plan, unstoredBytes }: CurrentPlanCardProps): ReactNode {
  const { t } = useTranslation(['plan', 'storage']);
  const planName = usePlanName(plan);
  const isLargeText = useLargeText();
  const { freeBytes, level, usedFraction } = getQuotaUsage(plan);
  const subscription = getStoreSubscription(plan);

  return (
    <Card style={!isLargeText && styles.row}>
      <ProgressRing
        progress={usedFraction}
        size={RING_SIZE}
        color={level === 'full' ? 'danger' : 'accent'}
        label={t('storage:cloudUsed')}
      />
      <View style={styles.text}>
        <Text role="heading" variant="title3">
          {planName}
        </Text>
        <Text variant="footnote" color="textSecondary">
          {t('usage', {
            usedSize: formatUsedBytes(plan.usedBytes, plan.quotaBytes),
            totalSize: formatBytes(plan.quotaBytes),
          })}
        </Text>
        {unstoredBytes > freeBytes && (
          <Text variant="footnote" color="textSecondary">
            {t('libraryNeeds', { size: formatBytes(unstoredBytes) })}
          </Text>
        )}
        {subscription && subscription.status !== 'lapsed' && (
          <Text
            variant="footnote"
            color={subscription.status === 'ending' ? 'accentText' : 'textSecondary'}
          >
            {t(`subscription.${subscription.status}`, { date: formatDate(subscription.periodEnd) })}
          </Text>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  text: { flexShrink: 1, gap: spacing.xxs },
});
