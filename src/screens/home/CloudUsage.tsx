import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { UsagePlaceholder } from './UsagePlaceholder';
import { UsageSection } from './UsageSection';
import { ProgressBar } from '../../components/ProgressBar';
import { formatBytes } from '../../lib/format-bytes';
import { formatUsedBytes } from '../../lib/format-used-bytes';
import { getQuotaUsage } from '../../services/quota-usage';
import { usePlanQuery } from '../../state/plan';

export function CloudUsage({ onPress }: { onPress?: () => void }): ReactNode {
  const { t } = useTranslation('storage');
  const planQuery = usePlanQuery();
  const heading = { icon: 'cloud-outline', label: t('cloud') } as const;

  if (!planQuery.data) {
    return (
      <UsageSection {...heading}>
        <UsagePlaceholder query={planQuery} />
      </UsageSection>
    );
  }

  const { usedBytes, quotaBytes } = planQuery.data;
  const { level, usedFraction } = getQuotaUsage(planQuery.data);
  return (
    <UsageSection
      {...heading}
      value={t('usage', {
        usedSize: formatUsedBytes(usedBytes, quotaBytes),
        totalSize: formatBytes(quotaBytes),
      })}
      onPress={onPress}
    >
      <ProgressBar
        progress={usedFraction}
        color={level === 'full' ? 'danger' : 'accent'}
        label={t('cloudUsed')}
      />
    </UsageSection>
  );
}
