import { useTranslation } from 'react-i18next';

import { useErrorToast } from './use-error-toast';
import type { Action } from '../../components/action';
import type { MediaPermission } from '../../interfaces/media-library';
import { useMediaPermission, useRequestMediaPermissionMutation } from '../../state/library';
import { useServices } from '../../state/services-context';

/** The action that widens photo access: the system prompt while it can appear, then Settings. */
export function usePhotoAccessAction(onAnswered?: (permission: MediaPermission) => void): Action {
  const { t } = useTranslation(['backup', 'common']);
  const { device } = useServices().adapters;
  const permission = useMediaPermission();
  const requestPermission = useRequestMediaPermissionMutation();
  const showError = useErrorToast();

  // iOS reports `canAskAgain` under limited access, but shows no second prompt.
  if (permission && (!permission.canAskAgain || permission.access === 'limited')) {
    return {
      label: t('common:openSettings'),
      onPress: () => void device.openSettings().catch(showError),
    };
  }
  return {
    label: t('allowPhotoAccess'),
    onPress: () =>
      requestPermission.mutate(undefined, { onSuccess: onAnswered, onError: showError }),
  };
}
