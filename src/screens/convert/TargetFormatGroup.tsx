import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { Checkbox } from '../../components/Checkbox';
import { EmptyState } from '../../components/EmptyState';
import { Row } from '../../components/Row';
import { RowLabel } from '../../components/RowLabel';
import { SettingsGroup } from '../../components/SettingsGroup';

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

  if (formats.length === 0) {
    return (
      <EmptyState
        icon="swap-horizontal"
        title={t('unavailableTitle')}
        message={t('unavailableMessage')}
      />
    );
  }

  return (
    <SettingsGroup label={t('convertTo')} note={t('note')}>
      {formats.map((format) => (
        <Row
          key={format}
          role="radio"
          aria-checked={format === selectedFormat}
          haptic="light"
          onPress={() => onSelect(format)}
        >
          <Checkbox isChecked={format === selectedFormat} />
          <RowLabel
            label={t(`formats.${format}.name`)}
            description={t(`formats.${format}.description`)}
          />
        </Row>
      ))}
    </SettingsGroup>
  );
}
