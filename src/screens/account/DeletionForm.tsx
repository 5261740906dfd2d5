import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { TextField } from '../../components/TextField';
import { useToast } from '../../components/ToastProvider';
import { useDeleteAccountMutation, useDeletionSummaryQuery } from '../../state/account';
import { getErrorMessage } from '../../state/error-messages';

export function DeletionForm(): ReactNode {
  const { t } = useTranslation('account', { keyPrefix: 'delete' });
  const showToast = useToast();
  const [confirmation, setConfirmation] = useState('');
  const isLossShown = useDeletionSummaryQuery().data !== undefined;
  const deleteAccount = useDeleteAccountMutation(() => showToast({ message: t('done') }));
  const isConfirmed = confirmation.trim().toUpperCase() === t('confirmationWord');

  return (
    <Card>
      <TextField
        label={t('fieldLabel', { word: t('confirmationWord') })}
        error={deleteAccount.isError ? getErrorMessage(deleteAccount.error) : undefined}
        value={confirmation}
        onChangeText={setConfirmation}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <Button
        variant="danger"
        label={t('submit')}
        isLoading={deleteAccount.isPending}
        disabled={!isConfirmed || !isLossShown}
        onPress={() => deleteAccount.mutate()}
      />
    </Card>
  );
}
