import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Introduction } from './Introduction';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FormScreen } from '../../components/FormScreen';
import { TextField } from '../../components/TextField';
import { isValidEmail, normalizeEmail } from '../../lib/email-address';
import type { SignInScreenProps } from '../../navigation/routes';
import { getErrorMessage } from '../../state/error-messages';
import { useRequestCodeMutation, useSessionState } from '../../state/session';
import { spacing } from '../../theme/tokens';

export function EmailScreen({ navigation }: SignInScreenProps<'Email'>): ReactNode {
  const { t } = useTranslation(['signIn', 'errors']);
  const session = useSessionState();
  const expiredEmail = session.status === 'signed_out' ? session.expiredEmail : null;
  const isReturning = expiredEmail !== null;
  const form = useForm({ defaultValues: { email: expiredEmail ?? '' } });
  const requestCode = useRequestCodeMutation();

  const submitForm = form.handleSubmit((values) => {
    if (requestCode.isPending) return;
    const email = normalizeEmail(values.email);
    requestCode.mutate(email, {
      onSuccess: () => navigation.navigate('Code', { email }),
      onError: (error) => form.setError('email', { message: getErrorMessage(error) }),
    });
  });

  return (
    <FormScreen
      footer={
        <View style={styles.form}>
          <Controller
            control={form.control}
            name="email"
            rules={{ validate: (email) => isValidEmail(email) || t('errors:api.invalid_email') }}
            render={({ field, fieldState }) => (
              <TextField
                ref={field.ref}
                label={t('email.label')}
                placeholder={t('email.placeholder')}
                hint={isReturning ? undefined : t('email.hint')}
                error={fieldState.error?.message}
                value={field.value}
                onChangeText={field.onChange}
                onBlur={field.onBlur}
                onSubmitEditing={() => void submitForm()}
                autoCapitalize="none"
                autoComplete="email"
                autoCorrect={false}
                inputMode="email"
                enterKeyHint="send"
                submitBehavior="submit"
              />
            )}
          />
          <Button
            label={t('email.submit')}
            isLoading={requestCode.isPending}
            onPress={() => void submitForm()}
          />
        </View>
      }
    >
      <Introduction hasBenefits={!isReturning} />
      {isReturning && <Banner message={t('sessionExpired')} />}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md },
});
