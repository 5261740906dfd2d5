import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '../../../components/IconTile';
import { Row } from '../../../components/Row';
import { RowLabel } from '../../../components/RowLabel';
import { SettingsGroup } from '../../../components/SettingsGroup';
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
        <Row onPress={() => onInclude(lockableIds)}>
          <IconTile icon="add" />
          <RowLabel label={t('include', { count: lockableIds.length })} color="accentText" />
        </Row>
      )}
    </SettingsGroup>
  );
}
