import {
  keepPreviousData,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { useScanState } from './library';
import { subscribeToRevision } from './query-invalidation';
import { queryKeys } from './query-keys';
import { useAccount } from './services-context';
import { throttleRefresh } from './throttle-refresh';
import type { TileState, TimelineMonth, TimelineTotals } from '../database/queries/timeline';
import type { SelectionFlags, TileFilter } from '../database/queries/timeline-selection';
import type { PhotoDeletion, Tile, TimelineOverview } from '../services/photos/timeline';

export type { TileFilter, TileState, TimelineMonth, TimelineTotals };

const REFRESH_INTERVAL_MS = 750;
/** Bounds the tiles in memory while the user scrolls through a whole library. */
const PAGE_CACHE_TIME_MS = 20_000;
const MIRROR_KEY = [...queryKeys.photoSync, 'mirror'];

/** Keeps the timeline current while `isActive`. The result is the state of the cloud's side. */
export function useTimelineSyncQuery(isActive: boolean): UseQueryResult<null> {
  const { backup, changeFeed, library, timeline } = useAccount();
  const queryClient = useQueryClient();
  const scanState = useScanState();

  useEffect(() => {
    if (!isActive) return;
    const refreshTimeline = throttleRefresh(queryClient, queryKeys.timeline, REFRESH_INTERVAL_MS);
    const subscriptions = [
      subscribeToRevision(library.store, refreshTimeline),
      subscribeToRevision(backup.statusStore, refreshTimeline),
      subscribeToRevision(timeline.mirror.store, refreshTimeline),
      changeFeed.addListener(throttleRefresh(queryClient, MIRROR_KEY, REFRESH_INTERVAL_MS)),
    ];
    refreshTimeline();
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [isActive, backup, changeFeed, library, timeline, queryClient]);

  const mirrorQuery = useQuery({
    queryKey: MIRROR_KEY,
    async queryFn() {
      await timeline.mirror.synchronize();
      // Success then means that the tiles are current, so an empty timeline really is empty.
      await queryClient.invalidateQueries({ queryKey: queryKeys.timeline });
      return null;
    },
    enabled: isActive,
  });
  useQuery({
    queryKey: [...queryKeys.photoSync, 'possible-copies'],
    queryFn: ({ signal }) => timeline.checkPossibleCopies(signal).then(() => null),
    // Unsubscribing aborts `signal`, so hashing stops when the user leaves the timeline.
    subscribed: isActive,
    enabled: scanState === 'finished' && mirrorQuery.isSuccess && !mirrorQuery.isFetching,
  });
  return mirrorQuery;
}

export function useTimelineOverviewQuery(): UseQueryResult<TimelineOverview> {
  const { timeline } = useAccount();
  return useQuery({
    queryKey: [...queryKeys.timeline, 'overview'],
    queryFn: () => timeline.getOverview(),
  });
}

export function useTilePageQuery(month: string, pageIndex: number): UseQueryResult<Tile[]> {
  const { timeline } = useAccount();
  return useQuery({
    queryKey: [...queryKeys.timeline, 'tiles', month, pageIndex],
    queryFn: () => timeline.listTiles(month, pageIndex),
    // Every row of a page observes it, and would otherwise refetch it when it scrolls into view.
    staleTime: Infinity,
    gcTime: PAGE_CACHE_TIME_MS,
  });
}

export function useSelectionFlagsQuery(filter: TileFilter): UseQueryResult<SelectionFlags> {
  const { timeline } = useAccount();
  return useQuery({
    queryKey: [...queryKeys.timeline, 'selection', filter],
    queryFn: () => timeline.getSelectionFlags(filter),
    placeholderData: keepPreviousData,
  });
}

/** `onError` is given here because a callback of `mutate` is dropped once its caller unmounts. */
export function usePhotoDeletionMutation(
  operation: 'trashPhotos' | 'restorePhotos',
  onError: (error: Error) => void,
): UseMutationResult<void, Error, PhotoDeletion> {
  const { timeline } = useAccount();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (deletion) => timeline[operation](deletion),
    onError,
    onSettled: () => void queryClient.invalidateQueries({ queryKey: MIRROR_KEY }),
  });
}
