import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { USAGE_TILES } from './usage-tiles';
import { Card } from '../../components/Card';
import { SegmentedBar } from '../../components/SegmentedBar';
import { selectBarEntries, type UsageEntry } from '../../services/cloud-storage/usage-breakdown';
import { getQuotaUsage } from '../../services/quota-usage';
import { UsageFigures } from '../common/UsageFigures';

interface CloudUsageCardProps {
  plan: { usedBytes: number; quotaBytes: number };
  entries: readonly UsageEntry[];
}

export function CloudUsageCard({ plan, entries }: CloudUsageCardProps): ReactNode {
  const { t } = useTranslation(['cloudStorage', 'storage']);
  const segments = selectBarEntries(entries, plan.quotaBytes).map(({ kind, sizeBytes }) => ({
    label: t(`categories.${kind}`),
    value: sizeBytes,
    hue: USAGE_TILES[kind].hue,
  }));

  return (
    <Card>
      <UsageFigures
        usedBytes={plan.usedBytes}
        totalBytes={plan.quotaBytes}
        freeBytes={getQuotaUsage(plan).freeBytes}
      />
      <SegmentedBar
        size="large"
        segments={segments}
        total={plan.quotaBytes}
        label={t('storage:cloudUsed')}
      />
    </Card>
  );
}
