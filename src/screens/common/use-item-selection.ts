import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useHardwareBack } from './use-hardware-back';
import { useToast } from '../../components/ToastProvider';
import type { FileItem } from '../../services/files/file-item';

const MAX_SELECT_ALL_COUNT = 1_000;

/** A query that loads all its items at once has no page fields. */
interface SelectableQuery<Item> {
  data: Item[] | undefined;
  isError: boolean;
  hasNextPage?: boolean;
  fetchNextPage?: () => Promise<SelectableQuery<Item>>;
}

export interface ItemSelection<Item = FileItem> {
  isActive: boolean;
  /** The selected items that the listing still holds. */
  items: Item[];
  isAllSelected: boolean;
  /** Undefined outside selection mode. */
  isSelected: (item: Item) => boolean | undefined;
  start: () => void;
  stop: () => void;
  toggleItem: (item: Item) => void;
  toggleAll: () => void;
}

export function useItemSelection<Item extends { id: string }>(
  query: SelectableQuery<Item>,
): ItemSelection<Item> {
  const { t } = useTranslation('files');
  const showToast = useToast();
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const listedItems = query.data ?? [];
  const items = selectedIds ? listedItems.filter(({ id }) => selectedIds.has(id)) : [];
  const isAllSelected = items.length >= Math.min(listedItems.length, MAX_SELECT_ALL_COUNT);
  const start = () => setSelectedIds(new Set());
  const stop = () => setSelectedIds(null);
  useHardwareBack(selectedIds !== null, stop);

  function toggleItem({ id }: Item) {
    setSelectedIds((previousIds) => {
      const ids = new Set(previousIds);
      if (!ids.delete(id)) ids.add(id);
      return ids;
    });
  }

  async function selectAll() {
    const { data: loadedItems = [], hasNextPage } = await loadPages(query, MAX_SELECT_ALL_COUNT);
    const ids = new Set(loadedItems.slice(0, MAX_SELECT_ALL_COUNT).map(({ id }) => id));
    // The user may have left selection mode while the pages loaded.
    setSelectedIds((previousIds) => previousIds && ids);
    if (hasNextPage || loadedItems.length > ids.size) {
      showToast({ message: t('selectionLimit', { count: ids.size }), tone: 'neutral' });
    }
  }

  return {
    isActive: selectedIds !== null,
    items,
    isAllSelected,
    isSelected: ({ id }) => selectedIds?.has(id),
    start,
    stop,
    toggleItem,
    toggleAll: () => (isAllSelected ? start() : void selectAll()),
  };
}

async function loadPages<Item>(query: SelectableQuery<Item>, minItemCount: number) {
  let result = query;
  while (result.hasNextPage && result.fetchNextPage && (result.data?.length ?? 0) < minItemCount) {
    result = await result.fetchNextPage();
    if (result.isError) break;
  }
  return result;
}
