import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BackupItemRow } from './BackupItemRow';
import { ListRow } from '../../components/ListRow';
import { SettingsGroup } from '../../components/SettingsGroup';
import { formatCount } from '../../lib/format-number';
import type { MainStackParams } from '../../navigation/routes';
import { useMainNavigation } from '../../navigation/use-main-navigation';
import { useBackupItemsQuery, useBackupStatus } from '../../state/backup';

const PREVIEW_ROW_COUNT = 5;

/** The first items of a backup list, with a link to the rest. Hidden while the list is empty. */
export function BackupItemsGroup({ listName }: MainStackParams['BackupItems']): ReactNode {
  const { t } = useTranslation('backup');
  const navigation = useMainNavigation();
  const { data: items = [] } = useBackupItemsQuery(listName, PREVIEW_ROW_COUNT);
  const itemCount = useBackupStatus((status) => status[`${listName}Count`]);
  if (items.length === 0) return null;

  return (
    <SettingsGroup label={t(`lists.${listName}.title`)}>
      {items.map((item) => (
        <BackupItemRow key={item.assetId} item={item} />
      ))}
      {itemCount > PREVIEW_ROW_COUNT && (
        <ListRow
          title={t('showAll')}
          value={formatCount(itemCount)}
          hasChevron
          onPress={() => navigation.navigate('BackupItems', { listName })}
        />
      )}
    </SettingsGroup>
  );
}
