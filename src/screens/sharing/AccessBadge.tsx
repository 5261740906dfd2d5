import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import type { FileItem } from '../../services/files/file-item';
import { hasPendingRequest, type Share } from '../../services/sharing/share';

/** Shows an owner the number of pending requests, and a member their role or pending request. */
export function AccessBadge({ item, shares }: { item: FileItem; shares: Share[] }): ReactNode {
  const { t } = useTranslation('sharing');
  const pendingCount = shares.filter(hasPendingRequest).length;
  const isOwner = item.role === 'owner';
  if (pendingCount === 0) return isOwner ? null : <Badge label={t(`roles.${item.role}`)} />;

  const label = isOwner ? t('requests.count', { count: pendingCount }) : t('ownRequest.pending');
  return <Badge tone="accent" label={label} />;
}
