import { useTranslation } from 'react-i18next';

import type { StatusName } from './status-presentation';
import type { Action } from '../../components/action';
import { useMainNavigation } from '../../navigation/use-main-navigation';
import { useRetryBackupMutation } from '../../state/backup';
import { useErrorToast } from '../common/use-error-toast';
import { usePhotoAccessAction } from '../common/use-photo-access-action';

/** What the user can do about a backup status. Without `openBackup`, its settings are in view. */
export function useStatusAction(
  statusName: StatusName,
  openBackup?: () => void,
): Action | undefined {
  const { t } = useTranslation(['backup', 'common']);
  const navigation = useMainNavigation();
  const accessAction = usePhotoAccessAction();
  const retryBackup = useRetryBackupMutation();
  const showError = useErrorToast();

  switch (statusName) {
    case 'off':
    case 'no_albums':
      return openBackup && { label: t(`status.${statusName}.action`), onPress: openBackup };
    case 'permission':
    case 'location_access':
    case 'limited':
      return accessAction;
    case 'incomplete':
    case 'removed':
    case 'quota':
      return {
        label: t('reviewItems'),
        onPress: () => navigation.navigate('BackupItems', { listName: 'skipped' }),
      };
    case 'server_unreachable':
    case 'error':
      return {
        label: t('common:tryAgain'),
        onPress: () => retryBackup.mutate(undefined, { onError: showError }),
      };
    default:
      return undefined;
  }
}
