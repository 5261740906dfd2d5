import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useEnqueueMutation } from './use-enqueue-mutation';
import { Dialog } from '../../../components/Dialog';
import { useToast } from '../../../components/ToastProvider';
import { type DeletionWarning, getDeletionWarning } from '../../../services/files/deletion-warning';
import type { FileItem } from '../../../services/files/file-item';
import { useAccount } from '../../../state/services-context';
import { useErrorToast } from '../../common/use-error-toast';
import { useOverlayTarget } from '../../common/use-overlay-target';
import { getNameAndCount } from '../describe-item';

/** `hasOtherCopies` skips the last-copy warning, for a caller that keeps an identical cloud file. */
export type DeleteItems = (
  items: readonly FileItem[],
  options?: { hasOtherCopies?: boolean },
) => void;

interface Confirmation {
  items: readonly FileItem[];
  warning: DeletionWarning;
  lastCopyCount: number;
}

export function useDeleteItems(onDeleted: (items: readonly FileItem[]) => void): {
  deleteItems: DeleteItems;
  dialog: ReactNode;
} {
  const { t } = useTranslation(['files', 'common']);
  const { fileBrowser } = useAccount();
  const enqueueMutation = useEnqueueMutation();
  const showToast = useToast();
  const showError = useErrorToast();
  const confirmation = useOverlayTarget<Confirmation>();

  function trashItems(items: readonly FileItem[]) {
    const canRestore = items.every(({ role }) => role === 'owner');
    const undoAction = {
      label: t('common:undo'),
      onPress: () => enqueueMutation({ type: 'restore', items }),
    };
    confirmation.close();
    enqueueMutation({ type: 'trash', items }, () => {
      const message = t('delete.done', { count: items.length });
      showToast({ message, action: canRestore ? undoAction : undefined });
      onDeleted(items);
    });
  }

  async function confirmOrTrash(items: readonly FileItem[], hasOtherCopies = false) {
    const lastCopyCount = hasOtherCopies ? 0 : await fileBrowser.countLastCopies(items);
    const warning = getDeletionWarning(items, lastCopyCount);
    if (warning) confirmation.open({ items, warning, lastCopyCount });
    else trashItems(items);
  }

  const { target } = confirmation;
  return {
    deleteItems: (items, options) =>
      void confirmOrTrash(items, options?.hasOtherCopies).catch(showError),
    dialog: target && (
      <Dialog
        isVisible={confirmation.isVisible}
        onClose={confirmation.close}
        title={t('delete.title', getNameAndCount(target.items))}
        message={t(`delete.warnings.${target.warning}`, {
          count: target.items.length,
          lastCopyCount: target.lastCopyCount,
        })}
        confirm={{
          label: t('delete.confirm'),
          isDestructive: true,
          onPress: () => trashItems(target.items),
        }}
      />
    ),
  };
}
