import path from 'node:path';

import type { Item } from './state';

type FileType = Pick<Item, 'category' | 'mimeType'>;

const DEFAULT_FILE_TYPE: FileType = { category: 'other', mimeType: 'application/octet-stream' };

const FILE_TYPES_BY_EXTENSION: Record<string, FileType> = {
  '.heic': { category: 'image', mimeType: 'image/heic' },
  '.jpg': { category: 'image', mimeType: 'image/jpeg' },
  '.mov': { category: 'video', mimeType: 'video/quicktime' },
  '.mp3': { category: 'audio', mimeType: 'audio/mpeg' },
  '.mp4': { category: 'video', mimeType: 'video/mp4' },
  '.pdf': { category: 'pdf', mimeType: 'application/pdf' },
  '.png': { category: 'image', mimeType: 'image/png' },
  '.txt': { category: 'document', mimeType: 'text/plain' },
  '.zip': { category: 'archive', mimeType: 'application/zip' },
};

export function getFileType(fileName: string): FileType {
  return FILE_TYPES_BY_EXTENSION[path.extname(fileName).toLowerCase()] ?? DEFAULT_FILE_TYPE;
}
