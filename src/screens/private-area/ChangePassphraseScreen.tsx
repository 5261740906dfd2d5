import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { EMPTY_PASSPHRASE_VALUES, PassphraseField, type PassphraseValues } from './PassphraseField';
import { hasErrorCode } from '../../api/errors';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FormScreen } from '../../components/FormScreen';
import { Header } from '../../components/Header';
import { Text } from '../../components/Text';
import { useToast } from '../../components/ToastProvider';
import type { PrivateScreenProps } from '../../navigation/private-routes';
import { useBackLink } from '../../navigation/use-back-link';
import { getErrorMessage } from '../../state/error-messages';
import { useChangePassphraseMutation } from '../../state/private-area';

export function ChangePassphraseScreen({
  navigation,
}: PrivateScreenProps<'ChangePassphrase'>): ReactNode {
  const { t } = useTranslation(['privateArea', 'common']);
  // An error closes the keyboard, which would hide it under a focused field.
  const form = useForm({ defaultValues: EMPTY_PASSPHRASE_VALUES, shouldFocusError: false });
  const changePassphrase = useChangePassphraseMutation();
  const backLink = useBackLink();
  const showToast = useToast();
  const formError = form.formState.errors.root?.message;

  function savePassphrase(values: PassphraseValues) {
    if (changePassphrase.isPending) return;
    changePassphrase.mutate(values, {
      onSuccess() {
        showToast({ message: t('change.done') });
        navigation.goBack();
      },
      onError(error) {
        const target = hasErrorCode(error, 'wrong_passphrase') ? 'currentPassphrase' : 'root';
        Keyboard.dismiss();
        form.setError(target, { message: getErrorMessage(error) });
      },
    });
  }

  const submitForm = form.handleSubmit(savePassphrase, () => Keyboard.dismiss());

  return (
    <FormScreen
      header={<Header back={backLink} title={t('change.title')} />}
      footer={
        <>
          {formError ? <Banner tone="danger" message={formError} /> : null}
          <Button
            label={t('common:save')}
            isLoading={changePassphrase.isPending}
            onPress={() => void submitForm()}
          />
        </>
      }
    >
      <Text color="textSecondary">{t('change.message')}</Text>
      <PassphraseField
        control={form.control}
        name="currentPassphrase"
        label={t('passphrase.current')}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('passphrase')}
      />
      <PassphraseField
        control={form.control}
        name="passphrase"
        label={t('passphrase.new')}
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
      <Banner
        icon="key-outline"
        title={t('passphrase.warningTitle')}
        message={t('passphrase.warning')}
      />
    </FormScreen>
  );
}
