import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useEnqueueMutation } from './use-enqueue-mutation';
import { useToast } from '../../../components/ToastProvider';
import type { FileItem } from '../../../services/files/file-item';
import { validateItemName } from '../../../services/files/item-names';
import { useFolderDetailsQuery } from '../../../state/files';
import { getNameAndCount } from '../describe-item';
import { FolderPicker, type PickedFolder } from '../FolderPicker';

interface MovePickerProps {
  items: readonly FileItem[];
  isVisible: boolean;
  onClose: () => void;
  onMoved?: () => void;
}

export function MovePicker({ items, isVisible, onClose, onMoved }: MovePickerProps): ReactNode {
  const { t } = useTranslation('files');
  const enqueueMutation = useEnqueueMutation();
  const showToast = useToast();
  const shareRoot = useShareRoot(items.find(({ role }) => role !== 'owner')?.parentId ?? null);
  const { name, count } = getNameAndCount(items);

  function validateDestination(folder: PickedFolder, children: readonly FileItem[]) {
    if (items.every(({ parentId }) => parentId === folder.id)) {
      return t('move.alreadyHere', { count });
    }
    // Of several items, those without a conflict move and the others are reported.
    if (count > 1) return undefined;
    const siblingNames = children.map((child) => child.name);
    return validateItemName(name, siblingNames) ? t('name.errors.conflict') : undefined;
  }

  function moveItems(folder: PickedFolder) {
    enqueueMutation({ type: 'move', items, parentId: folder.id }, () => {
      onClose();
      onMoved?.();
      showToast({ message: t('move.done', { folder: folder.name }) });
    });
  }

  return (
    <FolderPicker
      isVisible={isVisible}
      title={t('move.title', { name, count })}
      confirmLabel={t('move.confirm')}
      root={shareRoot}
      excludedIds={items.map(({ id }) => id)}
      validate={isVisible ? validateDestination : undefined}
      onPick={moveItems}
      onClose={onClose}
    />
  );
}

/** An editor can move items only within the shared folder. Undefined when `folderId` is null. */
function useShareRoot(folderId: string | null): PickedFolder | undefined {
  const { t } = useTranslation('files');
  const { data: folder } = useFolderDetailsQuery(folderId);
  const { data: root } = useFolderDetailsQuery(folder?.ancestors[0]?.id ?? folderId);
  if (folderId === null) return undefined;
  return root ?? folder ?? { id: folderId, name: t('sharedTitle'), role: 'editor' };
}
