import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LockingProgress } from './LockingProgress';
import { LockingReviewStep } from './LockingReviewStep';
import { LockingSummary } from './LockingSummary';
import { PhoneCopyStep } from './PhoneCopyStep';
import { hasErrorCode } from '../../../api/errors';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { GroupedScreen } from '../../../components/GroupedScreen';
import { Header } from '../../../components/Header';
import type { PrivateScreenProps } from '../../../navigation/private-routes';
import { useBackLink } from '../../../navigation/use-back-link';
import {
  createLockedCopies,
  type LockedCopies,
} from '../../../services/private-area/create-locked-copies';
import { finishLocking, removePhoneCopies } from '../../../services/private-area/finish-locking';
import { getErrorMessage } from '../../../state/error-messages';
import { usePrivateMutation, useTransferMutation } from '../../../state/locked-items';
import { hasRemovalWarnings, RemovalWarnings } from '../../cleanup/RemovalWarnings';
import { UpgradeButton } from '../../plan/UpgradeButton';

/** Review, encrypt and upload, offer to remove the phone's copies, purge the plaintext. */
export function LockingScreen({ navigation, route }: PrivateScreenProps<'Locking'>): ReactNode {
  const { t } = useTranslation(['privateArea', 'common']);
  const { mutation: copying, progress } = useTransferMutation(createLockedCopies);
  // Its own mutation, so that its warnings outlive a failed purge and the retry.
  const removal = usePrivateMutation(removePhoneCopies);
  const finishing = usePrivateMutation(finishLocking);
  const backLink = useBackLink();
  const goBack = () => navigation.goBack();
  const header = <Header back={backLink} />;

  function finishUnlessOnPhone(copies: LockedCopies) {
    if (copies.phoneItemIds.length === 0) finishing.mutate(copies);
  }

  function removeAndFinish(copies: LockedCopies) {
    removal.mutate(copies, { onSuccess: () => finishing.mutate(copies) });
  }

  function renderError(error: Error, onRetry: () => void) {
    const reason = getErrorMessage(error);
    const hasWarnings = removal.isSuccess && hasRemovalWarnings(removal.data);
    const message = hasWarnings ? reason : t('locking.failedMessage', { reason });
    if (hasErrorCode(error, 'quota_exceeded')) {
      const footer = (
        <>
          <UpgradeButton />
          <Button label={t('common:tryAgain')} variant="text" onPress={onRetry} />
        </>
      );
      return (
        <GroupedScreen header={header} footer={footer}>
          <EmptyState icon="cloud-outline" title={t('locking.failed')} message={message} />
        </GroupedScreen>
      );
    }
    return (
      <GroupedScreen header={header}>
        {removal.isSuccess && <RemovalWarnings result={removal.data} />}
        <ErrorState title={t('locking.failed')} message={message} onRetry={onRetry} />
      </GroupedScreen>
    );
  }

  if (finishing.isSuccess) {
    return (
      <LockingSummary
        result={finishing.data}
        phoneItemCount={finishing.variables.phoneItemIds.length}
        cleanupResult={removal.data}
        onDone={goBack}
        onOpenArea={() => navigation.popTo('LockedFolder')}
      />
    );
  }
  if (finishing.isError) {
    return renderError(finishing.error, () => finishing.mutate(finishing.variables));
  }
  if (removal.isError) return renderError(removal.error, () => removeAndFinish(removal.variables));
  if (finishing.isPending || !removal.isIdle) {
    return (
      <LockingProgress title={t('locking.finishing')} progress={{ ...progress, fraction: 1 }} />
    );
  }

  if (copying.isSuccess) {
    const copies = copying.data;
    return (
      <PhoneCopyStep
        count={copies.phoneItemIds.length}
        onChoose={(shouldRemoveFromPhone) =>
          shouldRemoveFromPhone ? removeAndFinish(copies) : finishing.mutate(copies)
        }
      />
    );
  }
  if (copying.isError) {
    return renderError(copying.error, () =>
      copying.mutate(copying.variables, { onSuccess: finishUnlessOnPhone }),
    );
  }
  if (copying.isPending) {
    return <LockingProgress title={t('transfer.adding')} progress={progress} onCancel={goBack} />;
  }

  return (
    <LockingReviewStep
      header={header}
      itemIds={route.params.itemIds}
      onConfirm={(plan) => copying.mutate(plan, { onSuccess: finishUnlessOnPhone })}
    />
  );
}
