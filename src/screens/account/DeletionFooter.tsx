import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { useToast } from '../../components/ToastProvider';
import { useDeleteAccountMutation, useDeletionSummaryQuery } from '../../state/account';
import { getErrorMessage } from '../../state/error-messages';

export function DeletionFooter({ isConfirmed }: { isConfirmed: boolean }): ReactNode {
  const { t } = useTranslation('account', { keyPrefix: 'delete' });
  const showToast = useToast();
  const isLossShown = useDeletionSummaryQuery().data !== undefined;
  const deleteAccount = useDeleteAccountMutation(() => showToast({ message: t('done') }));

  return (
    <>
      {deleteAccount.isError && <FieldError message={getErrorMessage(deleteAccount.error)} />}
      <Button
        variant="danger"
        label={t('submit')}
        isLoading={deleteAccount.isPending}
        disabled={!isConfirmed || !isLossShown}
        onPress={() => deleteAccount.mutate()}
      />
    </>
  );
}
