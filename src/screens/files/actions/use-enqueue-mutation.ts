import { useTranslation } from 'react-i18next';

import { useToast } from '../../../components/ToastProvider';
import type { FileMutation } from '../../../services/offline/file-mutation';
import { MutationQueueFullError } from '../../../services/offline/mutation-queue';
import { getErrorMessage } from '../../../state/error-messages';
import { useAccount } from '../../../state/services-context';

/** Returns a function that queues a mutation. It calls `onQueued`, or shows why it could not. */
export function useEnqueueMutation(): (mutation: FileMutation, onQueued?: () => void) => void {
  const { t } = useTranslation('files');
  const { mutationQueue } = useAccount();
  const showToast = useToast();

  function showError(error: unknown) {
    const isFull = error instanceof MutationQueueFullError;
    showToast({ message: isFull ? t('queueFull') : getErrorMessage(error), tone: 'danger' });
  }

  return (mutation, onQueued) => void mutationQueue.enqueue(mutation).then(onQueued, showError);
}
