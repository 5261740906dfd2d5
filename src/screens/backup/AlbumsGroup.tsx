import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AlbumsPlaceholder } from './AlbumsPlaceholder';
import type { Action } from '../../components/action';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { SettingsGroup } from '../../components/SettingsGroup';
import { SwitchRow } from '../../components/SwitchRow';
import { formatBytes } from '../../lib/format-bytes';
import { useAlbumsQuery, useScanState } from '../../state/library';
import { sizes } from '../../theme/tokens';
import { AssetThumbnail } from '../common/AssetThumbnail';

/** A phone can have hundreds of albums, and each row decodes a cover. */
const INITIAL_ROW_COUNT = 6;
const ROW_COUNT_INCREMENT = 30;

interface AlbumsGroupProps {
  selectedIds: readonly string[];
  onChange: (selectedIds: string[]) => void;
  /** Offered when photo access is why there are no albums. */
  accessAction?: Action;
}

export function AlbumsGroup({ selectedIds, onChange, accessAction }: AlbumsGroupProps): ReactNode {
  const { t } = useTranslation('backup');
  const { data: albums = [] } = useAlbumsQuery();
  // A scan indexes the albums before their assets.
  const isScanning = useScanState() === 'scanning';
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);

  function setAlbumSelected(albumId: string, isSelected: boolean) {
    const otherIds = selectedIds.filter((id) => id !== albumId);
    onChange(isSelected ? [...otherIds, albumId] : otherIds);
  }

  return (
    <SettingsGroup label={t('albums.label')}>
      {albums.length === 0 && <AlbumsPlaceholder accessAction={accessAction} />}
      {albums.slice(0, rowCount).map((album) => (
        <SwitchRow
          key={album.id}
          leading={<AssetThumbnail assetId={album.coverAssetId} size={sizes.touchTarget} />}
          label={album.name}
          description={
            isScanning && album.coverAssetId === null
              ? t('counting')
              : t('itemTotals', {
                  count: album.assetCount,
                  size: formatBytes(album.sizeBytes),
                })
          }
          value={selectedIds.includes(album.id)}
          onValueChange={(isSelected) => setAlbumSelected(album.id, isSelected)}
        />
      ))}
      {albums.length > rowCount && (
        <ListRow
          title={t('albums.showMore')}
          indicators={<Icon name="chevron-down" size="sm" color="textTertiary" />}
          onPress={() => setRowCount(rowCount + ROW_COUNT_INCREMENT)}
        />
      )}
    </SettingsGroup>
  );
}
