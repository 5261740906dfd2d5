import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CATEGORY_APPEARANCES } from './category-appearance';
import { Legend } from '../../components/Legend';
import { type Segment, SegmentedBar } from '../../components/SegmentedBar';
import type { StorageBreakdown } from '../../services/phone-storage/storage-breakdown';

interface PhoneStorageBarProps extends Pick<ComponentProps<typeof SegmentedBar>, 'size'> {
  breakdown: StorageBreakdown;
  hasLegend?: boolean;
}

export function PhoneStorageBar({
  breakdown,
  size,
  hasLegend = false,
}: PhoneStorageBarProps): ReactNode {
  const { t } = useTranslation(['phoneStorage', 'storage']);
  const { categories, remainder, totalBytes } = breakdown;
  const segments: Segment[] = [
    ...categories.map(({ category, totals }) => ({
      label: t(`categories.${category}.name`),
      value: totals?.sizeBytes ?? 0,
      hue: CATEGORY_APPEARANCES[category].hue,
    })),
    {
      label: t(`remainder.${remainder.kind}.name`),
      value: remainder.sizeBytes,
      hue: CATEGORY_APPEARANCES.remainder.hue,
    },
  ].filter(({ value }) => value > 0);

  return (
    <>
      <SegmentedBar
        segments={segments}
        total={totalBytes}
        size={size}
        label={t('storage:phoneUsed')}
      />
      {hasLegend && <Legend segments={segments} />}
    </>
  );
}
