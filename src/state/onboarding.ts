import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useAccount } from './services-context';

export function useIsOnboardingCompleted(): boolean {
  return useStore(useAccount().onboarding.store, (state) => state.isCompleted);
}

export function useCompleteOnboardingMutation(): UseMutationResult<void, Error, void> {
  const { onboarding } = useAccount();
  return useMutation({ mutationFn: () => onboarding.markCompleted() });
}
