import { useFocusEffect } from '@react-navigation/native';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { createContext, use, useCallback, useEffect } from 'react';
import { useStore } from 'zustand';

import { queryKeys } from './query-keys';
import { useAccount } from './services-context';
import type { PrivateLock } from '../services/private-area/private-area';
import type { PrivateContext } from '../services/private-area/private-context';

const LOCK_KEY = [...queryKeys.privateArea, 'lock'];
/** Every query that holds decrypted data starts with this key. */
export const DECRYPTED_KEY = [...queryKeys.privateArea, 'decrypted'];

export const UnlockedContext = createContext<PrivateContext | null>(null);

export function usePrivateContext(): PrivateContext {
  const context = use(UnlockedContext);
  if (!context) throw new Error('usePrivateContext requires an UnlockedContext provider');
  return context;
}

/** Protects the screen while it has focus, and locks on blur. Returns null while the area is locked. */
export function useGuardedPrivateArea(): PrivateContext | null {
  const { privateArea } = useAccount();
  const queryClient = useQueryClient();
  const context = useStore(privateArea.store, (state) => state.context);

  useFocusEffect(useCallback(() => privateArea.guardScreens(), [privateArea]));
  useEffect(() => {
    if (!context) return;
    return () => queryClient.removeQueries({ queryKey: DECRYPTED_KEY });
  }, [context, queryClient]);
  return context;
}

/** It is not kept after its screen closes, since an unlock cancels the reset that it reports. */
export function usePrivateLockQuery(): UseQueryResult<PrivateLock | null> {
  const { privateArea } = useAccount();
  return useQuery({ queryKey: LOCK_KEY, queryFn: () => privateArea.fetchLock(), gcTime: 0 });
}

export function usePassphraseMutation(
  method: 'createLock' | 'unlock',
): UseMutationResult<void, Error, string> {
  const { privateArea } = useAccount();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (passphrase) => privateArea[method](passphrase),
    // A lost reply or another device may have created or deleted the lock.
    onError: () => void queryClient.invalidateQueries({ queryKey: LOCK_KEY }),
  });
}

export function useScheduleResetMutation(): UseMutationResult<PrivateLock, Error, void> {
  const { privateArea } = useAccount();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => privateArea.scheduleReset(),
    onSuccess: (lock) => queryClient.setQueryData(LOCK_KEY, lock),
  });
}

interface PassphraseChange {
  currentPassphrase: string;
  passphrase: string;
}

export function useChangePassphraseMutation(): UseMutationResult<void, Error, PassphraseChange> {
  const { privateArea } = useAccount();
  return useMutation({
    mutationFn: ({ currentPassphrase, passphrase }) =>
      privateArea.changePassphrase(currentPassphrase, passphrase),
  });
}
