import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Dialog } from '../../components/Dialog';
import { useToast } from '../../components/ToastProvider';
import type { PhotoDeletion } from '../../services/photos/timeline';
import { usePhotoDeletionMutation } from '../../state/photos';
import { useErrorToast } from '../common/use-error-toast';

interface DeletePhotosDialogProps {
  deletion: PhotoDeletion;
  isVisible: boolean;
  onClose: () => void;
  onDeleted: () => void;
}

export function DeletePhotosDialog({
  deletion,
  isVisible,
  onClose,
  onDeleted,
}: DeletePhotosDialogProps): ReactNode {
  const { t } = useTranslation(['photos', 'common']);
  const showToast = useToast();
  const showError = useErrorToast();
  const trash = usePhotoDeletionMutation('trashPhotos', showError);
  const restore = usePhotoDeletionMutation('restorePhotos', showError);
  const { cloudCount: count, cloudOnlyCount, lastCopyCount, tileCount } = deletion.summary;

  function handleTrashed() {
    onClose();
    onDeleted();
    showToast({
      message: t('delete.done', { count }),
      action: { label: t('common:undo'), onPress: () => restore.mutate(deletion) },
    });
  }

  const sentences: string[] = [t('delete.message', { count })];
  if (tileCount > cloudOnlyCount) sentences.push(t('delete.phoneCopies'));

  return (
    <Dialog
      isVisible={isVisible}
      onClose={onClose}
      title={t('delete.title', { count })}
      message={sentences.join(' ')}
      confirm={{
        label: t('delete.confirm'),
        isDestructive: true,
        isLoading: trash.isPending,
        onPress: () => trash.mutate(deletion, { onSuccess: handleTrashed }),
      }}
    >
      {lastCopyCount > 0 && (
        <Banner tone="danger" message={t('delete.lastCopy', { count: lastCopyCount })} />
      )}
    </Dialog>
  );
}
