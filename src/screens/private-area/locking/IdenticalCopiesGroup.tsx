import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsGroup } from '../../../components/SettingsGroup';
import { SettingsRow } from '../../../components/SettingsRow';
import type { FileItem } from '../../../services/files/file-item';
import { FileRow } from '../../files/FileRow';

const MAX_ROW_COUNT = 5;

interface IdenticalCopiesGroupProps {
  copies: readonly FileItem[];
  onInclude: (copyIds: string[]) => void;
}

export function IdenticalCopiesGroup({ copies, onInclude }: IdenticalCopiesGroupProps): ReactNode {
  const { t } = useTranslation('privateArea', { keyPrefix: 'locking.copies' });
  const lockableIds = copies.filter(({ trashedAt }) => !trashedAt).map(({ id }) => id);
  return (
    <SettingsGroup label={t('label', { count: copies.length })} note={t('note')}>
      {copies.slice(0, MAX_ROW_COUNT).map((copy) => (
        <FileRow key={copy.id} item={copy} subtitle={t(copy.trashedAt ? 'trashed' : 'elsewhere')} />
      ))}
      {lockableIds.length > 0 && (
        <SettingsRow
          icon="add-circle-outline"
          label={t('include', { count: lockableIds.length })}
          onPress={() => onInclude(lockableIds)}
        />
      )}
    </SettingsGroup>
  );
}
