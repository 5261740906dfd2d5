import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LockedItemSheet } from './LockedItemSheet';
import { useMoveOut } from './use-move-out';
import { useToast } from '../../components/ToastProvider';
import {
  renameLockedItem,
  restoreLockedItem,
  trashLockedItem,
} from '../../services/private-area/item-operations';
import type { LockedItem } from '../../services/private-area/locked-item';
import { usePrivateMutation } from '../../state/locked-items';
import { useErrorToast } from '../common/use-error-toast';
import { useOverlayTarget } from '../common/use-overlay-target';
import type { FileAction } from '../files/actions/file-action';
import { NameDialog } from '../files/actions/NameDialog';

interface LockedItemActions {
  showMenu: (item: LockedItem) => void;
  getMoveOutAction: (item: LockedItem) => FileAction;
  /** Render once in the screen. */
  overlays: ReactNode;
}

export function useLockedItemActions(siblings: readonly LockedItem[]): LockedItemActions {
  const { t } = useTranslation(['privateArea', 'files', 'common']);
  const showToast = useToast();
  const onError = useErrorToast();
  const menu = useOverlayTarget<LockedItem>();
  const renameDialog = useOverlayTarget<LockedItem>();
  const moveOut = useMoveOut(siblings);
  const trashItem = usePrivateMutation(trashLockedItem);
  const restoreItem = usePrivateMutation(restoreLockedItem);
  const renameItem = usePrivateMutation(
    (context, { item, name }: { item: LockedItem; name: string }) =>
      renameLockedItem(context, item, name),
  );

  function deleteItem(item: LockedItem) {
    const action = {
      label: t('common:undo'),
      onPress: () => void restoreItem.mutateAsync(item).catch(onError),
    };
    trashItem.mutate(item, {
      onSuccess: () => showToast({ message: t('item.trashed'), action }),
      onError,
    });
  }

  function getMoveOutAction(item: LockedItem): FileAction {
    return {
      icon: 'lock-open-outline',
      label: t('item.moveOut'),
      onPress: () => moveOut.pickDestination(item),
    };
  }

  function getActions(item: LockedItem): FileAction[] {
    return [
      getMoveOutAction(item),
      // Renaming would overwrite metadata that this version cannot read.
      {
        icon: 'create-outline',
        label: t('files:actions.rename'),
        disabled: item.isCorrupt,
        onPress: () => renameDialog.open(item),
      },
      {
        icon: 'trash-outline',
        label: t('files:actions.delete'),
        isDestructive: true,
        onPress: () => deleteItem(item),
      },
    ];
  }

  const renamedItem = renameDialog.target;
  const overlays = (
    <>
      <LockedItemSheet menu={menu} getActions={getActions} />
      {renamedItem && (
        <NameDialog
          isVisible={renameDialog.isVisible}
          title={t('files:actions.rename')}
          confirmLabel={t('common:save')}
          initialValue={renamedItem.metadata.name}
          listSiblingNames={() =>
            siblings.filter(({ id }) => id !== renamedItem.id).map(({ metadata }) => metadata.name)
          }
          onSubmit={(name) =>
            renameItem.mutate(
              { item: renamedItem, name },
              { onSuccess: renameDialog.close, onError },
            )
          }
          onClose={renameDialog.close}
        />
      )}
      {moveOut.overlays}
    </>
  );
  return { showMenu: menu.open, getMoveOutAction, overlays };
}
