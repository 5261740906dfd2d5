import type { ReactNode } from 'react';

import { AudioPage } from './AudioPage';
import { DocumentPage } from './DocumentPage';
import { ImagePage } from './ImagePage';
import { PageFailure } from './PageFailure';
import { VideoPage } from './VideoPage';
import { ContentError } from '../../services/files/content-error';
import { getItemFormat } from '../../services/viewer/item-format';
import type { ViewerItem } from '../../services/viewer/viewer-item';

interface ViewerPageProps {
  item: ViewerItem;
  /** False for the pager's neighbors, which show only a thumbnail. */
  isActive: boolean;
}

export function ViewerPage({ item, isActive }: ViewerPageProps): ReactNode {
  // The media library reports 0 for a size that it does not know.
  if (item.sizeBytes === 0 && item.source !== 'library') {
    return <PageFailure error={new ContentError('empty_file')} />;
  }

  const format = getItemFormat(item);
  switch (format) {
    case 'image':
      return <ImagePage item={item} isActive={isActive} />;
    case 'video':
      return <VideoPage item={item} isActive={isActive} />;
    case 'audio':
      return <AudioPage item={item} />;
    case 'zip':
    case 'other':
      return <PageFailure error={new ContentError('unsupported_type')} />;
    default:
      return <DocumentPage item={item} format={format} />;
  }
}
