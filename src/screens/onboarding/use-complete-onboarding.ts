import { useCompleteOnboardingMutation } from '../../state/onboarding';
import { useErrorToast } from '../common/use-error-toast';

/** Returns a function that leaves onboarding for Home. */
export function useCompleteOnboarding(): () => void {
  const completeOnboarding = useCompleteOnboardingMutation();
  const showError = useErrorToast();
  return () => completeOnboarding.mutate(undefined, { onError: showError });
}
