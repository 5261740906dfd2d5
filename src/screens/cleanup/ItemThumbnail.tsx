import type { ReactNode } from 'react';

import { TypeTile } from '../../components/TypeTile';
import type { CleanupItem } from '../../state/cleanup';
import { sizes } from '../../theme/tokens';
import { AssetThumbnail } from '../common/AssetThumbnail';
import { getTileType } from '../common/tile-type';

export function ItemThumbnail({ item }: { item: CleanupItem }): ReactNode {
  if (item.kind === 'download') {
    return <TypeTile type={getTileType(item.name)} size={sizes.touchTarget} />;
  }
  return <AssetThumbnail assetId={item.id} mediaType={item.kind} size={sizes.touchTarget} />;
}
