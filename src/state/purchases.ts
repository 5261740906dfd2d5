import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useStore } from 'zustand';

import { queryKeys } from './query-keys';
import { useAccount } from './services-context';
import type { Offer, PurchaseResult } from '../interfaces/billing';
import type { PurchaseState, RestoreOutcome } from '../services/plan/purchase-service';

export function usePendingPurchaseStep(): PurchaseState['pendingStep'] {
  return useStore(useAccount().purchases.store, (state) => state.pendingStep);
}

export function useOffersQuery(): UseQueryResult<Offer[]> {
  const { purchases } = useAccount();
  return useQuery({
    queryKey: [...queryKeys.account, 'offers'],
    queryFn: () => purchases.listOffers(),
    enabled: purchases.hasStore,
  });
}

export function usePurchaseMutation(
  onResult: (status: PurchaseResult['status']) => void,
): UseMutationResult<PurchaseResult['status'], Error, string> {
  const { purchases } = useAccount();
  return usePlanMutation((offerId: string) => purchases.purchaseOffer(offerId), onResult);
}

export function useRestorePurchasesMutation(
  onResult: (outcome: RestoreOutcome) => void,
): UseMutationResult<RestoreOutcome, Error, void> {
  const { purchases } = useAccount();
  return usePlanMutation(() => purchases.restorePurchases(), onResult);
}

export function useManageSubscriptionMutation(): UseMutationResult<void, Error, void> {
  const { purchases } = useAccount();
  return usePlanMutation(() => purchases.manageSubscription());
}

/**
 * Stays pending until the plan has been refetched. Unlike a callback of `mutate`, `onResult` also
 * runs if the new plan unmounts the caller.
 */
function usePlanMutation<Result, Variables = void>(
  mutationFn: (variables: Variables) => Promise<Result>,
  onResult?: (result: Result) => void,
): UseMutationResult<Result, Error, Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    async onSuccess(result) {
      await queryClient.invalidateQueries({ queryKey: queryKeys.plan });
      onResult?.(result);
    },
  });
}
