import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SizeList } from './SizeList';
import { SourceAccessPrompt } from './SourceAccessPrompt';
import { Avatar } from '../../components/Avatar';
import { ListRow } from '../../components/ListRow';
import { TypeTile } from '../../components/TypeTile';
import type { StorageSource } from '../../interfaces/phone-storage';
import { formatBytes } from '../../lib/format-bytes';
import { useSourceListingQuery } from '../../state/phone-storage';
import { useServices } from '../../state/services-context';
import { sizes } from '../../theme/tokens';
import { getTileType } from '../common/tile-type';
import { useErrorToast } from '../common/use-error-toast';

export function SourceList({ source }: { source: StorageSource }): ReactNode {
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
