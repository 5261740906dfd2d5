import { t } from 'i18next';

import type { Schemas } from '../../api/types';
import { formatBytes } from '../../lib/format-bytes';
import { formatDateTime } from '../../lib/format-date';
import { formatDuration } from '../../lib/format-duration';
import { getLocalCaptureTime } from '../../services/files/capture-time';
import type { FileItem } from '../../services/files/file-item';

/** Returns the rows of the info sheet, without those that do not apply or have not loaded. */
export function listInfoFields(
  item: FileItem,
  details: Schemas['FileItemDetails'] | undefined,
  summary: Schemas['FolderSummary'] | undefined,
): { label: string; value: string }[] {
  const { width, height, durationMs, role } = item;
  const sizeBytes = item.kind === 'folder' ? summary?.sizeBytes : item.sizeBytes;
  const captureTime = getLocalCaptureTime(item);
  const values = [
    ['type', t(`files:info.categories.${item.category}`)],
    ['size', sizeBytes !== undefined && formatBytes(sizeBytes)],
    ['contents', summary && describeContents(summary)],
    ['dimensions', width && height && t('files:info.dimensionsValue', { width, height })],
    ['duration', durationMs && formatDuration(durationMs)],
    ['captured', captureTime && formatDateTime(captureTime)],
    ['created', formatDateTime(item.createdAt)],
    ['updated', item.version > 1 && formatDateTime(item.updatedAt)],
    ['location', details && describeLocation(details)],
    ['owner', role !== 'owner' && details?.ownerEmail],
    ['access', role !== 'owner' && t(`files:info.roles.${role}`)],
  ] as const;
  return values.flatMap(([key, value]) => (value ? { label: t(`files:info.${key}`), value } : []));
}

function describeContents({ fileCount, folderCount }: Schemas['FolderSummary']): string {
  const files = t('files:info.fileCount', { count: fileCount });
  const folders = t('files:info.folderCount', { count: folderCount });
  return folderCount > 0 ? t('files:info.contentCounts', { files, folders }) : files;
}

function describeLocation({ role, ancestors }: Schemas['FileItemDetails']): string {
  const rootName = role === 'owner' ? t('files:title') : t('files:sharedTitle');
  return [rootName, ...ancestors.map(({ name }) => name)].join(' › ');
}
