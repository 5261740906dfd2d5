import type { FileType } from '../../components/TypeTile';
import { type FileFormat, getFileFormat } from '../../services/files/file-format';

const TILE_TYPES: Partial<Record<FileFormat, FileType>> = {
  image: 'image',
  video: 'video',
  audio: 'audio',
  pdf: 'pdf',
  zip: 'archive',
  other: 'other',
};

/** For a file that is not in the cloud, where the server supplies the category. */
export function getTileType(fileName: string): FileType {
  return TILE_TYPES[getFileFormat(fileName)] ?? 'document';
}
