import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { buildListingKey } from './file-keys';
import { usePendingOverlay } from './file-mutations';
import { CURSOR_PAGINATION_OPTIONS } from './pagination';
import { queryKeys } from './query-keys';
import { PERSISTED_QUERY_OPTIONS } from './query-persistence';
import { useAccount } from './services-context';
import { unwrapResponse } from '../api/client';
import type { Schemas } from '../api/types';
import { listSelectedCopies } from '../services/cloud-storage/duplicate-selection';
import type { FileItem } from '../services/files/file-item';
import { MATCHES_LISTING } from '../services/offline/apply-mutations';

const USAGE_KEY = [...queryKeys.files, 'usage'];

export function useUsageQuery(): UseQueryResult<Schemas['UsageResponse']> {
  const { api } = useAccount();
  return useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: [...USAGE_KEY, 'totals'],
    queryFn: ({ signal }) => unwrapResponse(api.GET('/usage', { signal })),
  });
}

export function useLargestFilesQuery(
  category: Schemas['FileCategory'] | undefined,
): UseInfiniteQueryResult<FileItem[]> {
  const { api } = useAccount();
  return useInfiniteQuery({
    ...CURSOR_PAGINATION_OPTIONS,
    queryKey: [...buildListingKey(MATCHES_LISTING), 'largest', category],
    queryFn: ({ pageParam: cursor, signal }) =>
      unwrapResponse(
        api.GET('/usage/largest', { params: { query: { category, cursor } }, signal }),
      ),
    select: usePendingOverlay(MATCHES_LISTING),
  });
}

export function useDuplicateGroupsQuery(): UseQueryResult<Schemas['DuplicateGroup'][]> {
  const { api } = useAccount();
  return useQuery({
    queryKey: [...USAGE_KEY, 'duplicates'],
    queryFn: async ({ signal }) =>
      (await unwrapResponse(api.GET('/usage/duplicates', { signal }))).items,
  });
}

/** Returns the selected copies that still have an intact, unselected duplicate on the server. */
export function useConfirmCopiesMutation(): UseMutationResult<
  FileItem[],
  Error,
  ReadonlySet<string>
> {
  const { mutationQueue } = useAccount();
  const { refetch } = useDuplicateGroupsQuery();
  return useMutation({
    async mutationFn(selectedIds) {
      // A pending deletion may include the copy that the user means to keep.
      await mutationQueue.flush();
      const { data: groups = [] } = await refetch({ throwOnError: true });
      return listSelectedCopies(groups, selectedIds);
    },
  });
}
