import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { TypeTile } from '../../components/TypeTile';
import { formatBytes } from '../../lib/format-bytes';
import { type ArchiveChild, isArchiveFile } from '../../services/archives/archive-listing';
import { getTileType } from '../common/tile-type';

export function ArchiveRow({
  child,
  onPress,
}: {
  child: ArchiveChild;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation('viewer');
  if (!isArchiveFile(child)) {
    const count = child.directories.size + child.files.length;
    return (
      <ListRow
        leading={<TypeTile type="folder" />}
        title={child.name}
        subtitle={t('archive.itemCount', { count })}
        hasChevron
        onPress={onPress}
      />
    );
  }

  return (
    <ListRow
      leading={<TypeTile type={getTileType(child.name)} />}
      title={child.name}
      subtitle={formatBytes(child.entry.sizeBytes)}
      indicators={
        child.entry.isEncrypted && (
          <Icon
            name="lock-closed"
            size="xs"
            color="textTertiary"
            label={t('archive.passwordProtected')}
          />
        )
      }
      onPress={onPress}
    />
  );
}
