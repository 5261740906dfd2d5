import type { ReactNode } from 'react';

import { TypeTile } from '../../components/TypeTile';
import type { QueuedUpload } from '../../state/uploads';
import { getTileType } from '../common/tile-type';

export function UploadTile({ upload }: { upload: QueuedUpload }): ReactNode {
  return <TypeTile type={upload.kind === 'folder' ? 'folder' : getTileType(upload.name)} />;
}
