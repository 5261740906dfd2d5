import { FlashList } from '@shopify/flash-list';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { describeLockedItem } from './describe-locked-item';
import { LockedThumbnail } from './LockedThumbnail';
import { useFloatingBarClearance } from '../../components/FloatingBar';
import { ListRow } from '../../components/ListRow';
import { useBottomInset } from '../../components/use-bottom-inset';
import type { LockedItem } from '../../services/private-area/locked-item';
import { BANNER_STYLE } from '../common/banner-style';
import { ListPlaceholder } from '../common/ListPlaceholder';
import { StaleDataBanner } from '../common/StaleDataBanner';
import type { ItemSelection } from '../common/use-item-selection';
import { useRefreshControl } from '../common/use-refresh-control';

interface LockedItemListProps {
  query: UseQueryResult<LockedItem[]>;
  selection: ItemSelection<LockedItem>;
  emptyState: ReactNode;
  onPress: (item: LockedItem) => void;
  onOpenMenu: (item: LockedItem) => void;
  /** The height of the controls that float over the end of the list. */
  bottomClearance?: number;
}

export function LockedItemList({
  query,
  selection,
  emptyState,
  onPress,
  onOpenMenu,
  bottomClearance = 0,
}: LockedItemListProps): ReactNode {
  const { t } = useTranslation('files');
  const barClearance = useFloatingBarClearance();
  const paddingBottom = useBottomInset() + (selection.isActive ? barClearance : bottomClearance);
  const refreshControl = useRefreshControl(query.refetch);

  function renderItem({ item }: { item: LockedItem }) {
    const { name } = item.metadata;
    return (
      <ListRow
        leading={<LockedThumbnail item={item} />}
        title={name}
        subtitle={describeLockedItem(item)}
        subtitleColor={item.isCorrupt ? 'danger' : undefined}
        isSelected={selection.isSelected(item)}
        onPress={() => (selection.isActive ? selection.toggleItem(item) : onPress(item))}
        menuAction={{ label: t('menuFor', { name }), onPress: () => onOpenMenu(item) }}
      />
    );
  }

  return (
    <>
      <StaleDataBanner query={query} style={BANNER_STYLE} />
      {query.data?.length ? (
        <FlashList
          data={query.data}
          keyExtractor={(item) => item.id}
          renderItem={renderItem}
          refreshControl={refreshControl}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingBottom }}
        />
      ) : (
        <ListPlaceholder query={query}>{emptyState}</ListPlaceholder>
      )}
    </>
  );
}
