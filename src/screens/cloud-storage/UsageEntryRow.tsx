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
  const rowProps = {
    leading: <IconTile {...USAGE_TILES[entry.kind]} />,
    title: t(`categories.${entry.kind}`),
    value: formatBytes(entry.sizeBytes),
  };

  if (!('fileCount' in entry)) return <ListRow {...rowProps} />;
  return (
    <ListRow
      {...rowProps}
      subtitle={t('fileCount', { count: entry.fileCount })}
      hasChevron
      onPress={() => navigation.navigate('LargestFiles', { category: entry.kind })}
    />
  );
}
