import { t } from 'i18next';

import { shortenName } from './shorten-name';
import { formatBytes } from '../../lib/format-bytes';
import { formatAge } from '../../lib/format-date';
import type { FileItem } from '../../services/files/file-item';
import { getDaysUntilPurge } from '../../services/files/trash-retention';

/** "98 KB · 5 min ago", or "98 KB · 30 days left" in the trash. A folder has no size of its own. */
export function describeItem({
  kind,
  sizeBytes,
  updatedAt,
  trashedAt,
}: Pick<FileItem, 'kind' | 'sizeBytes' | 'updatedAt' | 'trashedAt'>): string {
  const age = trashedAt
    ? t('files:trash.daysLeft', { count: getDaysUntilPurge(trashedAt) })
    : formatAge(updatedAt);
  return kind === 'folder' ? age : t('files:sizeAndAge', { size: formatBytes(sizeBytes), age });
}

/** The values of a message that names a single item and counts several. */
export function getNameAndCount(items: readonly { name: string }[]): {
  name: string;
  count: number;
} {
  return { name: shortenName(items[0]?.name ?? ''), count: items.length };
}
