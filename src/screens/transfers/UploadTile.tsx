import type { ReactNode } from 'react';

import { type FileType, TypeTile } from '../../components/TypeTile';
import type { QueuedUpload } from '../../state/uploads';

/** The server assigns the real category once it has the file. */
const TYPE_PATTERNS: [FileType, RegExp][] = [
  ['image', /\.(jpe?g|png|gif|webp|hei[cf]|avif|tiff?|bmp|dng)$/i],
  ['video', /\.(mp4|m4v|mov|mkv|webm|avi|3gp)$/i],
  ['audio', /\.(mp3|m4a|aac|wav|flac|ogg|opus)$/i],
  ['pdf', /\.pdf$/i],
  ['document', /\.(docx?|xlsx?|pptx?|od[tsp]|rtf|txt|md|csv)$/i],
  ['archive', /\.(zip|rar|7z|tar|gz)$/i],
];

export function UploadTile({ upload }: { upload: QueuedUpload }): ReactNode {
  if (upload.kind === 'folder') return <TypeTile type="folder" />;
  const [type] = TYPE_PATTERNS.find(([, pattern]) => pattern.test(upload.name)) ?? [];
  return <TypeTile type={type ?? 'other'} />;
}
