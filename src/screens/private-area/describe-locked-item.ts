import { t } from 'i18next';

import { formatBytes } from '../../lib/format-bytes';
import { formatAge } from '../../lib/format-date';
import { getDaysUntilPurge } from '../../services/files/trash-retention';
import type { LockedItem } from '../../services/private-area/locked-item';

/** "98 kB · 5 min ago", or "98 kB · 30 days left" in the trash. */
export function describeLockedItem({
  kind,
  metadata,
  createdAt,
  trashedAt,
  isCorrupt,
}: LockedItem): string {
  if (isCorrupt) return t('privateArea:item.damaged');
  const age = trashedAt
    ? t('files:trash.daysLeft', { count: getDaysUntilPurge(trashedAt) })
    : formatAge(createdAt);
  if (kind === 'folder') return age;
  return t('files:sizeAndAge', { size: formatBytes(metadata.sizeBytes), age });
}
