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
  const { mutate: restoreVersion, isPending } = useRestoreVersionMutation();

  function onSuccess() {
    showToast({ message: t('restored', { version }) });
    onRestored?.();
  }

  return {
    icon: 'arrow-undo-outline',
    label: t('restore'),
    isLoading: isPending,
    onPress: () => restoreVersion(id, { onSuccess, onError: showError }),
  };
}
