import { t } from 'i18next';

import type { FileItem } from '../../services/files/file-item';
import type { Share } from '../../services/sharing/share';

/** "With 3 people" for the owner of `item`, and "From sam@example.com" for a member. */
export function describeShares(item: FileItem, shares: readonly Share[]): string {
  return item.role === 'owner'
    ? t('sharing:summary.sharedWith', getEmailAndCount(shares.map(({ email }) => email)))
    : t('sharing:summary.sharedBy', { email: shares[0]?.ownerEmail });
}

export function describeViewers(emails: readonly string[]): string {
  return t('sharing:presence.viewing', getEmailAndCount(emails));
}

/** With nested shares, one address can occur several times. */
function getEmailAndCount(emails: readonly string[]): { email?: string; count: number } {
  return { email: emails[0], count: new Set(emails).size };
}
