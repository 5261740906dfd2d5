import {
  keepPreviousData,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { queryKeys } from './query-keys';
import { useAccount } from './services-context';
import {
  type CandidatePage,
  CLEANUP_CATEGORIES,
  type CleanupCandidate,
  type CleanupCategory,
} from '../database/queries/cleanup-candidates';
import type { CleanupItem } from '../database/queries/cleanup-items';
import type { RunState } from '../services/cleanup/cleanup-runner';
import type { ScannerState } from '../services/cleanup/cleanup-scanner';
import type { CleanupSuggestions } from '../services/cleanup/cleanup-service';
import type { BackupFailure } from '../services/cleanup/download-backup';

export { CLEANUP_CATEGORIES };
export type { CandidatePage, CleanupCandidate, CleanupCategory, CleanupItem };

const PAGE_SIZE = 900;

/** A category can hold the whole library, so only the part that the user has reached is loaded. */
export interface CandidateSource {
  query: UseQueryResult<CandidatePage>;
  loadMore: () => void;
  listAllCandidates: () => Promise<CleanupCandidate[]>;
}

export function useCleanupScan<Value>(selector: (state: ScannerState) => Value): Value {
  return useStore(useAccount().cleanup.scanner.store, selector);
}

/** While the caller is mounted, scans also find the cloud state of items that backup ignores. */
export function useBackupCheck(): void {
  const { scanner } = useAccount().cleanup;
  useEffect(() => {
    void scanner.setBackupCheckEnabled(true);
    return () => void scanner.setBackupCheckEnabled(false);
  }, [scanner]);
}

/** The totals read the whole index, so a covered screen passes false to stop refreshing them. */
export function useSuggestionsQuery(isVisible: boolean): UseQueryResult<CleanupSuggestions> {
  const { cleanup } = useAccount();
  return useQuery({
    queryKey: [...queryKeys.cleanup, 'suggestions'],
    queryFn: () => cleanup.getSuggestions(),
    subscribed: isVisible,
  });
}

export function useCandidateSource(category: CleanupCategory, minAgeDays: number): CandidateSource {
  const { cleanup } = useAccount();
  const queuedIds = useQueuedDownloadIds();
  const [list, setList] = useState({ category, minAgeDays, limit: PAGE_SIZE });
  if (list.category !== category || list.minAgeDays !== minAgeDays) {
    setList({ category, minAgeDays, limit: PAGE_SIZE });
  }
  const query = useQuery({
    queryKey: [...queryKeys.cleanup, 'candidates', list],
    queryFn: () => cleanup.getCandidatePage(list.category, list),
    select: useCallback((page: CandidatePage) => markQueued(page, new Set(queuedIds)), [queuedIds]),
    placeholderData: list.limit > PAGE_SIZE ? keepPreviousData : undefined,
    // A long list is too much to compare or to keep.
    structuralSharing: false,
    gcTime: 0,
  });
  const { candidates = [], remainder = [] } = query.data ?? {};

  return {
    query,
    loadMore() {
      if (remainder.length > 0) setList({ ...list, limit: candidates.length + PAGE_SIZE });
    },
    listAllCandidates: async () =>
      remainder.length > 0 ? cleanup.listCandidates(category, minAgeDays) : candidates,
  };
}

function markQueued(page: CandidatePage, queuedIds: Set<string>): CandidatePage {
  return {
    ...page,
    candidates: page.candidates.map((item) =>
      queuedIds.has(item.id) ? { ...item, backupState: 'queued' } : item,
    ),
  };
}

export function useQueuedDownloadIds(): readonly string[] {
  return useStore(useAccount().cleanup.downloadBackup.queuedIdsStore, ({ ids }) => ids);
}

export function useCleanupRun(): RunState {
  return useStore(useAccount().cleanup.runner.store);
}

export function useBackUpItemsMutation(): UseMutationResult<
  BackupFailure | null,
  Error,
  readonly CleanupItem[]
> {
  const { cleanup } = useAccount();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (items) => cleanup.backUpItems(items),
    onSettled: () => queryClient.invalidateQueries({ queryKey: queryKeys.cleanup }),
  });
}
