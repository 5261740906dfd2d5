import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BackupItemRow } from './BackupItemRow';
import { EmptyState } from '../../components/EmptyState';
import { useBottomInset } from '../../components/use-bottom-inset';
import type { MainStackParams } from '../../navigation/routes';
import { useBackupItemsQuery } from '../../state/backup';
import { ListPlaceholder } from '../common/ListPlaceholder';

const PAGE_SIZE = 100;

export function BackupItemList({ listName }: MainStackParams['BackupItems']): ReactNode {
  const { t } = useTranslation('backup');
  const bottomInset = useBottomInset();
  // Items leave the head of the list during a backup, so it grows by limit and not by cursor.
  const [limit, setLimit] = useState(PAGE_SIZE);
  const itemsQuery = useBackupItemsQuery(listName, limit);
  const items = itemsQuery.data ?? [];

  if (items.length === 0) {
    return (
      <ListPlaceholder query={itemsQuery}>
        <EmptyState
          icon="checkmark-circle-outline"
          tone="success"
          title={t(`lists.${listName}.emptyTitle`)}
          message={t(`lists.${listName}.emptyMessage`)}
        />
      </ListPlaceholder>
    );
  }
  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.assetId}
      renderItem={({ item }) => <BackupItemRow item={item} />}
      onEndReached={items.length === limit ? () => setLimit(limit + PAGE_SIZE) : undefined}
      contentContainerStyle={{ paddingBottom: bottomInset }}
    />
  );
}
