import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useStore } from 'zustand';

import { queryKeys } from './query-keys';
import { useAccount, useServices } from './services-context';
import { unwrapResponse } from '../api/client';
import type { Schemas } from '../api/types';
import { type DeletionSummary, fetchDeletionSummary } from '../services/account/deletion-summary';

export type DeviceSession = Schemas['DeviceSessionResponse'];

const DEVICES_KEY = [...queryKeys.account, 'devices'];

export function usePendingMutationCount(): number {
  return useStore(useAccount().mutationQueue.store, (state) => state.pending.length);
}

export function useDevicesQuery(): UseQueryResult<DeviceSession[]> {
  const { api } = useAccount();
  return useQuery({
    queryKey: DEVICES_KEY,
    queryFn: ({ signal }) => unwrapResponse(api.GET('/auth/sessions', { signal })),
    select: ({ items }) => items,
  });
}

export function useSignOutDeviceMutation(): UseMutationResult<unknown, Error, string> {
  const { api } = useAccount();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id) => api.DELETE('/auth/sessions/{id}', { params: { path: { id } } }),
    onSettled: () => queryClient.invalidateQueries({ queryKey: DEVICES_KEY }),
  });
}

export function useDeletionSummaryQuery(): UseQueryResult<DeletionSummary> {
  const account = useAccount();
  return useQuery({
    queryKey: [...queryKeys.account, 'deletion-summary'],
    queryFn: ({ signal }) => fetchDeletionSummary(account, signal),
    // The counts of an earlier visit could understate the loss.
    gcTime: 0,
  });
}

/** `onSuccess` is given here because a callback of `mutate` is dropped once its caller unmounts. */
export function useDeleteAccountMutation(
  onSuccess: () => void,
): UseMutationResult<void, Error, void> {
  const { session } = useServices();
  return useMutation({ mutationFn: () => session.deleteAccount(), onSuccess });
}
