import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../../api/errors';
import { Dialog } from '../../components/Dialog';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useToast } from '../../components/ToastProvider';
import { AbortError } from '../../lib/abort';
import { formatPercent } from '../../lib/format-number';
import type { PrivateContext } from '../../services/private-area/private-context';
import type { TransferFailure, TransferOptions } from '../../services/private-area/transfer-run';
import { getErrorMessage } from '../../state/error-messages';
import { useTransferMutation } from '../../state/locked-items';
import { useOverlayTarget } from '../common/use-overlay-target';
import { usePlansAction } from '../common/use-plans-action';

interface Transfer {
  run: (context: PrivateContext, options: TransferOptions) => Promise<TransferFailure[]>;
  successMessage: string;
}

/** Runs a transfer behind a progress dialog, then reports its result. Render `dialogs` once. */
export function useTransferDialog(title: string): {
  startTransfer: (transfer: Transfer) => void;
  dialogs: ReactNode;
} {
  const { t } = useTranslation(['privateArea', 'common']);
  const plansAction = usePlansAction();
  const showToast = useToast();
  const failureDialog = useOverlayTarget<string>();
  const { mutation, progress, cancelTransfer } = useTransferMutation(
    (context, transfer: Transfer, options) => transfer.run(context, options),
  );

  function showResult(failures: TransferFailure[], { successMessage }: Transfer) {
    const [failure] = failures;
    if (!failure) return showToast({ message: successMessage });
    const reason = getErrorMessage(failure.error);
    failureDialog.open(
      t('transfer.failed', { count: failures.length, name: failure.name, reason }),
    );
  }

  function showError(error: Error) {
    if (!(error instanceof AbortError)) failureDialog.open(getErrorMessage(error));
  }

  function describeProgress() {
    if (progress.totalCount === 0) return t('transfer.preparing');
    if (progress.totalCount === 1) return formatPercent(progress.fraction);
    return t('transfer.count', { ...progress });
  }

  const dialogs = (
    <>
      <Dialog
        isVisible={mutation.isPending}
        onClose={cancelTransfer}
        title={title}
        message={t('transfer.note')}
        cancelLabel={t('common:cancel')}
      >
        <ProgressBar progress={progress.fraction} label={title} />
        <Text variant="footnote" color="textSecondary" isTabular>
          {describeProgress()}
        </Text>
      </Dialog>
      <Dialog
        isVisible={failureDialog.isVisible}
        onClose={failureDialog.close}
        title={t('transfer.failedTitle')}
        message={failureDialog.target}
        confirm={hasErrorCode(mutation.error, 'quota_exceeded') ? plansAction : undefined}
      />
    </>
  );

  return {
    startTransfer: (transfer) =>
      mutation.mutate(transfer, { onSuccess: showResult, onError: showError }),
    dialogs,
  };
}
