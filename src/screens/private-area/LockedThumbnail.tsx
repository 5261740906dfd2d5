import type { ReactNode } from 'react';

import { Thumbnail } from '../../components/Thumbnail';
import { TypeTile } from '../../components/TypeTile';
import type { LockedItem } from '../../services/private-area/locked-item';
import { useLockedThumbnailUri } from '../../state/locked-items';
import { sizes } from '../../theme/tokens';
import { getTileType } from '../common/tile-type';

export function LockedThumbnail({ item }: { item: LockedItem }): ReactNode {
  const uri = useLockedThumbnailUri(item);
  const type = item.kind === 'folder' ? 'folder' : getTileType(item.metadata.name);
  if (!uri) return <TypeTile type={type} />;
  return (
    <Thumbnail
      source={{ uri }}
      type={type}
      size={sizes.tile}
      recyclingKey={item.id}
      cachePolicy="none"
    />
  );
}
