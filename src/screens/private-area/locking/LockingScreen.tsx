import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LockingProgress } from './LockingProgress';
import { LockingReviewStep } from './LockingReviewStep';
import { LockingSummary } from './LockingSummary';
import { PhoneCopyStep } from './PhoneCopyStep';
import { hasErrorCode } from '../../../api/errors';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { GroupedScreen } from '../../../components/GroupedScreen';
import { Header } from '../../../components/Header';
import type { PrivateScreenProps } from '../../../navigation/private-routes';
import {
  createLockedCopies,
  type LockedCopies,
} from '../../../services/private-area/create-locked-copies';
import { finishLocking } from '../../../services/private-area/finish-locking';
import { getErrorMessage } from '../../../state/error-messages';
import { usePrivateMutation, useTransferMutation } from '../../../state/locked-items';
import { UpgradeButton } from '../../plan/UpgradeButton';

interface FinishRequest {
  copies: LockedCopies;
  shouldRemoveFromPhone: boolean;
}

/** Review, encrypt and upload, offer to remove the phone's copies, purge the plaintext. */
export function LockingScreen({ navigation, route }: PrivateScreenProps<'Locking'>): ReactNode {
  const { t } = useTranslation('privateArea');
  const finishing = usePrivateMutation((context, { copies, ...options }: FinishRequest) =>
    finishLocking(context, copies, options),
  );
  const { mutation: copying, progress } = useTransferMutation(createLockedCopies);
  const goBack = () => navigation.goBack();
  const header = <Header back={{ onPress: goBack }} />;

  function finishUnlessOnPhone(copies: LockedCopies) {
    if (copies.phoneItemIds.length === 0)
      finishing.mutate({ copies, shouldRemoveFromPhone: false });
  }

  function renderError(error: Error, onRetry: () => void) {
    const message = t('locking.failedMessage', { reason: getErrorMessage(error) });
    if (hasErrorCode(error, 'quota_exceeded')) {
      return (
        <GroupedScreen header={header} footer={<UpgradeButton />}>
          <EmptyState icon="cloud-outline" title={t('locking.failed')} message={message} />
        </GroupedScreen>
      );
    }
    return (
      <GroupedScreen header={header}>
        <ErrorState title={t('locking.failed')} message={message} onRetry={onRetry} />
      </GroupedScreen>
    );
  }

  if (finishing.isSuccess) {
    return (
      <LockingSummary
        result={finishing.data}
        onDone={goBack}
        onOpenArea={() => navigation.popTo('LockedFolder')}
      />
    );
  }
  if (finishing.isError)
    return renderError(finishing.error, () => finishing.mutate(finishing.variables));
  if (finishing.isPending)
    return (
      <LockingProgress title={t('locking.finishing')} progress={{ ...progress, fraction: 1 }} />
    );

  if (copying.isSuccess) {
    const copies = copying.data;
    return (
      <PhoneCopyStep
        count={copies.phoneItemIds.length}
        onChoose={(shouldRemoveFromPhone) => finishing.mutate({ copies, shouldRemoveFromPhone })}
      />
    );
  }
  if (copying.isError) {
    return renderError(copying.error, () =>
      copying.mutate(copying.variables, { onSuccess: finishUnlessOnPhone }),
    );
  }
  if (copying.isPending)
    return <LockingProgress title={t('transfer.adding')} progress={progress} onCancel={goBack} />;

  return (
    <LockingReviewStep
      header={header}
      itemIds={route.params.itemIds}
      onConfirm={(plan) => copying.mutate(plan, { onSuccess: finishUnlessOnPhone })}
    />
  );
}
