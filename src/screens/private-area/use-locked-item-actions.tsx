import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LockedItemSheet } from './LockedItemSheet';
import { LockedRenameDialog } from './LockedRenameDialog';
import { useLockedTrashActions } from './use-locked-trash-actions';
import { useMoveOut } from './use-move-out';
import type { LockedItem } from '../../services/private-area/locked-item';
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
  const { t } = useTranslation(['privateArea', 'files']);
  const menu = useOverlayTarget<LockedItem>();
  const renameDialog = useOverlayTarget<LockedItem>();
  const moveOut = useMoveOut(siblings, onActionStart);
  const { trashItems } = useLockedTrashActions();

  function deleteItems(items: readonly LockedItem[]) {
    onActionStart?.();
    trashItems(items);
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
