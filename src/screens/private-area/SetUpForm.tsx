import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Headline } from './Headline';
import { LockPage } from './LockPage';
import { EMPTY_PASSPHRASE_VALUES, PassphraseField, type PassphraseValues } from './PassphraseField';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { usePassphraseMutation } from '../../state/private-area';
import { useErrorToast } from '../common/use-error-toast';

export function SetUpForm(): ReactNode {
  const { t } = useTranslation('privateArea');
  // An error closes the keyboard, which would hide it under a focused field.
  const form = useForm({ defaultValues: EMPTY_PASSPHRASE_VALUES, shouldFocusError: false });
  const createLock = usePassphraseMutation('createLock');
  const showError = useErrorToast();

  function savePassphrase({ passphrase }: PassphraseValues) {
    if (!createLock.isPending) createLock.mutate(passphrase, { onError: showError });
  }

  const submitForm = form.handleSubmit(savePassphrase, () => Keyboard.dismiss());

  return (
    <LockPage
      footer={
        <Button
          label={t('setUp.submit')}
          isLoading={createLock.isPending}
          onPress={() => void submitForm()}
        />
      }
    >
      <Headline
        icon="lock-closed"
        hue="yellow"
        title={t('setUp.title')}
        message={t('setUp.message')}
      />
      <Banner
        tone="danger"
        icon="key-outline"
        title={t('passphrase.warningTitle')}
        message={t('passphrase.warning')}
      />
      <PassphraseField
        control={form.control}
        name="passphrase"
        label={t('passphrase.label')}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('confirmation')}
      />
      <PassphraseField
        control={form.control}
        name="confirmation"
        label={t('passphrase.repeat')}
        enterKeyHint="done"
        onSubmitEditing={() => void submitForm()}
      />
    </LockPage>
  );
}
