import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useTransferDialog } from './use-transfer-dialog';
import { type LockedItem, selectPhotoResources } from '../../services/private-area/locked-item';
import { moveItemsOut } from '../../services/private-area/move-out';
import { useOverlayTarget } from '../common/use-overlay-target';
import { getNameAndCount } from '../files/describe-item';
import { FolderPicker, type PickedFolder } from '../files/FolderPicker';

export function useMoveOut(
  siblings: readonly LockedItem[],
  onStart?: () => void,
): {
  pickDestination: (items: readonly LockedItem[]) => void;
  overlays: ReactNode;
} {
  const { t } = useTranslation(['privateArea', 'files']);
  const picker = useOverlayTarget<readonly LockedItem[]>();
  const { startTransfer, dialogs } = useTransferDialog(t('transfer.movingOut'));

  function moveItems(items: readonly LockedItem[], folder: PickedFolder) {
    picker.close();
    onStart?.();
    startTransfer({
      run: (context, options) =>
        moveItemsOut(context, selectPhotoResources(items, siblings), folder.id, options),
      successMessage: t('files:move.done', { folder: folder.name }),
    });
  }

  const { target } = picker;
  const overlays = (
    <>
      {target && (
        <FolderPicker
          isVisible={picker.isVisible}
          title={t('item.moveOutTitle', getNameAndCount(target.map(({ metadata }) => metadata)))}
          confirmLabel={t('files:move.confirm')}
          onPick={(folder) => moveItems(target, folder)}
          onClose={picker.close}
        />
      )}
      {dialogs}
    </>
  );
  return { pickDestination: picker.open, overlays };
}
