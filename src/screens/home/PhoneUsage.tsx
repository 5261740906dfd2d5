import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { UsagePlaceholder } from './UsagePlaceholder';
import { UsageSection } from './UsageSection';
import { formatBytes } from '../../lib/format-bytes';
import { useBreakdownQuery } from '../../state/phone-storage';
import { PhoneStorageBar } from '../phone-storage/PhoneStorageBar';

export function PhoneUsage({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation('storage');
  const breakdownQuery = useBreakdownQuery();
  const heading = { icon: 'phone-portrait-outline', label: t('phone') } as const;

  if (!breakdownQuery.data) {
    return (
      <UsageSection {...heading}>
        <UsagePlaceholder query={breakdownQuery} />
      </UsageSection>
    );
  }

  const { usedBytes, totalBytes } = breakdownQuery.data;
  return (
    <UsageSection
      {...heading}
      value={t('usage', { usedSize: formatBytes(usedBytes), totalSize: formatBytes(totalBytes) })}
      onPress={onPress}
    >
      <PhoneStorageBar breakdown={breakdownQuery.data} hasLegend />
    </UsageSection>
  );
}
