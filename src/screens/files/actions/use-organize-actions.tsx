import { useTranslation } from 'react-i18next';

import type { FileAction, FileActionSource } from './file-action';
import { MovePicker } from './MovePicker';
import { RenameDialog } from './RenameDialog';
import type { FileItem } from '../../../services/files/file-item';
import { useOverlayTarget } from '../../common/use-overlay-target';

interface OrganizeActions extends FileActionSource {
  moveItems: (items: readonly FileItem[]) => void;
}

/** Rename and Move. */
export function useOrganizeActions(onMoved?: () => void): OrganizeActions {
  const { t } = useTranslation('files');
  const renameDialog = useOverlayTarget<FileItem>();
  const movePicker = useOverlayTarget<readonly FileItem[]>();

  function getActions(items: readonly FileItem[]): FileAction[] {
    const singleItem = items.length === 1 ? items[0] : undefined;
    const actions: FileAction[] = [];
    if (singleItem && singleItem.role !== 'viewer') {
      const onPress = () => renameDialog.open(singleItem);
      actions.push({ icon: 'pencil-outline', label: t('actions.rename'), onPress });
    }
    if (items.every((item) => item.canEditParent)) {
      const onPress = () => movePicker.open(items);
      actions.push({ icon: 'folder-open-outline', label: t('actions.move'), onPress });
    }
    return actions;
  }

  const overlay = (
    <>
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
          onMoved={onMoved}
        />
      )}
    </>
  );
  return { getActions, overlay, moveItems: movePicker.open };
}
