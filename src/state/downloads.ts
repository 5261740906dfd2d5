import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { queryKeys } from './query-keys';
import { useAccount } from './services-context';
import type { DownloadTotals } from '../database/queries/downloads';
import type { OfflineState } from '../services/downloads/offline-state';
import type { FileItem } from '../services/files/file-item';

export function useOfflineState<Value>(selector: (state: OfflineState) => Value): Value {
  return useStore(useAccount().offlineFiles.store, selector);
}

export function useDownloadTotalsQuery(): UseQueryResult<DownloadTotals> {
  const { downloads } = useAccount();
  const revision = useOfflineState((state) => state.revision);
  return useQuery({
    queryKey: [...queryKeys.downloads, 'totals', revision],
    queryFn: () => downloads.getTotals(),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

export function useOfflineChildrenQuery(folderId: string): UseQueryResult<FileItem[]> {
  const { offlineFiles } = useAccount();
  const listingRevision = useOfflineState((state) => state.listingRevision);
  return useQuery({
    queryKey: [...queryKeys.downloads, 'children', folderId, listingRevision],
    queryFn: () => offlineFiles.listChildren(folderId),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}
