import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CATEGORY_APPEARANCES } from './category-appearance';
import { EmptyState } from '../../components/EmptyState';
import { Text } from '../../components/Text';
import { useBottomInset } from '../../components/use-bottom-inset';
import type { StorageCategory } from '../../services/phone-storage/storage-breakdown';
import { gutters } from '../../theme/tokens';
import { ListPlaceholder } from '../common/ListPlaceholder';

interface SizeListProps<Item> {
  category: StorageCategory;
  query: UseQueryResult;
  items: Item[] | undefined;
  renderItem: ListRenderItem<Item>;
  note?: string;
  onEndReached?: () => void;
}

/** The list of one storage category, with its loading, error and empty states. */
export function SizeList<Item extends { id: string }>({
  category,
  query,
  items,
  renderItem,
  note,
  onEndReached,
}: SizeListProps<Item>): ReactNode {
  const { t } = useTranslation('phoneStorage');
  const paddingBottom = useBottomInset();

  if (!items?.length) {
    return (
      <ListPlaceholder query={query}>
        <EmptyState
          icon={CATEGORY_APPEARANCES[category].icon}
          title={t(`categories.${category}.empty`)}
          message={t('emptyMessage')}
        />
      </ListPlaceholder>
    );
  }
  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={renderItem}
      onEndReached={onEndReached}
      ListFooterComponent={
        note ? (
          <Text variant="footnote" color="textTertiary" style={styles.note}>
            {note}
          </Text>
        ) : null
      }
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  note: { padding: gutters.list },
});
