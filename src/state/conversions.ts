import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { queryKeys } from './query-keys';
import { PERSISTED_QUERY_OPTIONS } from './query-persistence';
import { useAccount, useServices } from './services-context';
import { unwrapResponse } from '../api/client';
import type { Schemas } from '../api/types';
import { HOUR_MS } from '../lib/time-units';
import { generateUuid } from '../lib/uuid';

type ConversionJob = Schemas['ConversionJobResponse'];
type TargetFormat = Schemas['TargetFormat'];

const POLL_INTERVAL_MS = 1_000;
const TARGETS_STALE_TIME_MS = HOUR_MS;

export function isJobActive({ state }: ConversionJob): boolean {
  return state === 'queued' || state === 'running';
}

export function useConversionTargetsQuery(): UseQueryResult<Schemas['ConversionTargetsResponse']> {
  const { api } = useAccount();
  return useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: [...queryKeys.conversions, 'targets'],
    queryFn: ({ signal }) => unwrapResponse(api.GET('/convert/targets', { signal })),
    staleTime: TARGETS_STALE_TIME_MS,
  });
}

/** The recent conversions of a file, newest first. It polls while one is active. */
export function useConversionJobsQuery(sourceId: string): UseQueryResult<ConversionJob[]> {
  const { api } = useAccount();
  return useQuery({
    queryKey: buildJobsKey(sourceId),
    queryFn: async ({ signal }) => {
      const query = { source: sourceId };
      return (await unwrapResponse(api.GET('/convert', { params: { query }, signal }))).items;
    },
    refetchInterval: ({ state }) => (state.data?.some(isJobActive) ? POLL_INTERVAL_MS : false),
  });
}

export function useStartConversionMutation(
  sourceId: string,
): UseMutationResult<ConversionJob, Error, TargetFormat> {
  const { api } = useAccount();
  const { crypto } = useServices().adapters;
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (targetFormat) =>
      unwrapResponse(
        api.POST('/convert', { body: { id: generateUuid(crypto), sourceId, targetFormat } }),
      ),
    // After a lost reply the job may exist, so the list is read again on failure too.
    onSettled: () => queryClient.invalidateQueries({ queryKey: buildJobsKey(sourceId) }),
  });
}

function buildJobsKey(sourceId: string): string[] {
  return [...queryKeys.conversions, 'jobs', sourceId];
}
