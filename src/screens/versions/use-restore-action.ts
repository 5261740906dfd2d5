import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/ToastProvider';
import type { FileVersion } from '../../services/versions/version-item';
import { useRestoreVersionMutation } from '../../state/versions';
import { useErrorToast } from '../common/use-error-toast';
import type { ViewerAction } from '../viewer/viewer-props';

export function useRestoreAction(
  { id, version }: FileVersion,
  onRestored?: () => void,
): ViewerAction {
  const { t } = useTranslation('versions');
  const showToast = useToast();
  const showError = useErrorToast();
  const restoreMutation = useRestoreVersionMutation();

  // The toast also shows after the screen has closed, but `onSuccess` does not run then.
  async function restoreVersion() {
    await restoreMutation.mutateAsync(id, { onSuccess: onRestored });
    showToast({ message: t('restored', { version }) });
  }

  return {
    icon: 'arrow-undo-outline',
    label: t('restore'),
    isLoading: restoreMutation.isPending,
    onPress: () => void restoreVersion().catch(showError),
  };
}
