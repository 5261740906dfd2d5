import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Headline } from './Headline';
import { LockPage } from './LockPage';
import { EMPTY_PASSPHRASE_VALUES, PassphraseField } from './PassphraseField';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { usePassphraseMutation } from '../../state/private-area';
import { useErrorToast } from '../common/use-error-toast';

export function SetUpForm(): ReactNode {
  const { t } = useTranslation('privateArea');
  const form = useForm({ defaultValues: EMPTY_PASSPHRASE_VALUES });
  const createLock = usePassphraseMutation('createLock');
  const showError = useErrorToast();

  const submitForm = form.handleSubmit(({ passphrase }) => {
    if (!createLock.isPending) createLock.mutate(passphrase, { onError: showError });
  });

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
