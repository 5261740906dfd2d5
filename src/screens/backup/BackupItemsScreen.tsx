import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BackupItemList } from './BackupItemList';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import type { MainScreenProps } from '../../navigation/routes';
import { useBackLink } from '../../navigation/use-back-link';
import { hasFailedItems } from '../../services/backup/backup-status';
import { useBackupStatus, useRetryBackupMutation } from '../../state/backup';
import { useErrorToast } from '../common/use-error-toast';

export function BackupItemsScreen({ route }: MainScreenProps<'BackupItems'>): ReactNode {
  const { listName } = route.params;
  const { t } = useTranslation('backup');
  const backLink = useBackLink();
  const itemCount = useBackupStatus((status) => status[`${listName}Count`]);
  const hasFailures = useBackupStatus(hasFailedItems);
  const retryBackup = useRetryBackupMutation();
  const showError = useErrorToast();

  return (
    <Screen
      header={
        <Header
          back={backLink}
          title={t(`lists.${listName}.title`)}
          subtitle={itemCount > 0 ? t('itemCount', { count: itemCount }) : undefined}
          actions={
            listName === 'skipped' &&
            hasFailures && (
              <Button
                variant="text"
                label={t('retryAll')}
                onPress={() => retryBackup.mutate(undefined, { onError: showError })}
              />
            )
          }
        />
      }
    >
      <BackupItemList listName={listName} />
    </Screen>
  );
}
