import type { ComponentProps, ReactNode } from 'react';

import { Thumbnail } from '../../components/Thumbnail';
import type { FileItem } from '../../services/files/file-item';
import { useThumbnailSource } from '../../state/files';

type FileThumbnailProps = Omit<ComponentProps<typeof Thumbnail>, 'source' | 'type'> & {
  item: FileItem;
};

/** The thumbnail of a cloud item, or its type tile while it has none. */
export function FileThumbnail({ item, ...thumbnailProps }: FileThumbnailProps): ReactNode {
  return <Thumbnail source={useThumbnailSource(item)} type={item.category} {...thumbnailProps} />;
}
