import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '../../components/ActionSheet';
import type { IconName } from '../../components/Icon';
import { useToast } from '../../components/ToastProvider';
import { type PickerKind, usePickUploadsMutation } from '../../state/uploads';

const PICKERS: { kind: PickerKind; icon: IconName }[] = [
  { kind: 'media', icon: 'images-outline' },
  { kind: 'documents', icon: 'document-text-outline' },
  { kind: 'audio', icon: 'musical-notes-outline' },
  { kind: 'folder', icon: 'folder-open-outline' },
];

interface AddMenuProps {
  /** Null for the root. */
  folderId: string | null;
  isVisible: boolean;
  onClose: () => void;
  onNewFolder: () => void;
}

export function AddMenu({ folderId, isVisible, onClose, onNewFolder }: AddMenuProps): ReactNode {
  const { t } = useTranslation('transfers');
  const showToast = useToast();
  const { mutate: pickUploads } = usePickUploadsMutation(folderId);
  const onError = () => showToast({ message: t('pickFailed'), tone: 'danger' });

  const actions: SheetAction[] = [
    ...PICKERS.map(({ kind, icon }) => ({
      icon,
      label: t(`menu.${kind}`),
      onPress: () => pickUploads(kind, { onError }),
    })),
    { icon: 'add-circle-outline', label: t('menu.newFolder'), onPress: onNewFolder },
  ];
  return (
    <ActionSheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('menu.title')}
      actions={actions}
    />
  );
}
