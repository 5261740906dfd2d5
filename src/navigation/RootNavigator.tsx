import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';

import { MainStack } from './MainStack';
import { OnboardingStack } from './OnboardingStack';
import { SignInStack } from './SignInStack';
import { StartupErrorScreen } from '../screens/sign-in/StartupErrorScreen';
import { AccountProvider } from '../state/AccountProvider';
import { useIsOnboardingCompleted } from '../state/onboarding';
import { useSessionState } from '../state/session';
import { useFontsReady } from '../theme/fonts';

/** Chooses the navigator for the session's state. The splash screen stays until there is one. */
export function RootNavigator(): ReactNode {
  const session = useSessionState();
  const isReady = useFontsReady() && session.status !== 'restoring';

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  if (session.status === 'failed') return <StartupErrorScreen />;
  if (session.status === 'signed_out') return <SignInStack />;
  return (
    <AccountProvider key={session.account.user.id} account={session.account}>
      <SignedInNavigator />
    </AccountProvider>
  );
}

function SignedInNavigator(): ReactNode {
  return useIsOnboardingCompleted() ? <MainStack /> : <OnboardingStack />;
}
