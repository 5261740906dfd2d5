import { t } from 'i18next';

import type { LockedItem } from '../../services/private-area/locked-item';
import { describeItem } from '../files/describe-item';

export function describeLockedItem(item: LockedItem): string {
  if (item.isCorrupt) return t('privateArea:item.damaged');
  return describeItem({ ...item, sizeBytes: item.metadata.sizeBytes, updatedAt: item.createdAt });
}
