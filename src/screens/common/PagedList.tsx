import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';

import { ListPlaceholder } from './ListPlaceholder';
import { NextPageFooter } from './NextPageFooter';
import { useRefreshControl } from './use-refresh-control';
import { useBottomInset } from '../../components/use-bottom-inset';

interface PagedListProps<Item> {
  query: UseInfiniteQueryResult<Item[]>;
  renderItem: ListRenderItem<Item>;
  emptyState: ReactNode;
  skeleton?: ReactNode;
  /** Scrolls with the items. */
  header?: ReactElement;
  columnCount?: number;
  paddingHorizontal?: number;
  /** The height of the controls that float over the end of the list. */
  bottomClearance?: number;
}

/** A list over an infinite query, with its loading, error and empty states and pull to refresh. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  emptyState,
  skeleton,
  header,
  columnCount = 1,
  paddingHorizontal,
  bottomClearance = 0,
}: PagedListProps<Item>): ReactNode {
  const paddingBottom = useBottomInset() + bottomClearance;
  const refreshControl = useRefreshControl(query.refetch);

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  }

  if (!query.data?.length) {
    return (
      <ListPlaceholder query={query} skeleton={skeleton}>
        {emptyState}
      </ListPlaceholder>
    );
  }
  return (
    <FlashList
      key={columnCount}
      numColumns={columnCount}
      ListHeaderComponent={header}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      data={query.data}
      keyExtractor={(item) => item.id}
      renderItem={renderItem}
      onEndReached={loadNextPage}
      ListFooterComponent={<NextPageFooter query={query} />}
      refreshControl={refreshControl}
      // By default FlashList holds the first visible row in place, which hides a new row above it.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom, paddingHorizontal }}
    />
  );
}
