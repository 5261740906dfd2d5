import { t } from 'i18next';

import { formatBytes } from '../../lib/format-bytes';
import { formatAge } from '../../lib/format-date';
import type { FileItem } from '../../services/files/file-item';

/** "98 kB · 5 min ago". A folder has no size of its own. */
export function describeItem(item: FileItem, age = formatAge(item.updatedAt)): string {
  if (item.kind === 'folder') return age;
  return t('files:sizeAndAge', { size: formatBytes(item.sizeBytes), age });
}

/** The values of a message that names a single item and counts several. */
export function getNameAndCount(items: readonly { name: string }[]): {
  name: string;
  count: number;
} {
  return { name: items[0]?.name ?? '', count: items.length };
}
