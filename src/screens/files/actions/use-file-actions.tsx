import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { FileAction } from './file-action';
import { MovePicker } from './MovePicker';
import { RenameDialog } from './RenameDialog';
import { type DeleteItems, useDeleteItems } from './use-delete-items';
import { useFeatureActionSources } from './use-feature-action-sources';
import { ActionSheet } from '../../../components/ActionSheet';
import type { FileItem } from '../../../services/files/file-item';
import { useOverlayTarget } from '../../common/use-overlay-target';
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
  const featureSources = useFeatureActionSources();
  const menu = useOverlayTarget<readonly FileItem[]>();
  const movePicker = useOverlayTarget<readonly FileItem[]>();
  const renameDialog = useOverlayTarget<FileItem>();
  const infoSheet = useOverlayTarget<FileItem>();
  const { deleteItems, dialog: deleteDialog } = useDeleteItems((items) => {
    onDeleted?.(items);
    onDone?.();
  });

  function getFeatureActions(items: readonly FileItem[]): FileAction[] {
    return featureSources
      .flatMap((source) => source.getActions(items))
      .map((action) => ({
        ...action,
        onPress() {
          action.onPress();
          onDone?.();
        },
      }));
  }

  function getActions(items: readonly FileItem[]): FileAction[] {
    const singleItem = items.length === 1 ? items[0] : undefined;
    const actions = getFeatureActions(items);
    const canEditParent = items.every((item) => item.canEditParent);
    if (singleItem && singleItem.role !== 'viewer') {
      const onPress = () => renameDialog.open(singleItem);
      actions.push({ icon: 'pencil-outline', label: t('actions.rename'), onPress });
    }
    if (canEditParent) {
      const onPress = () => movePicker.open(items);
      actions.push({ icon: 'folder-open-outline', label: t('actions.move'), onPress });
    }
    if (singleItem) {
      const onPress = () => infoSheet.open(singleItem);
      actions.push({ icon: 'information-circle-outline', label: t('actions.info'), onPress });
    }
    if (canEditParent) {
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
      {renameDialog.target && (
        <RenameDialog
          item={renameDialog.target}
          isVisible={renameDialog.isVisible}
          onClose={renameDialog.close}
        />
      )}
      {movePicker.target && (
        <MovePicker
          items={movePicker.target}
          isVisible={movePicker.isVisible}
          onClose={movePicker.close}
          onMoved={onDone}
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
      {featureSources.map(({ overlay }, index) => (
        <Fragment key={index}>{overlay}</Fragment>
      ))}
    </>
  );

  return {
    getActions,
    showMenu: menu.open,
    showInfo: infoSheet.open,
    moveItems: movePicker.open,
    deleteItems,
    overlays,
  };
}
