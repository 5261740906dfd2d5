import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { SettingsGroup } from '../../components/SettingsGroup';
import { CardSkeleton } from '../../components/Skeleton';
import { useConversionTargetsQuery } from '../../state/conversions';
import { QueryErrorState } from '../common/QueryErrorState';

type TargetFormat = Schemas['TargetFormat'];

interface TargetFormatGroupProps {
  formats: TargetFormat[];
  selectedFormat: TargetFormat | undefined;
  onSelect: (format: TargetFormat) => void;
}

export function TargetFormatGroup({
  formats,
  selectedFormat,
  onSelect,
}: TargetFormatGroupProps): ReactNode {
  const { t } = useTranslation('convert');
  const { isPending, isLoadingError, error, refetch } = useConversionTargetsQuery();

  if (isPending) return <CardSkeleton />;
  if (isLoadingError) return <QueryErrorState error={error} refetch={refetch} />;
  if (formats.length === 0)
    return (
      <EmptyState
        icon="swap-horizontal"
        title={t('unavailableTitle')}
        message={t('unavailableMessage')}
      />
    );

  return (
    <SettingsGroup label={t('convertTo')} note={t('note')}>
      {formats.map((format) => (
        <ListRow
          key={format}
          title={t(`formats.${format}.name`)}
          subtitle={t(`formats.${format}.description`)}
          isSelected={format === selectedFormat}
          onPress={() => onSelect(format)}
        />
      ))}
    </SettingsGroup>
  );
}
