import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MemberAvatar } from './MemberAvatar';
import type { Schemas } from '../../api/types';
import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import { useAccount } from '../../state/services-context';

interface MemberRowProps {
  email: string;
  role: Schemas['Role'];
  /** The role that the server has yet to confirm. */
  pendingRole?: Schemas['Role'];
  isViewing: boolean;
  /** Follows the role, unless the member is viewing now. */
  status?: string;
  /** The ancestor folder whose share gives the access. */
  inheritedFrom?: string;
  onPress?: () => void;
}

export function MemberRow({
  email,
  role,
  pendingRole,
  isViewing,
  status,
  inheritedFrom,
  onPress,
}: MemberRowProps): ReactNode {
  const { t } = useTranslation('sharing');
  const { user } = useAccount();
  const viewStatus = isViewing ? t('member.viewingNow') : status;
  const summary = {
    role: t(`roles.${pendingRole ?? role}`),
    status: pendingRole ? t('member.saving') : viewStatus,
  };

  return (
    <ListRow
      leading={<MemberAvatar email={email} isViewing={isViewing} />}
      title={email === user.email ? t('you') : email}
      subtitle={summary.status ? t('member.summary', summary) : summary.role}
      subtitleColor={isViewing && !pendingRole ? 'success' : undefined}
      hasChevron={onPress !== undefined}
      isLoading={pendingRole !== undefined}
      onPress={onPress}
    >
      {inheritedFrom ? (
        <Badge icon="folder-outline" label={t('member.inherited', { name: inheritedFrom })} />
      ) : null}
    </ListRow>
  );
}
