import { useTranslation } from 'react-i18next';

import { useSendFile } from './use-send-file';
import { useToast } from '../../components/ToastProvider';
import type { FileItem } from '../../services/files/file-item';
import { useIsOnline } from '../../state/device';
import { useAccount } from '../../state/services-context';
import { useErrorToast } from '../common/use-error-toast';
import type { FileAction, FileActionSource } from '../files/actions/file-action';

export function useDownloadActions(): FileActionSource {
  const { t } = useTranslation('downloads');
  const { offlineFiles } = useAccount();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const showError = useErrorToast();
  const { sendFile, dialog } = useSendFile();

  async function pinItems(items: readonly FileItem[]) {
    await offlineFiles.pinItems(items);
    showToast({ message: isOnline ? t('pinned') : t('pinnedOffline'), tone: 'neutral' });
  }

  async function unpinItems(items: readonly FileItem[]) {
    await offlineFiles.unpinItems(items.map(({ id }) => id));
    showToast({ message: t('unpinned'), tone: 'neutral' });
  }

  function getOfflineAction(items: readonly FileItem[]): FileAction {
    const pinIds = new Set(offlineFiles.store.getState().pins.map(({ item }) => item.id));
    const isPinned = items.every(({ id }) => pinIds.has(id));
    return {
      icon: isPinned ? 'remove-circle-outline' : 'arrow-down-circle-outline',
      label: isPinned ? t('actions.unpin') : t('actions.pin'),
      onPress: () => void (isPinned ? unpinItems(items) : pinItems(items)).catch(showError),
    };
  }

  function getSendActions([item, ...otherItems]: readonly FileItem[]): FileAction[] {
    if (item?.kind !== 'file' || otherItems.length > 0) return [];
    return [{ icon: 'share-outline', label: t('actions.send'), onPress: () => sendFile(item) }];
  }

  return {
    getActions: (items) => [...getSendActions(items), getOfflineAction(items)],
    overlay: dialog,
  };
}
