import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { queryKeys } from './query-keys';
import { PERSISTED_QUERY_OPTIONS } from './query-persistence';
import { useAccount } from './services-context';
import { unwrapResponse } from '../api/client';
import type { Schemas } from '../api/types';

export function usePlanQuery(): UseQueryResult<Schemas['PlanResponse']> {
  const { api } = useAccount();
  return useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: queryKeys.plan,
    queryFn: ({ signal }) => unwrapResponse(api.GET('/plan', { signal })),
  });
}
