import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DeletePhotosDialog } from './DeletePhotosDialog';
import { toViewerItem } from './tile-presentation';
import { useToast } from '../../components/ToastProvider';
import { useMainNavigation } from '../../navigation/use-main-navigation';
import type { PhotoDeletion } from '../../services/photos/timeline';
import type { TileFilter } from '../../state/photos';
import { useAccount, useServices } from '../../state/services-context';
import { useUnmountSignal } from '../../state/use-unmount-signal';
import { useOverlayTarget } from '../common/use-overlay-target';
import { useSendFile } from '../downloads/use-send-file';

export type SelectionActions = Record<
  'share' | 'backUp' | 'save' | 'lock' | 'delete',
  (filter: TileFilter) => Promise<void>
>;

interface SelectionCallbacks {
  onSave: (filter: TileFilter) => void;
  onFinished: () => void;
}

/** The caller renders `overlays` at screen level, where they outlast the selection. */
export function useSelectionActions({ onSave, onFinished }: SelectionCallbacks): {
  actions: SelectionActions;
  overlays: ReactNode;
} {
  const { t } = useTranslation('photos');
  const { contentLoader, timeline } = useAccount();
  const { shareSheet } = useServices().adapters;
  const showToast = useToast();
  const navigation = useMainNavigation();
  const getSignal = useUnmountSignal();
  const { sendFile, dialog: downloadDialog } = useSendFile();
  const deleteDialog = useOverlayTarget<PhotoDeletion>();

  const actions: SelectionActions = {
    async share(filter) {
      const tile = await timeline.findOnlySelectedTile(filter);
      // The system share sheet is given one file at a time.
      if (!tile) return showToast({ message: t('shareOne'), tone: 'neutral' });
      if (tile.file) return sendFile(tile.file);
      const fileUri = await contentLoader.exportFile(toViewerItem(tile), { signal: getSignal() });
      await shareSheet.shareFile(fileUri);
    },

    async backUp(filter) {
      const count = await timeline.backUpSelection(filter);
      showToast({ message: t('backupQueued', { count }) });
      onFinished();
    },

    async save(filter) {
      onSave(filter);
      onFinished();
    },

    async lock(filter) {
      const itemIdsToLock = await timeline.findCloudFileIds(filter);
      // Locking only a part would leave photos visible that the user believes to be hidden.
      if (!itemIdsToLock) return showToast({ message: t('lockNeedsBackup'), tone: 'neutral' });
      navigation.navigate('PrivateArea', { itemIdsToLock });
      onFinished();
    },

    async delete(filter) {
      deleteDialog.open(await timeline.prepareDeletion(filter));
    },
  };

  const overlays = (
    <>
      {downloadDialog}
      {deleteDialog.target && (
        <DeletePhotosDialog
          deletion={deleteDialog.target}
          isVisible={deleteDialog.isVisible}
          onClose={deleteDialog.close}
          onDeleted={onFinished}
        />
      )}
    </>
  );
  return { actions, overlays };
}
