import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Headline } from './Headline';
import { LockPage } from './LockPage';
import { SetUpForm } from './SetUpForm';
import { UnlockForm } from './UnlockForm';
import { Button } from '../../components/Button';
import { Spinner } from '../../components/Spinner';
import { useAnnouncement } from '../../components/use-announcement';
import { getErrorMessage } from '../../state/error-messages';
import { usePrivateLockQuery } from '../../state/private-area';

export function LockScreen({ hasItemsToLock }: { hasItemsToLock: boolean }): ReactNode {
  const { t } = useTranslation(['privateArea', 'common']);
  const { data: lock, error, isLoadingError, refetch } = usePrivateLockQuery();
  const errorMessage = isLoadingError ? getErrorMessage(error) : undefined;
  useAnnouncement(errorMessage);

  if (lock) return <UnlockForm resetAt={lock.resetAt} hasItemsToLock={hasItemsToLock} />;
  if (lock === null) return <SetUpForm />;
  return (
    <LockPage
      footer={
        isLoadingError && <Button label={t('common:tryAgain')} onPress={() => void refetch()} />
      }
    >
      <Headline
        icon="lock-closed"
        hue="yellow"
        title={t('title')}
        message={errorMessage ?? t('connecting')}
      />
      {!isLoadingError && <Spinner />}
    </LockPage>
  );
}
