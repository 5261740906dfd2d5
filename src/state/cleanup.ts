import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { useStore } from 'zustand';

import { queryKeys } from './query-keys';
import { useAccount } from './services-context';
import {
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
export type { CleanupCandidate, CleanupCategory, CleanupItem };

export function useCleanupScan<Selection>(select: (state: ScannerState) => Selection): Selection {
  return useStore(useAccount().cleanup.scanner.store, select);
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

export function useCandidatesQuery(
  category: CleanupCategory,
  minAgeDays: number,
): UseQueryResult<CleanupCandidate[]> {
  const { cleanup } = useAccount();
  const { ids } = useStore(cleanup.downloadBackup.queuedIdsStore);
  return useQuery({
    queryKey: [...queryKeys.cleanup, 'candidates', category, minAgeDays],
    queryFn: () => cleanup.listCandidates(category, minAgeDays),
    select: useCallback((items: CleanupCandidate[]) => markQueued(items, new Set(ids)), [ids]),
    // A list can hold the whole library, which is too much to compare or to keep.
    structuralSharing: false,
    gcTime: 0,
  });
}

function markQueued(items: CleanupCandidate[], queuedIds: Set<string>): CleanupCandidate[] {
  return items.map((item) => (queuedIds.has(item.id) ? { ...item, backupState: 'queued' } : item));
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
