import { useTranslation } from 'react-i18next';

import { LeaveDialog } from './LeaveDialog';
import { ShareSheet } from './ShareSheet';
import { useRequestEdit } from './use-request-edit';
import type { FileItem } from '../../services/files/file-item';
import { useIsOnline } from '../../state/device';
import { useOverlayTarget } from '../common/use-overlay-target';
import type { FileAction, FileActionSource } from '../files/actions/file-action';

export function useShareActions(): FileActionSource {
  const { t } = useTranslation('sharing');
  const isOnline = useIsOnline();
  const { requestEdit } = useRequestEdit();
  const shareSheet = useOverlayTarget<FileItem>();
  const leaveDialog = useOverlayTarget<FileItem>();
  const availability = isOnline ? {} : { disabled: true, description: t('offline.action') };

  function getActions([item, ...otherItems]: readonly FileItem[]): FileAction[] {
    if (!item || otherItems.length > 0) return [];
    const openSheet = () => shareSheet.open(item);
    if (item.role === 'owner') {
      const label = t('actions.share');
      return [{ icon: 'person-add-outline', label, isSwipeAction: true, onPress: openSheet }];
    }

    const actions: FileAction[] = [
      { icon: 'people-outline', label: t('actions.showDetails'), onPress: openSheet },
    ];
    if (item.role === 'viewer') {
      actions.push({
        ...availability,
        icon: 'key-outline',
        label: t('actions.requestEdit'),
        onPress: () => requestEdit(item.id),
      });
    }
    if (item.isShared) {
      actions.push({
        ...availability,
        icon: 'exit-outline',
        label: t('actions.leave'),
        isDestructive: true,
        onPress: () => leaveDialog.open(item),
      });
    }
    return actions;
  }

  const overlay = (
    <>
      {shareSheet.target && (
        <ShareSheet
          key={shareSheet.target.id}
          item={shareSheet.target}
          isVisible={shareSheet.isVisible}
          onClose={shareSheet.close}
        />
      )}
      {leaveDialog.target && (
        <LeaveDialog
          item={leaveDialog.target}
          isVisible={leaveDialog.isVisible}
          onClose={leaveDialog.close}
        />
      )}
    </>
  );
  return { getActions, overlay };
}
