import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/ToastProvider';
import { AbortError } from '../../lib/abort';
import type { LockedItem } from '../../services/private-area/locked-item';
import { getErrorMessage } from '../../state/error-messages';
import { useLockedTrashMutation } from '../../state/locked-items';

interface LockedTrashActions {
  trashItems: (items: readonly LockedItem[]) => void;
  restoreItems: (items: readonly LockedItem[]) => void;
}

/** Reports each result in a toast. That can outlast the screen and a lock, so it names no file. */
export function useLockedTrashActions(): LockedTrashActions {
  const { t } = useTranslation(['privateArea', 'common']);
  const showToast = useToast();
  const trashMutation = useLockedTrashMutation('trash');
  const restoreMutation = useLockedTrashMutation('restore');

  /** Locking the area aborts its requests. */
  function showFailure(error: unknown, lockedMessage: string) {
    const message = error instanceof AbortError ? lockedMessage : getErrorMessage(error);
    showToast({ message, tone: 'danger' });
  }

  function restoreItems(items: readonly LockedItem[]) {
    restoreMutation.mutateAsync(items).then(
      () => showToast({ message: t('trash.restored') }),
      (error: unknown) => showFailure(error, t('item.restoreInterrupted')),
    );
  }

  function trashItems(items: readonly LockedItem[]) {
    const action = { label: t('common:undo'), onPress: () => restoreItems(items) };
    trashMutation.mutateAsync(items).then(
      () => showToast({ message: t('item.trashed', { count: items.length }), action }),
      (error: unknown) => showFailure(error, t('item.trashInterrupted')),
    );
  }

  return { trashItems, restoreItems };
}
