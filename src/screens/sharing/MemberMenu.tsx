import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MemberAvatar } from './MemberAvatar';
import { ActionSheet, type SheetAction } from '../../components/ActionSheet';
import { Dialog } from '../../components/Dialog';
import { useToast } from '../../components/ToastProvider';
import { MEMBER_ROLES, type MemberRole, type Share } from '../../services/sharing/share';
import { useChangeRoleMutation, useRemoveShareMutation } from '../../state/share-mutations';
import { useErrorToast } from '../common/use-error-toast';

const ROLE_ICONS = { viewer: 'eye-outline', editor: 'create-outline' } as const;

interface MemberMenuProps {
  share: Share;
  /** The member's share of an ancestor folder, which still applies after `share` has changed. */
  inheritedShare?: Share;
  isVisible: boolean;
  onClose: () => void;
}

/** Lets the owner change a member's role or remove the member. */
export function MemberMenu({
  share,
  inheritedShare,
  isVisible,
  onClose,
}: MemberMenuProps): ReactNode {
  const { email, itemName } = share;
  const { t } = useTranslation('sharing');
  const showToast = useToast();
  const showError = useErrorToast();
  const changeRole = useChangeRoleMutation();
  const removeShare = useRemoveShareMutation();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const inheritedAccessNotice =
    inheritedShare &&
    t(`member.keepsAccess.${inheritedShare.role}`, { email, name: inheritedShare.itemName });

  async function selectRole(role: MemberRole) {
    if (role === share.role) return;
    await changeRole.mutateAsync({ shareId: share.id, role });
    const isOverridden = role === 'viewer' && inheritedShare?.role === 'editor';
    showToast(
      isOverridden && inheritedAccessNotice
        ? { message: inheritedAccessNotice, tone: 'neutral' }
        : { message: t(`member.roleChanged.${role}`, { email }) },
    );
  }

  async function removeMember() {
    await removeShare.mutateAsync(share.id);
    setIsConfirmingRemoval(false);
    showToast({ message: t('member.removed', { email }) });
  }

  const actions: SheetAction[] = [
    ...MEMBER_ROLES.map((role) => ({
      icon: ROLE_ICONS[role],
      label: t(`roles.${role}`),
      isSelected: role === share.role,
      onPress: () => void selectRole(role).catch(showError),
    })),
    {
      icon: 'person-remove-outline',
      label: t('member.remove'),
      isDestructive: true,
      onPress: () => setIsConfirmingRemoval(true),
    },
  ];

  return (
    <>
      <ActionSheet
        title={email}
        subtitle={itemName}
        leading={<MemberAvatar email={email} />}
        actions={actions}
        isVisible={isVisible}
        onClose={onClose}
      />
      <Dialog
        title={t('member.removeTitle')}
        message={inheritedAccessNotice ?? t('member.removeMessage', { email, name: itemName })}
        confirm={{
          label: t('member.removeConfirm'),
          isDestructive: true,
          isLoading: removeShare.isPending,
          onPress: () => void removeMember().catch(showError),
        }}
        isVisible={isConfirmingRemoval}
        onClose={() => setIsConfirmingRemoval(false)}
      />
    </>
  );
}
