import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/ToastProvider';
import { useMainNavigation } from '../../navigation/use-main-navigation';
import type { BackupFailure } from '../../services/cleanup/download-backup';
import { type CleanupItem, useBackUpItemsMutation } from '../../state/cleanup';
import { useErrorToast } from '../common/use-error-toast';
import { usePlansAction } from '../common/use-plans-action';

/** Returns a function that backs up items. It shows a failure in a toast and resolves to false. */
export function useBackUpItems(): (items: readonly CleanupItem[]) => Promise<boolean> {
  const { t } = useTranslation('cleanup');
  const navigation = useMainNavigation();
  const plansAction = usePlansAction();
  const { mutateAsync } = useBackUpItemsMutation();
  const showToast = useToast();
  const showError = useErrorToast();

  function showFailure(failure: BackupFailure) {
    if (failure === 'quota') {
      showToast({ tone: 'danger', message: t('backupFailures.quota'), action: plansAction });
    } else if (failure === 'wifi') {
      const action = {
        label: t('backupFailures.changeSetting'),
        onPress: () => navigation.navigate('Backup'),
      };
      showToast({ tone: 'danger', message: t('backupFailures.wifi'), action });
    } else {
      showToast({ tone: 'danger', message: t('backupFailures.other') });
    }
  }

  return async (items) => {
    try {
      const failure = await mutateAsync(items);
      if (failure) showFailure(failure);
      return failure === null;
    } catch (error) {
      showError(error);
      return false;
    }
  };
}
