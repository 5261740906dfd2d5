import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MemberMenu } from './MemberMenu';
import { MemberRow } from './MemberRow';
import { SectionLabel } from '../../components/SectionLabel';
import { formatAge } from '../../lib/format-date';
import type { FileItem } from '../../services/files/file-item';
import { findInheritedShare, type Share } from '../../services/sharing/share';
import { useIsOnline } from '../../state/device';
import { useViewerEmails } from '../../state/presence';
import { useAccount } from '../../state/services-context';
import { usePendingRoleChanges } from '../../state/share-mutations';
import { useOverlayTarget } from '../common/use-overlay-target';

export function MemberList({ item, shares }: { item: FileItem; shares: Share[] }): ReactNode {
  const { t } = useTranslation('sharing');
  const { user } = useAccount();
  const isOnline = useIsOnline();
  const viewerEmails = useViewerEmails(shares.length > 0 ? item.id : undefined);
  const menu = useOverlayTarget<Share>();
  const roleChanges = usePendingRoleChanges();
  const isOwner = item.role === 'owner';
  const ownerEmail = shares[0]?.ownerEmail ?? user.email;

  function describeLastView({ lastViewedAt }: Share) {
    if (!lastViewedAt) return t('member.neverViewed');
    return t('member.lastViewed', { age: formatAge(lastViewedAt) });
  }

  function renderMember(share: Share) {
    return (
      <MemberRow
        key={share.id}
        email={share.email}
        role={share.role}
        pendingRole={roleChanges.find(({ shareId }) => shareId === share.id)?.role}
        isViewing={viewerEmails.includes(share.email)}
        status={isOwner ? describeLastView(share) : undefined}
        inheritedFrom={share.itemId === item.id ? undefined : share.itemName}
        onPress={isOwner && isOnline ? () => menu.open(share) : undefined}
      />
    );
  }

  return (
    <>
      <SectionLabel>{t('sheet.access')}</SectionLabel>
      <MemberRow email={ownerEmail} role="owner" isViewing={viewerEmails.includes(ownerEmail)} />
      {shares.map(renderMember)}
      {menu.target && (
        <MemberMenu
          share={menu.target}
          inheritedShare={
            menu.target.itemId === item.id ? findInheritedShare(shares, menu.target) : undefined
          }
          isVisible={menu.isVisible}
          onClose={menu.close}
        />
      )}
    </>
  );
}
