import {
  useInfiniteQuery,
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';

import { buildListingKey } from './file-keys';
import { usePendingOverlay } from './file-mutations';
import type { ListingQuery } from './files';
import { CURSOR_PAGINATION_OPTIONS } from './pagination';
import { PERSISTED_QUERY_OPTIONS } from './query-persistence';
import { useAccount } from './services-context';
import { unwrapResponse } from '../api/client';
import type { Schemas } from '../api/types';
import { type PurgeTarget, purgeTrash } from '../services/cloud-storage/purge-trash';
import type { Listing } from '../services/offline/apply-mutations';

const TRASH_LISTING: Listing = { type: 'trash' };

export function useTrashQuery(): ListingQuery {
  const { api } = useAccount();
  return useInfiniteQuery({
    ...PERSISTED_QUERY_OPTIONS,
    ...CURSOR_PAGINATION_OPTIONS,
    queryKey: buildListingKey(TRASH_LISTING),
    queryFn: ({ pageParam: cursor, signal }) =>
      unwrapResponse(api.GET('/trash', { params: { query: { cursor } }, signal })),
    select: usePendingOverlay(TRASH_LISTING),
  });
}

export function usePurgeTrashMutation(): UseMutationResult<
  Schemas['PurgeResult'],
  Error,
  PurgeTarget
> {
  const account = useAccount();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (target) => purgeTrash(account, target),
    onSettled: () => queryClient.invalidateQueries({ queryKey: buildListingKey(TRASH_LISTING) }),
  });
}
