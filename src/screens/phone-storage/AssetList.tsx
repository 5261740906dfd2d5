import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PhotoAccessPrompt } from './PhotoAccessPrompt';
import { SizeList } from './SizeList';
import { ListRow } from '../../components/ListRow';
import { formatBytes } from '../../lib/format-bytes';
import { canReadLibrary } from '../../services/media-permission';
import { useMediaPermission } from '../../state/library';
import { useLargestAssetsQuery } from '../../state/phone-storage';
import { describeCleanupItem } from '../cleanup/item-presentation';
import { ItemThumbnail } from '../cleanup/ItemThumbnail';
import { useOpenAsset } from '../cleanup/use-open-asset';

const PAGE_SIZE = 100;

export function AssetList({ category }: { category: 'photos' | 'videos' }): ReactNode {
  const { t } = useTranslation('cleanup');
  const permission = useMediaPermission();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useLargestAssetsQuery(category === 'photos' ? 'photo' : 'video', limit);
  const openAsset = useOpenAsset(query.data ?? []);

  if (permission && !canReadLibrary(permission)) return <PhotoAccessPrompt />;
  return (
    <SizeList
      category={category}
      query={query}
      items={query.data}
      onEndReached={query.data?.length === limit ? () => setLimit(2 * limit) : undefined}
      renderItem={({ item }) => (
        <ListRow
          leading={<ItemThumbnail item={item} />}
          title={item.name}
          subtitle={describeCleanupItem(item, t)}
          value={formatBytes(item.localBytes)}
          onPress={() => openAsset(item)}
        />
      )}
    />
  );
}
