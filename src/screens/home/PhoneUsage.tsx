import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { UsagePlaceholder } from './UsagePlaceholder';
import { UsageSection } from './UsageSection';
import { SegmentedBar } from '../../components/SegmentedBar';
import { Text } from '../../components/Text';
import { formatBytes } from '../../lib/format-bytes';
import { useDiskSpaceQuery } from '../../state/device';

export function PhoneUsage(): ReactNode {
  const { t } = useTranslation('storage');
  const diskSpaceQuery = useDiskSpaceQuery();
  const heading = { icon: 'phone-portrait-outline', label: t('phone') } as const;

  if (!diskSpaceQuery.data) {
    return (
      <UsageSection {...heading}>
        <UsagePlaceholder query={diskSpaceQuery} />
      </UsageSection>
    );
  }

  const { totalBytes, freeBytes } = diskSpaceQuery.data;
  const usedBytes = totalBytes - freeBytes;
  return (
    <UsageSection
      {...heading}
      value={t('usage', { usedSize: formatBytes(usedBytes), totalSize: formatBytes(totalBytes) })}
    >
      <SegmentedBar
        segments={[{ label: t('phoneUsed'), value: usedBytes, hue: 'blue' }]}
        total={totalBytes}
        label={t('phoneUsed')}
      />
      <Text variant="caption" color="textTertiary" isTabular>
        {t('free', { size: formatBytes(freeBytes) })}
      </Text>
    </UsageSection>
  );
}
