import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { FileAction, FileActionSource } from './file-action';
import { type DeleteItems, useDeleteItems } from './use-delete-items';
import { useOrganizeActions } from './use-organize-actions';
import { ActionSheet } from '../../../components/ActionSheet';
import type { FileItem } from '../../../services/files/file-item';
import { useOverlayTarget } from '../../common/use-overlay-target';
import { useConvertActions } from '../../convert/use-convert-actions';
import { useDownloadActions } from '../../downloads/use-download-actions';
import { useLockActions } from '../../private-area/use-lock-actions';
import { useSaveActions } from '../../save-to-phone/use-save-actions';
import { useShareActions } from '../../sharing/use-share-actions';
import { useVersionActions } from '../../versions/use-version-actions';
import { FileInfoSheet } from '../FileInfoSheet';
import { getSheetHeader } from '../sheet-header';

interface FileActionOptions {
  onDeleted?: (items: readonly FileItem[]) => void;
  /** Called when the items of an action are no longer needed, so that a selection can end. */
  onDone?: () => void;
}

export interface FileActions {
  /** Returns the actions that the roles of `items` allow. */
  getActions: (items: readonly FileItem[]) => FileAction[];
  showMenu: (items: readonly FileItem[]) => void;
  showInfo: (item: FileItem) => void;
  moveItems: (items: readonly FileItem[]) => void;
  deleteItems: DeleteItems;
  /** Render it once in the screen. */
  overlays: ReactNode;
}

/** Everything that a user can do with cloud items: the menu, and the dialogs behind it. */
export function useFileActions({ onDeleted, onDone }: FileActionOptions = {}): FileActions {
  const { t } = useTranslation('files');
  const organizeActions = useOrganizeActions(onDone);
  // In the order of the menu.
  const sources = [
    useShareActions(),
    useSaveActions(),
    useDownloadActions(),
    organizeActions,
    useLockActions(),
    useConvertActions(),
    useVersionActions(),
  ];
  const menu = useOverlayTarget<readonly FileItem[]>();
  const infoSheet = useOverlayTarget<FileItem>();
  const { deleteItems, dialog: deleteDialog } = useDeleteItems((items) => {
    onDeleted?.(items);
    onDone?.();
  });

  function getSourceActions(source: FileActionSource, items: readonly FileItem[]): FileAction[] {
    const actions = source.getActions(items);
    // A canceled move keeps the selection.
    if (source === organizeActions) return actions;
    return actions.map((action) => ({
      ...action,
      onPress() {
        action.onPress();
        onDone?.();
      },
    }));
  }

  function getActions(items: readonly FileItem[]): FileAction[] {
    const singleItem = items.length === 1 ? items[0] : undefined;
    const actions = sources.flatMap((source) => getSourceActions(source, items));
    if (singleItem) {
      const onPress = () => infoSheet.open(singleItem);
      actions.push({ icon: 'information-circle-outline', label: t('actions.info'), onPress });
    }
    if (items.every((item) => item.canEditParent)) {
      const onPress = () => deleteItems(items);
      actions.push({
        icon: 'trash-outline',
        label: t('actions.delete'),
        isDestructive: true,
        isSwipeAction: true,
        onPress,
      });
    }
    return actions;
  }

  const overlays = (
    <>
      {menu.target && (
        <ActionSheet
          {...getSheetHeader(menu.target)}
          actions={getActions(menu.target)}
          isVisible={menu.isVisible}
          onClose={menu.close}
        />
      )}
      {infoSheet.target && (
        <FileInfoSheet
          item={infoSheet.target}
          isVisible={infoSheet.isVisible}
          onClose={infoSheet.close}
        />
      )}
      {deleteDialog}
      {sources.map(({ overlay }, index) => (
        <Fragment key={index}>{overlay}</Fragment>
      ))}
    </>
  );

  return {
    getActions,
    showMenu: menu.open,
    showInfo: infoSheet.open,
    moveItems: organizeActions.moveItems,
    deleteItems,
    overlays,
  };
}
