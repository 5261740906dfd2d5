import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BackupBadge } from './BackupBadge';
import type { CandidateListProps } from './candidate-list-props';
import { describeCleanupItem } from './item-presentation';
import { ItemThumbnail } from './ItemThumbnail';
import { useOpenAsset } from './use-open-asset';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { formatBytes } from '../../lib/format-bytes';
import { isCandidateSelected } from '../../services/cleanup/selection';

export function CandidateList({
  page: { candidates },
  selection,
  onToggle,
  onEndReached,
  paddingBottom,
}: CandidateListProps): ReactNode {
  const { t } = useTranslation('cleanup');
  const openAsset = useOpenAsset(candidates);

  return (
    <FlashList
      data={candidates}
      extraData={selection}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => (
        <ListRow
          leading={<ItemThumbnail item={item} />}
          title={item.name}
          subtitle={t('summaryLine', {
            first: formatBytes(item.localBytes),
            second: describeCleanupItem(item, t),
          })}
          indicators={
            item.isFavorite && (
              <Icon name="heart" size="sm" color="textTertiary" label={t('favorite')} />
            )
          }
          isSelected={isCandidateSelected(selection, item)}
          onPress={() => onToggle(item)}
          trailing={
            item.kind !== 'download' && (
              <IconButton
                icon={item.kind === 'video' ? 'play-circle-outline' : 'expand-outline'}
                label={t('openNamed', { name: item.name })}
                onPress={() => openAsset(item)}
              />
            )
          }
        >
          <BackupBadge item={item} />
        </ListRow>
      )}
      onEndReached={onEndReached}
      onEndReachedThreshold={5}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom }}
    />
  );
}
