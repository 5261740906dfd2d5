import { useManageSubscriptionMutation } from '../../state/purchases';
import { useErrorToast } from '../common/use-error-toast';

/** Returns a handler that opens the store's subscription page. */
export function useManageSubscription(): () => void {
  const manageSubscription = useManageSubscriptionMutation();
  const showError = useErrorToast();
  return () => manageSubscription.mutate(undefined, { onError: showError });
}
