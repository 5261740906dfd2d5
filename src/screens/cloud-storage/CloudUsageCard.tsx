import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { USAGE_TILES } from './usage-tiles';
import { Card } from '../../components/Card';
import { SegmentedBar } from '../../components/SegmentedBar';
import { Text } from '../../components/Text';
import { formatBytes } from '../../lib/format-bytes';
import type { UsageEntry } from '../../services/cloud-storage/usage-breakdown';
import { getQuotaUsage } from '../../services/quota-usage';
import { spacing } from '../../theme/tokens';

interface CloudUsageCardProps {
  plan: { usedBytes: number; quotaBytes: number };
  entries: readonly UsageEntry[];
}

export function CloudUsageCard({ plan, entries }: CloudUsageCardProps): ReactNode {
  const { t } = useTranslation(['cloudStorage', 'storage']);
  const segments = entries.map(({ kind, sizeBytes }) => ({
    label: t(`categories.${kind}`),
    value: sizeBytes,
    hue: USAGE_TILES[kind].hue,
  }));

  return (
    <Card>
      <View style={styles.figures}>
        <Text variant="title1" isTabular>
          {formatBytes(plan.usedBytes)}
        </Text>
        <Text variant="footnote" color="textTertiary" style={styles.total}>
          {t('ofTotal', { size: formatBytes(plan.quotaBytes) })}
        </Text>
        <Text variant="footnote" color="textTertiary" isTabular>
          {t('storage:free', { size: formatBytes(getQuotaUsage(plan).freeBytes) })}
        </Text>
      </View>
      <SegmentedBar
        size="large"
        segments={segments}
        total={plan.quotaBytes}
        label={t('storage:cloudUsed')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  total: { flexGrow: 1 },
});
