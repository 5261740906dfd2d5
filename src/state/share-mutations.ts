import {
  type MutationKey,
  useMutation,
  type UseMutationResult,
  useMutationState,
  useQueryClient,
} from '@tanstack/react-query';

import { queryKeys } from './query-keys';
import { useAccount, useServices } from './services-context';
import { ITEM_SHARES_KEY } from './shares';
import { ApiError } from '../api/errors';
import { generateUuid } from '../lib/uuid';
import {
  deleteShare,
  fetchItemShares,
  type MemberRole,
  selectRequestShare,
  type Share,
} from '../services/sharing/share';

const ROLE_CHANGE_KEY = [...queryKeys.shares, 'role-change'];

export type EditDecision = 'approve' | 'decline';

interface RoleChange {
  shareId: string;
  role: MemberRole;
}

type ShareMutation<Variables, Result = unknown> = UseMutationResult<Result, Error, Variables>;

export function useCreateShareMutation(): ShareMutation<Pick<Share, 'itemId' | 'email' | 'role'>> {
  const { api, mutationQueue } = useAccount();
  const { crypto } = useServices().adapters;
  return useShareMutation(async (invitation) => {
    // The item's creation, or the name that the mail should carry, may still be queued.
    await mutationQueue.flush();
    return api.POST('/shares', { body: { ...invitation, id: generateUuid(crypto) } });
  });
}

export function useChangeRoleMutation(): ShareMutation<RoleChange> {
  const { api } = useAccount();
  const queryClient = useQueryClient();
  return useShareMutation(async ({ shareId, role }) => {
    await api.PATCH('/shares/{id}', { params: { path: { id: shareId } }, body: { role } });
    // Otherwise the previous role would show until the refetch ends.
    queryClient.setQueriesData<Share[]>({ queryKey: ITEM_SHARES_KEY }, (shares) =>
      shares?.map((share) => (share.id === shareId ? { ...share, role } : share)),
    );
  }, ROLE_CHANGE_KEY);
}

export function usePendingRoleChanges(): RoleChange[] {
  return useMutationState({
    filters: { mutationKey: ROLE_CHANGE_KEY, status: 'pending' },
    select: ({ state }) => state.variables as RoleChange,
  });
}

/** Takes the share's id. */
export function useRemoveShareMutation(): ShareMutation<string> {
  const { api } = useAccount();
  return useShareMutation((id) => deleteShare(api, id));
}

/** Takes an item's id. It succeeds if the caller has no share of that item itself any more. */
export function useLeaveShareMutation(): ShareMutation<string, void> {
  const { api, mutationQueue } = useAccount();
  return useShareMutation(async (itemId) => {
    // Queued changes inside the share would be refused afterwards.
    await mutationQueue.flush();
    const shares = await fetchItemShares(api, itemId);
    const id = shares.find((share) => share.itemId === itemId)?.id;
    if (id) await deleteShare(api, id);
  });
}

/** Takes an item's id, and returns the member's share as it was before the request. */
export function useRequestEditMutation(): ShareMutation<string, Share> {
  const { api } = useAccount();
  const { crypto } = useServices().adapters;
  return useShareMutation(async (itemId) => {
    const share = selectRequestShare(await fetchItemShares(api, itemId), itemId);
    if (!share) throw new ApiError(404, 'not_found', `Item ${itemId} has no share for the caller`);
    await api.POST('/edit-requests', { body: { shareId: share.id, id: generateUuid(crypto) } });
    return share;
  });
}

export function useResolveRequestMutation(requestId: string): ShareMutation<EditDecision> {
  const { api } = useAccount();
  return useShareMutation((decision) =>
    api.POST(`/edit-requests/{id}/${decision}`, { params: { path: { id: requestId } } }),
  );
}

/** Refetches after a failure too, because a refusal usually means that the screen is out of date. */
function useShareMutation<Variables, Result>(
  mutationFn: (variables: Variables) => Promise<Result>,
  mutationKey?: MutationKey,
): ShareMutation<Variables, Result> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey,
    mutationFn,
    onSettled() {
      for (const queryKey of [queryKeys.shares, queryKeys.files, queryKeys.revokedItems]) {
        void queryClient.invalidateQueries({ queryKey });
      }
    },
  });
}
