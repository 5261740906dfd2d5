import type { ReactNode } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { hasErrorCode } from '../../api/errors';
import { Button } from '../../components/Button';
import { Chips } from '../../components/Chips';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { useToast } from '../../components/ToastProvider';
import { isValidEmail, normalizeEmail } from '../../lib/email-address';
import type { FileItem } from '../../services/files/file-item';
import { MEMBER_ROLES, type Share } from '../../services/sharing/share';
import { useIsOnline } from '../../state/device';
import { getErrorMessage } from '../../state/error-messages';
import { useCreateShareMutation } from '../../state/share-mutations';
import { gutters, spacing } from '../../theme/tokens';

export type Invitation = Pick<Share, 'email' | 'role'>;

interface InvitationFormProps {
  item: FileItem;
  form: UseFormReturn<Invitation>;
}

export function InvitationForm({ item, form }: InvitationFormProps): ReactNode {
  const { t } = useTranslation(['sharing', 'errors']);
  const isOnline = useIsOnline();
  const showToast = useToast();
  const createShare = useCreateShareMutation();
  const { field: roleField } = useController({ control: form.control, name: 'role' });
  const {
    field: { ref: emailRef, ...emailField },
    fieldState: { error: emailError },
  } = useController({
    control: form.control,
    name: 'email',
    rules: { validate: (email) => isValidEmail(email) || t('errors:api.invalid_email') },
  });

  function showRefusal(error: Error) {
    const isRateLimited = hasErrorCode(error, 'rate_limited');
    const message = isRateLimited ? t('invite.rateLimited') : getErrorMessage(error);
    form.setError('email', { message });
  }

  const submitForm = form.handleSubmit(({ email: typedEmail, role }) => {
    if (createShare.isPending) return;
    const email = normalizeEmail(typedEmail);
    const onSuccess = () => {
      form.resetField('email');
      Keyboard.dismiss();
      showToast({ message: t('invite.sent', { email }) });
    };
    createShare.mutate({ itemId: item.id, email, role }, { onSuccess, onError: showRefusal });
  });

  return (
    <View style={styles.form}>
      <TextField
        ref={emailRef}
        label={t('invite.label')}
        placeholder={t('invite.placeholder')}
        error={emailError?.message}
        value={emailField.value}
        onChangeText={emailField.onChange}
        onBlur={emailField.onBlur}
        onSubmitEditing={() => void submitForm()}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="send"
      />
      <View>
        <Chips
          options={MEMBER_ROLES.map((value) => ({ value, label: t(`roles.${value}`) }))}
          value={roleField.value}
          onChange={roleField.onChange}
          gutter={0}
        />
        <Text variant="footnote" color="textTertiary" style={styles.hint}>
          {t(`invite.hints.${item.kind}.${roleField.value}`)}
        </Text>
      </View>
      <Button
        label={t('invite.submit')}
        isLoading={createShare.isPending}
        disabled={!isOnline}
        onPress={() => void submitForm()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.sm, paddingHorizontal: gutters.list, paddingBottom: spacing.md },
  hint: { paddingVertical: spacing.xs },
});
