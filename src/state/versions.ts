import {
  type MutationKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useMutationState,
  useQueryClient,
} from '@tanstack/react-query';

import { CURSOR_PAGINATION_OPTIONS, flattenPages } from './pagination';
import { queryKeys } from './query-keys';
import { useAccount } from './services-context';
import { unwrapResponse } from '../api/client';
import type { FileVersion } from '../services/versions/version-item';

const RESTORE_KEY = [...queryKeys.files, 'restore-version'];

/** Takes the version's id. */
type VersionMutation = UseMutationResult<unknown, Error, string>;

export function useVersionsQuery(fileId: string): UseInfiniteQueryResult<FileVersion[]> {
  const { api } = useAccount();
  return useInfiniteQuery({
    ...CURSOR_PAGINATION_OPTIONS,
    queryKey: [...queryKeys.files, 'versions', fileId],
    queryFn: ({ pageParam: cursor, signal }) => {
      const params = { path: { id: fileId }, query: { cursor } };
      return unwrapResponse(api.GET('/files/{id}/versions', { params, signal }));
    },
    select: flattenPages,
  });
}

export function useRestoreVersionMutation(): VersionMutation {
  const { api } = useAccount();
  return useVersionMutation(
    (id) => api.POST('/versions/{id}/restore', { params: { path: { id } } }),
    RESTORE_KEY,
  );
}

export function useRestoringVersionIds(): string[] {
  return useMutationState({
    filters: { mutationKey: RESTORE_KEY, status: 'pending' },
    select: ({ state }) => state.variables as string,
  });
}

export function useRemoveVersionMutation(): VersionMutation {
  const { api } = useAccount();
  return useVersionMutation((id) => api.DELETE('/versions/{id}', { params: { path: { id } } }));
}

function useVersionMutation(
  mutationFn: (versionId: string) => Promise<unknown>,
  mutationKey?: MutationKey,
): VersionMutation {
  const { changeFeed } = useAccount();
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey,
    mutationFn,
    onSettled() {
      changeFeed.requestPull();
      void queryClient.invalidateQueries({ queryKey: queryKeys.files });
      void queryClient.invalidateQueries({ queryKey: queryKeys.plan });
    },
  });
}
