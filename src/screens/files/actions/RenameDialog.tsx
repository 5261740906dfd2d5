import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NameDialog } from './NameDialog';
import { useEnqueueMutation } from './use-enqueue-mutation';
import type { FileItem } from '../../../services/files/file-item';
import { useListKnownChildren } from '../../../state/file-mutations';

interface RenameDialogProps {
  item: FileItem;
  isVisible: boolean;
  onClose: () => void;
}

export function RenameDialog({ item, isVisible, onClose }: RenameDialogProps): ReactNode {
  const { t } = useTranslation(['files', 'common']);
  const enqueueMutation = useEnqueueMutation();
  const listKnownChildren = useListKnownChildren();

  function listSiblingNames() {
    // The recipient of a shared item cannot see its siblings.
    const children = item.canEditParent ? listKnownChildren(item.parentId) : [];
    return children.filter(({ id }) => id !== item.id).map(({ name }) => name);
  }

  function renameItem(name: string) {
    if (name === item.name) onClose();
    else enqueueMutation({ type: 'rename', items: [item], name }, onClose);
  }

  return (
    <NameDialog
      isVisible={isVisible}
      title={t('actions.rename')}
      confirmLabel={t('common:save')}
      initialValue={item.name}
      isFile={item.kind === 'file'}
      listSiblingNames={listSiblingNames}
      onSubmit={renameItem}
      onClose={onClose}
    />
  );
}
