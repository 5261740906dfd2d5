import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import { CURSOR_PAGINATION_OPTIONS, flattenPages } from './pagination';
import { queryKeys } from './query-keys';
import { PERSISTED_QUERY_OPTIONS } from './query-persistence';
import { useAccount } from './services-context';
import { unwrapResponse } from '../api/client';
import type { Schemas } from '../api/types';

/** Lists the children of `folderId`, or of the root when it is undefined. */
export function useFolderItemsQuery(
  folderId: string | undefined,
): UseInfiniteQueryResult<Schemas['FileItemResponse'][]> {
  const { api } = useAccount();
  return useInfiniteQuery({
    ...PERSISTED_QUERY_OPTIONS,
    ...CURSOR_PAGINATION_OPTIONS,
    queryKey: [...queryKeys.files, 'children', folderId],
    queryFn: ({ pageParam: cursor, signal }) =>
      unwrapResponse(
        api.GET('/files', { params: { query: { parent: folderId, cursor } }, signal }),
      ),
    select: flattenPages<Schemas['FileItemResponse']>,
  });
}
