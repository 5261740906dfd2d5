import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '../../components/Dialog';
import { useToast } from '../../components/ToastProvider';
import { useMainNavigation } from '../../navigation/use-main-navigation';
import type { FileItem } from '../../services/files/file-item';
import { useLeaveShareMutation } from '../../state/share-mutations';
import { useErrorToast } from '../common/use-error-toast';
import { shortenName } from '../files/shorten-name';

interface LeaveDialogProps {
  item: FileItem;
  isVisible: boolean;
  onClose: () => void;
}

export function LeaveDialog({
  item: { id, name, parentId },
  isVisible,
  onClose,
}: LeaveDialogProps): ReactNode {
  const { t } = useTranslation('sharing');
  const navigation = useMainNavigation();
  const showToast = useToast();
  const showError = useErrorToast();
  const leaveShare = useLeaveShareMutation();
  // The server gives a member `parentId` only if they can see the parent.
  const isInsideAnotherShare = parentId !== null;

  async function leaveItem() {
    await leaveShare.mutateAsync(id);
    onClose();
    showToast({ message: t('leave.done', { name: shortenName(name) }) });
    // The screen behind the dialog may be the item that was left.
    navigation.popTo('Tabs', { screen: 'Shared', params: { screen: 'SharedItems', pop: true } });
  }

  return (
    <Dialog
      title={t('leave.title', { name: shortenName(name) })}
      message={t(isInsideAnotherShare ? 'leave.nestedMessage' : 'leave.message')}
      confirm={{
        label: t('actions.leave'),
        isDestructive: true,
        isLoading: leaveShare.isPending,
        onPress: () => void leaveItem().catch(showError),
      }}
      isVisible={isVisible}
      onClose={onClose}
    />
  );
}
