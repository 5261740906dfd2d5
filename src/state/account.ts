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
import { hasErrorCode } from '../api/errors';
import type { Schemas } from '../api/types';
import { countCloudOnlyPhotos } from '../services/account/cloud-only-photos';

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

export function useSignOutDeviceMutation(): UseMutationResult<void, Error, string> {
  const { api } = useAccount();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn(id) {
      try {
        await api.DELETE('/auth/sessions/{id}', { params: { path: { id } } });
      } catch (error) {
        // The device signed itself out after the list was loaded.
        if (!hasErrorCode(error, 'not_found')) throw error;
      }
    },
    onSettled: () => queryClient.invalidateQueries({ queryKey: DEVICES_KEY }),
  });
}

export function useDeletionSummaryQuery(): UseQueryResult<Schemas['AccountSummary']> {
  const { api } = useAccount();
  return useQuery({
    queryKey: [...queryKeys.account, 'deletion-summary'],
    queryFn: ({ signal }) => unwrapResponse(api.GET('/account/summary', { signal })),
    // The counts of an earlier visit could understate the loss.
    gcTime: 0,
  });
}

export function useCloudOnlyCountQuery(): UseQueryResult<number> {
  const account = useAccount();
  return useQuery({
    queryKey: [...queryKeys.account, 'cloud-only-count'],
    queryFn: () => countCloudOnlyPhotos(account),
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
