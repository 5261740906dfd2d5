import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/ToastProvider';
import type { FileItem } from '../../services/files/file-item';
import { usePickReplacementMutation } from '../../state/uploads';

/** Returns a function that opens the picker and queues the choice as a new version of `file`. */
export function useReplaceContent(): (file: FileItem) => void {
  const { t } = useTranslation('transfers');
  const showToast = useToast();
  const { mutate: pickReplacement } = usePickReplacementMutation();

  return (file) =>
    pickReplacement(file, {
      onSuccess(isQueued) {
        if (isQueued) showToast({ message: t('replacing', { name: file.name }), tone: 'neutral' });
      },
      onError: () => showToast({ message: t('pickFailed'), tone: 'danger' }),
    });
}
