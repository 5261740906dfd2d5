import type { TFunction } from 'i18next';

import type { IconName } from '../../components/Icon';
import { formatDate } from '../../lib/format-date';
import { formatDuration } from '../../lib/format-duration';
import type { CleanupCategory, CleanupItem } from '../../state/cleanup';

export const CATEGORY_ICONS: Record<CleanupCategory, IconName> = {
  duplicates: 'copy-outline',
  similar: 'albums-outline',
  large_videos: 'film-outline',
  old_downloads: 'download-outline',
  backed_up: 'cloud-done-outline',
};

/** Returns text such as "Oct 18, 2026 · 0:32". */
export function describeCleanupItem(item: CleanupItem, t: TFunction<'cleanup'>): string {
  const date = formatDate(item.createdAt);
  if (item.isOnlyInICloud) return t('summaryLine', { first: date, second: t('onlyInICloud') });
  if (item.durationMs === null) return date;
  return t('summaryLine', { first: date, second: formatDuration(item.durationMs) });
}

/** The other categories are shown as a grid. */
export function isListCategory(category: CleanupCategory): boolean {
  return category === 'large_videos' || category === 'old_downloads';
}
