import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ResendCodeButton } from './ResendCodeButton';
import { hasErrorCode } from '../../api/errors';
import { Button } from '../../components/Button';
import { CodeInput } from '../../components/CodeInput';
import { FormScreen } from '../../components/FormScreen';
import { Header } from '../../components/Header';
import { Spinner } from '../../components/Spinner';
import { Text } from '../../components/Text';
import type { SignInScreenProps } from '../../navigation/routes';
import { useBackLink } from '../../navigation/use-back-link';
import { getErrorMessage } from '../../state/error-messages';
import { useSignInMutation } from '../../state/session';
import { playHaptic } from '../../theme/haptics';

export function CodeScreen({ route }: SignInScreenProps<'Code'>): ReactNode {
  const { email } = route.params;
  const { t } = useTranslation(['signIn', 'common']);
  const backLink = useBackLink();
  const [code, setCode] = useState('');
  const signIn = useSignInMutation();

  function changeCode(nextCode: string) {
    signIn.reset();
    setCode(nextCode);
  }

  function submitCode(completeCode: string) {
    signIn.mutate({ email, code: completeCode }, { onError: handleSignInError });
  }

  function handleSignInError(error: Error) {
    playHaptic('error');
    // After any other error the code may be right, so it stays for another attempt.
    if (hasErrorCode(error, 'invalid_code', 'code_expired')) setCode('');
  }

  return (
    <FormScreen header={<Header back={backLink} title={t('code.title')} />}>
      <View accessible>
        <Text variant="callout" color="textSecondary">
          {t('code.instruction')}
        </Text>
        <Text variant="calloutStrong">{email}</Text>
      </View>
      <CodeInput
        label={t('code.label')}
        value={code}
        onChangeText={changeCode}
        onComplete={submitCode}
        error={signIn.isError ? getErrorMessage(signIn.error) : undefined}
        disabled={signIn.isPending}
      />
      {signIn.isPending && <Spinner />}
      {signIn.isError && code !== '' && (
        <Button label={t('common:tryAgain')} onPress={() => submitCode(code)} />
      )}
      <Text variant="footnote" color="textTertiary">
        {t('code.hint')}
      </Text>
      <ResendCodeButton email={email} onSent={() => changeCode('')} />
    </FormScreen>
  );
}
