import type { ReactNode } from 'react';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import type { Hue } from '../theme/colors';

const tiles = {
  folder: { icon: 'folder', hue: 'ochre' },
  image: { icon: 'image', hue: 'yellow' },
  video: { icon: 'videocam', hue: 'orange' },
  audio: { icon: 'musical-notes', hue: 'lime' },
  pdf: { icon: 'document-text', hue: 'red' },
  document: { icon: 'document-text', hue: 'gray' },
  archive: { icon: 'archive', hue: 'gray' },
  other: { icon: 'document', hue: 'gray' },
} satisfies Record<string, { icon: IconName; hue: Hue }>;

export type FileType = keyof typeof tiles;

interface TypeTileProps {
  type: FileType;
  size?: number;
}

export function TypeTile({ type, size }: TypeTileProps): ReactNode {
  return <IconTile {...tiles[type]} size={size} />;
}
