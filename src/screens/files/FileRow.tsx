import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { ListRow } from '../../components/ListRow';
import { TypeTile } from '../../components/TypeTile';
import { formatBytes } from '../../lib/format-bytes';
import { formatAge } from '../../lib/format-date';

export function FileRow({
  item,
  onPress,
}: {
  item: Schemas['FileItemResponse'];
  onPress?: () => void;
}): ReactNode {
  const { t } = useTranslation('files');
  const isFolder = item.kind === 'folder';
  const age = formatAge(item.updatedAt);

  return (
    <ListRow
      leading={<TypeTile type={item.category} />}
      title={item.name}
      subtitle={isFolder ? age : t('sizeAndAge', { size: formatBytes(item.sizeBytes), age })}
      hasChevron={isFolder}
      onPress={onPress}
    />
  );
}
