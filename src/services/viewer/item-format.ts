import type { ViewerItem } from './viewer-item';
import { type FileFormat, getExtension, getFileFormat } from '../files/file-format';

export function getItemFormat(item: ViewerItem): FileFormat {
  if (item.source === 'library') return item.mediaType === 'photo' ? 'image' : 'video';
  if (item.source === 'cloud' && getExtension(item.name) === '') {
    const { category } = item.file;
    if (category === 'image' || category === 'video' || category === 'audio' || category === 'pdf')
      return category;
  }
  return getFileFormat(item.name);
}

export function isPhotoOrVideo(item: ViewerItem): boolean {
  const format = getItemFormat(item);
  return format === 'image' || format === 'video';
}
