import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useTransferDialog } from './use-transfer-dialog';
import { ActionSheet, type SheetAction } from '../../components/ActionSheet';
import type { OverlayControlProps } from '../../components/Overlay';
import { useToast } from '../../components/ToastProvider';
import type { PickedFile } from '../../interfaces/file-picker';
import { addPickedFiles } from '../../services/private-area/add-picked-files';
import { createLockedFolder } from '../../services/private-area/item-operations';
import type { LockedItem } from '../../services/private-area/locked-item';
import { usePrivateMutation } from '../../state/locked-items';
import { useServices } from '../../state/services-context';
import { useErrorToast } from '../common/use-error-toast';
import { NameDialog } from '../files/actions/NameDialog';

interface LockedAddMenuProps extends OverlayControlProps {
  folderId: string | null;
  items: readonly LockedItem[];
}

export function LockedAddMenu({
  folderId,
  items,
  isVisible,
  onClose,
}: LockedAddMenuProps): ReactNode {
  const { t } = useTranslation(['privateArea', 'files', 'transfers']);
  const { filePicker } = useServices().adapters;
  const showToast = useToast();
  const showError = useErrorToast();
  const [isNameDialogVisible, setIsNameDialogVisible] = useState(false);
  const { startTransfer, dialogs } = useTransferDialog(t('transfer.adding'));
  const createFolder = usePrivateMutation((context, name: string) =>
    createLockedFolder(context, folderId, { name }),
  );
  const closeNameDialog = () => setIsNameDialogVisible(false);
  const showPickerError = () => showToast({ message: t('transfers:pickFailed'), tone: 'danger' });

  function addFiles(files: PickedFile[]) {
    if (files.length === 0) return;
    startTransfer({
      run: (context, options) => addPickedFiles(context, files, folderId, options),
      successMessage: t('transfer.added', { count: files.length }),
    });
  }

  const actions: SheetAction[] = [
    {
      icon: 'images-outline',
      label: t('transfers:menu.media'),
      onPress: () => void filePicker.pickMedia().then(addFiles, showPickerError),
    },
    {
      icon: 'document-text-outline',
      label: t('transfers:menu.documents'),
      onPress: () =>
        void filePicker.pickDocuments({ isMultiple: true }).then(addFiles, showPickerError),
    },
    {
      icon: 'add-circle-outline',
      label: t('transfers:menu.newFolder'),
      onPress: () => setIsNameDialogVisible(true),
    },
  ];

  return (
    <>
      <ActionSheet
        isVisible={isVisible}
        onClose={onClose}
        title={t('folder.addTitle')}
        subtitle={t('folder.addNote')}
        actions={actions}
      />
      <NameDialog
        isVisible={isNameDialogVisible}
        title={t('files:newFolder.title')}
        confirmLabel={t('files:newFolder.confirm')}
        listSiblingNames={() => items.map(({ metadata }) => metadata.name)}
        isLoading={createFolder.isPending}
        onSubmit={(name) =>
          createFolder.mutate(name, { onSuccess: closeNameDialog, onError: showError })
        }
        onClose={closeNameDialog}
      />
      {dialogs}
    </>
  );
}
