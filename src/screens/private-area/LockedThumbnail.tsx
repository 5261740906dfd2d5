import type { ReactNode } from 'react';

import { Thumbnail } from '../../components/Thumbnail';
import { type FileType, TypeTile } from '../../components/TypeTile';
import type { LockedItem } from '../../services/private-area/locked-item';
import { type FileFormat, getFileFormat } from '../../services/viewer/file-format';
import { useLockedThumbnailUri } from '../../state/locked-items';
import { sizes } from '../../theme/tokens';

const TYPES_BY_FORMAT: Partial<Record<FileFormat, FileType>> = {
  image: 'image',
  video: 'video',
  audio: 'audio',
  pdf: 'pdf',
  zip: 'archive',
  other: 'other',
};

export function LockedThumbnail({ item }: { item: LockedItem }): ReactNode {
  const uri = useLockedThumbnailUri(item);
  const type = getFileType(item);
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

function getFileType({ kind, metadata }: LockedItem): FileType {
  if (kind === 'folder') return 'folder';
  return TYPES_BY_FORMAT[getFileFormat(metadata.name)] ?? 'document';
}
