import { t } from 'i18next';

import type { FileItem } from '../../services/files/file-item';
import { hasPendingRequest, type Share } from '../../services/sharing/share';
import type { Tone } from '../../theme/colors';

/** "With 3 people" for the owner of `item`, and "From sam@example.com" for a member. */
export function describeShares(item: FileItem, shares: readonly Share[]): string {
  return item.role === 'owner'
    ? t('sharing:summary.sharedWith', getEmailAndCount(shares.map(({ email }) => email)))
    : t('sharing:summary.sharedBy', { email: shares[0]?.ownerEmail });
}

/** Gives an owner the number of pending requests, and a member their role or pending request. */
export function getAccessBadge(
  { role }: FileItem,
  shares: readonly Share[],
): { label: string; tone: Tone } | null {
  const count = shares.filter(hasPendingRequest).length;
  if (role === 'owner') {
    return count > 0 ? { label: t('sharing:requests.count', { count }), tone: 'accent' } : null;
  }
  if (role === 'viewer' && count > 0) {
    return { label: t('sharing:ownRequest.pending'), tone: 'accent' };
  }
  return { label: t(`sharing:roles.${role}`), tone: 'neutral' };
}

export function describeViewers(emails: readonly string[]): string {
  return t('sharing:presence.viewing', getEmailAndCount(emails));
}

/** With nested shares, one address can occur several times. */
function getEmailAndCount(emails: readonly string[]): { email?: string; count: number } {
  return { email: emails[0], count: new Set(emails).size };
}
