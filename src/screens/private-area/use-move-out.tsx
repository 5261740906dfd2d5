import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useTransferDialog } from './use-transfer-dialog';
import { type LockedItem, selectPhotoResources } from '../../services/private-area/locked-item';
import { moveItemsOut } from '../../services/private-area/move-out';
import { useOverlayTarget } from '../common/use-overlay-target';
import { FolderPicker, type PickedFolder } from '../files/FolderPicker';

export function useMoveOut(siblings: readonly LockedItem[]): {
  pickDestination: (item: LockedItem) => void;
  overlays: ReactNode;
} {
  const { t } = useTranslation(['privateArea', 'files']);
  const picker = useOverlayTarget<LockedItem>();
  const { startTransfer, dialogs } = useTransferDialog(t('transfer.movingOut'));

  function moveItem(item: LockedItem, folder: PickedFolder) {
    picker.close();
    startTransfer({
      run: (context, options) =>
        moveItemsOut(context, selectPhotoResources(item, siblings), folder.id, options),
      successMessage: t('files:move.done', { folder: folder.name }),
    });
  }

  const { target } = picker;
  const overlays = (
    <>
      {target && (
        <FolderPicker
          isVisible={picker.isVisible}
          title={t('item.moveOutTitle', { name: target.metadata.name })}
          confirmLabel={t('files:move.confirm')}
          onPick={(folder) => moveItem(target, folder)}
          onClose={picker.close}
        />
      )}
      {dialogs}
    </>
  );
  return { pickDestination: picker.open, overlays };
}
