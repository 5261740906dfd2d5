import type { ComponentProps, ReactNode } from 'react';

import { Thumbnail } from '../../components/Thumbnail';
import type { FileItem } from '../../services/files/file-item';
import { useThumbnailSource } from '../../state/files';

type FileThumbnailProps = Omit<ComponentProps<typeof Thumbnail>, 'source' | 'type'> & {
  item: FileItem;
};

/** The thumbnail of a cloud item, or its type tile while it has none. */
export function FileThumbnail({ item, ...thumbnailProps }: FileThumbnailProps): ReactNode {
  const source = useThumbnailSource(item);
  // Access to another owner's item can end, and the disk cache cannot evict single images.
  const cachePolicy = item.role === 'owner' ? 'memory-disk' : 'memory';
  return (
    <Thumbnail source={source} type={item.category} cachePolicy={cachePolicy} {...thumbnailProps} />
  );
}
