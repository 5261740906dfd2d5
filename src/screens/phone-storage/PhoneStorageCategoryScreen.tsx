import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChangeFolderButton } from './ChangeFolderButton';
import { PhotoAccessPrompt } from './PhotoAccessPrompt';
import { SizeList } from './SizeList';
import { SourceAccessPrompt } from './SourceAccessPrompt';
import { Avatar } from '../../components/Avatar';
import { Header } from '../../components/Header';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { TypeTile } from '../../components/TypeTile';
import type { StorageSource } from '../../interfaces/phone-storage';
import { formatBytes } from '../../lib/format-bytes';
import type { MainScreenProps } from '../../navigation/routes';
import { useBackLink } from '../../navigation/use-back-link';
import { canReadLibrary } from '../../services/media-permission';
import { useMediaPermission } from '../../state/library';
import {
  useBreakdownQuery,
  useLargestAssetsQuery,
  useSourceListingQuery,
} from '../../state/phone-storage';
import { useServices } from '../../state/services-context';
import { sizes } from '../../theme/tokens';
import { describeItem } from '../cleanup/item-presentation';
import { ItemThumbnail } from '../cleanup/ItemThumbnail';
import { useOpenAsset } from '../cleanup/use-open-asset';
import { getTileType } from '../common/tile-type';
import { useErrorToast } from '../common/use-error-toast';

const PAGE_SIZE = 100;

export function PhoneStorageCategoryScreen({
  route,
}: MainScreenProps<'PhoneStorageCategory'>): ReactNode {
  const { category } = route.params;
  const { t } = useTranslation(['phoneStorage', 'cleanup']);
  const backLink = useBackLink();
  const totals = useBreakdownQuery().data?.categories.find(
    (usage) => usage.category === category,
  )?.totals;
  const subtitle = totals?.itemCount
    ? t('cleanup:summaryLine', {
        first: t(`categories.${category}.count`, { count: totals.itemCount }),
        second: formatBytes(totals.sizeBytes),
      })
    : undefined;

  return (
    <Screen
      header={
        <Header
          back={backLink}
          title={t(`categories.${category}.name`)}
          subtitle={subtitle}
          actions={category === 'downloads' && totals && <ChangeFolderButton />}
        />
      }
    >
      {category === 'photos' || category === 'videos' ? (
        <AssetList category={category} />
      ) : (
        <SourceList source={category} />
      )}
    </Screen>
  );
}

function AssetList({ category }: { category: 'photos' | 'videos' }): ReactNode {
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
          subtitle={describeItem(item, t)}
          value={formatBytes(item.localBytes)}
          onPress={() => openAsset(item)}
        />
      )}
    />
  );
}

function SourceList({ source }: { source: StorageSource }): ReactNode {
  const { t } = useTranslation('phoneStorage');
  const { phoneStorage } = useServices().adapters;
  const query = useSourceListingQuery(source);
  const showError = useErrorToast();
  const isApps = source === 'apps';

  if (query.data && query.data.access !== 'granted') return <SourceAccessPrompt source={source} />;
  return (
    <SizeList
      category={source}
      query={query}
      items={query.data?.entries}
      note={isApps ? t('appsNote') : undefined}
      renderItem={({ item: { id, name, sizeBytes } }) => (
        <ListRow
          leading={
            isApps ? (
              <Avatar name={name} size={sizes.tile} />
            ) : (
              <TypeTile type={source === 'audio' ? 'audio' : getTileType(name)} />
            )
          }
          title={name}
          value={formatBytes(sizeBytes)}
          hasChevron={isApps}
          onPress={
            isApps ? () => void phoneStorage.openAppSettings(id).catch(showError) : undefined
          }
        />
      )}
    />
  );
}
