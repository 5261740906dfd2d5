import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NameDialog } from './NameDialog';
import { useEnqueueMutation } from './use-enqueue-mutation';
import { generateUuid } from '../../../lib/uuid';
import { buildFolderItem, type FileItem } from '../../../services/files/file-item';
import { useListKnownChildren } from '../../../state/file-mutations';
import { useServices } from '../../../state/services-context';

interface NewFolderDialogProps {
  parent: { id: string | null; role: FileItem['role'] };
  isVisible: boolean;
  onClose: () => void;
  onCreated?: (folder: FileItem) => void;
}

export function NewFolderDialog({
  parent,
  isVisible,
  onClose,
  onCreated,
}: NewFolderDialogProps): ReactNode {
  const { t } = useTranslation('files');
  const { crypto } = useServices().adapters;
  const enqueueMutation = useEnqueueMutation();
  const listKnownChildren = useListKnownChildren();

  function createFolder(name: string) {
    const id = generateUuid(crypto);
    const folder = buildFolderItem({ id, name, parentId: parent.id, role: parent.role });
    enqueueMutation({ type: 'create_folder', items: [folder] }, () => {
      onClose();
      onCreated?.(folder);
    });
  }

  return (
    <NameDialog
      isVisible={isVisible}
      title={t('newFolder.title')}
      confirmLabel={t('newFolder.confirm')}
      listSiblingNames={() => listKnownChildren(parent.id).map(({ name }) => name)}
      onSubmit={createFolder}
      onClose={onClose}
    />
  );
}
