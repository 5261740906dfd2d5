import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Headline } from './Headline';
import { LockPage } from './LockPage';
import { EMPTY_PASSPHRASE_VALUES, PassphraseField } from './PassphraseField';
import { ResetDialog } from './ResetDialog';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useToast } from '../../components/ToastProvider';
import { formatDate } from '../../lib/format-date';
import { getErrorMessage } from '../../state/error-messages';
import { usePassphraseMutation } from '../../state/private-area';
import { playHaptic } from '../../theme/haptics';

interface UnlockFormProps {
  resetAt: string | null;
  hasItemsToLock: boolean;
}

export function UnlockForm({ resetAt, hasItemsToLock }: UnlockFormProps): ReactNode {
  const { t } = useTranslation('privateArea');
  const form = useForm({ defaultValues: EMPTY_PASSPHRASE_VALUES });
  const unlock = usePassphraseMutation('unlock');
  const showToast = useToast();
  const isFocused = useIsFocused();
  const [isResetDialogVisible, setIsResetDialogVisible] = useState(false);

  const submitForm = form.handleSubmit(async ({ currentPassphrase }) => {
    if (unlock.isPending) return;
    try {
      await unlock.mutateAsync(currentPassphrase);
      if (resetAt) showToast({ message: t('reset.canceled') });
    } catch (error) {
      playHaptic('error');
      form.setError(
        'currentPassphrase',
        { message: getErrorMessage(error) },
        { shouldFocus: true },
      );
    }
  });

  // The field is pinned with its button, so that the keyboard never hides its error.
  const footer = (
    <>
      <PassphraseField
        control={form.control}
        name="currentPassphrase"
        label={t('passphrase.label')}
        // The keyboard would cover the notice of a pending reset.
        autoFocus={isFocused && resetAt === null}
        enterKeyHint="done"
        onSubmitEditing={() => void submitForm()}
      />
      <Button
        label={t('unlock.submit')}
        isLoading={unlock.isPending}
        onPress={() => void submitForm()}
      />
    </>
  );

  return (
    <LockPage footer={footer}>
      <Headline
        icon="lock-closed"
        hue="yellow"
        title={t('unlock.title')}
        message={t(hasItemsToLock ? 'unlock.lockingMessage' : 'unlock.message')}
      />
      {resetAt !== null && (
        <Banner
          tone="danger"
          title={t('reset.pendingTitle', { date: formatDate(resetAt) })}
          message={t('reset.pendingMessage')}
        />
      )}
      {resetAt === null && (
        <Button
          label={t('unlock.forgot')}
          variant="text"
          onPress={() => setIsResetDialogVisible(true)}
        />
      )}
      <ResetDialog
        isVisible={isResetDialogVisible}
        onClose={() => setIsResetDialogVisible(false)}
      />
    </LockPage>
  );
}
