import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LockedItemSheet } from './LockedItemSheet';
import { LockedRenameDialog } from './LockedRenameDialog';
import { useMoveOut } from './use-move-out';
import { useToast } from '../../components/ToastProvider';
import { AbortError } from '../../lib/abort';
import { restoreLockedItems, trashLockedItems } from '../../services/private-area/item-operations';
import type { LockedItem } from '../../services/private-area/locked-item';
import { usePrivateMutation } from '../../state/locked-items';
import { useErrorToast } from '../common/use-error-toast';
import { useOverlayTarget } from '../common/use-overlay-target';
import type { FileAction } from '../files/actions/file-action';

interface LockedItemActions {
  showMenu: (item: LockedItem) => void;
  getMoveOutAction: (items: readonly LockedItem[]) => FileAction;
  getDeleteAction: (items: readonly LockedItem[]) => FileAction;
  /** Render once in the screen. */
  overlays: ReactNode;
}

export function useLockedItemActions(
  siblings: readonly LockedItem[],
  onActionStart?: () => void,
): LockedItemActions {
  const { t } = useTranslation(['privateArea', 'files', 'common']);
  const showToast = useToast();
  const showError = useErrorToast();
  const menu = useOverlayTarget<LockedItem>();
  const renameDialog = useOverlayTarget<LockedItem>();
  const moveOut = useMoveOut(siblings, onActionStart);
  const trashItems = usePrivateMutation(trashLockedItems);
  const restoreItems = usePrivateMutation(restoreLockedItems);

  /** The toast can outlast the keys. */
  function showUndoError(error: unknown) {
    if (error instanceof AbortError) showToast({ message: t('item.undoLocked'), tone: 'danger' });
    else showError(error);
  }

  function deleteItems(items: readonly LockedItem[]) {
    const action = {
      label: t('common:undo'),
      onPress: () => void restoreItems.mutateAsync(items).catch(showUndoError),
    };
    onActionStart?.();
    trashItems.mutate(items, {
      onSuccess: () => showToast({ message: t('item.trashed', { count: items.length }), action }),
      onError: showError,
    });
  }

  function getMoveOutAction(items: readonly LockedItem[]): FileAction {
    return {
      icon: 'lock-open-outline',
      label: t('item.moveOut'),
      disabled: items.length === 0,
      onPress: () => moveOut.pickDestination(items),
    };
  }

  function getDeleteAction(items: readonly LockedItem[]): FileAction {
    return {
      icon: 'trash-outline',
      label: t('files:actions.delete'),
      isDestructive: true,
      disabled: items.length === 0,
      onPress: () => deleteItems(items),
    };
  }

  function getActions(item: LockedItem): FileAction[] {
    return [
      getMoveOutAction([item]),
      // Renaming would overwrite metadata that this version cannot read.
      {
        icon: 'pencil-outline',
        label: t('files:actions.rename'),
        disabled: item.isCorrupt,
        onPress: () => renameDialog.open(item),
      },
      getDeleteAction([item]),
    ];
  }

  const overlays = (
    <>
      <LockedItemSheet menu={menu} getActions={getActions} />
      {renameDialog.target && (
        <LockedRenameDialog
          item={renameDialog.target}
          siblings={siblings}
          isVisible={renameDialog.isVisible}
          onClose={renameDialog.close}
        />
      )}
      {moveOut.overlays}
    </>
  );
  return { showMenu: menu.open, getMoveOutAction, getDeleteAction, overlays };
}
