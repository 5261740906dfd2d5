import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FileActions } from './actions/use-file-actions';
import { CELL_MARGIN, FileCell } from './FileCell';
import { FileRow } from './FileRow';
import { RecentStrip } from './RecentStrip';
import { SwipeRow } from './SwipeRow';
import { useOpenItem } from './use-folder-navigation';
import { GridSkeleton } from '../../components/Skeleton';
import type { FileItem } from '../../services/files/file-item';
import { type ListingQuery, useViewPreferences } from '../../state/files';
import { gutters, spacing } from '../../theme/tokens';
import { useLargeText } from '../../theme/use-large-text';
import { PagedList } from '../common/PagedList';
import type { ItemSelection } from '../common/use-item-selection';

const GRID_PADDING = gutters.list - CELL_MARGIN;

interface FolderItemsProps {
  query: ListingQuery;
  selection: ItemSelection;
  fileActions: FileActions;
  hasRecentStrip: boolean;
  emptyState: ReactNode;
  bottomClearance: number;
}

export function FolderItems({
  selection,
  fileActions,
  hasRecentStrip,
  ...listProps
}: FolderItemsProps): ReactNode {
  const { layout, sortOrder } = useViewPreferences();
  const openItem = useOpenItem();
  const gridColumnCount = useLargeText() ? 2 : 3;
  const isGrid = layout === 'grid';
  const openMenu = (item: FileItem) => fileActions.showMenu([item]);

  function renderItem({ item }: { item: FileItem }) {
    const controlProps = {
      item,
      isSelected: selection.isSelected(item),
      onPress: () =>
        selection.isActive
          ? selection.toggleItem(item)
          : openItem(item, listProps.query.data ?? []),
      onOpenMenu: () => openMenu(item),
    };
    if (isGrid) return <FileCell {...controlProps} />;

    const actions = selection.isActive ? [] : fileActions.getActions([item]);
    const swipeActions = actions.filter((action) => action.isSwipeAction && !action.disabled);
    return (
      <SwipeRow
        rightSwipeAction={swipeActions.find((action) => !action.isDestructive)}
        leftSwipeAction={swipeActions.find((action) => action.isDestructive)}
      >
        <FileRow {...controlProps} />
      </SwipeRow>
    );
  }

  return (
    <PagedList
      // A new order starts at the top.
      key={`${sortOrder.sort}-${sortOrder.order}`}
      {...listProps}
      renderItem={renderItem}
      columnCount={isGrid ? gridColumnCount : 1}
      paddingHorizontal={isGrid ? GRID_PADDING : 0}
      skeleton={isGrid ? <GridSkeleton columnCount={gridColumnCount} /> : undefined}
      header={
        <View style={isGrid && styles.gridHeader}>
          {hasRecentStrip && <RecentStrip onOpenMenu={openMenu} />}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  gridHeader: { marginHorizontal: -GRID_PADDING, marginBottom: spacing.xs },
});
