import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { USAGE_TILES } from './usage-tiles';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { formatBytes } from '../../lib/format-bytes';
import { useMainNavigation } from '../../navigation/use-main-navigation';
import type { UsageEntry } from '../../services/cloud-storage/usage-breakdown';

export function UsageEntryRow({ entry }: { entry: UsageEntry }): ReactNode {
  const { t } = useTranslation('cloudStorage');
  const navigation = useMainNavigation();

  function getOpenHandler({ kind }: UsageEntry) {
    switch (kind) {
      // Versions are listed per file.
      case 'versions':
        return undefined;
      case 'trash':
        return () => navigation.navigate('Trash');
      case 'locked':
        return () => navigation.navigate('PrivateArea');
      default:
        return () => navigation.navigate('LargestFiles', { category: kind });
    }
  }

  const onPress = getOpenHandler(entry);
  return (
    <ListRow
      leading={<IconTile {...USAGE_TILES[entry.kind]} />}
      title={t(`categories.${entry.kind}`)}
      subtitle={
        'fileCount' in entry ? t('fileCount', { count: entry.fileCount }) : t(`notes.${entry.kind}`)
      }
      value={formatBytes(entry.sizeBytes)}
      hasChevron={onPress !== undefined}
      onPress={onPress}
    />
  );
}
