import {
  keepPreviousData,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useStore } from 'zustand';

import { queryKeys } from './query-keys';
import { useAccount } from './services-context';
import type { AlbumSummary } from '../database/queries/albums';
import type { LibraryTotals, SelectionTotals } from '../database/queries/library-totals';
import type { MediaPermission } from '../interfaces/media-library';
import type { LibraryState } from '../services/library/library-service';

/** Null until the permission has been read. */
export function useMediaPermission(): MediaPermission | null {
  return useStore(useAccount().library.store, (state) => state.permission);
}

export function useScanState(): LibraryState['scanState'] {
  return useStore(useAccount().library.store, (state) => state.scanState);
}

export function useAlbumsQuery(): UseQueryResult<AlbumSummary[]> {
  const { library } = useAccount();
  return useQuery({
    queryKey: [...queryKeys.library, 'albums'],
    queryFn: () => library.listAlbums(),
  });
}

export function useLibraryTotalsQuery(): UseQueryResult<LibraryTotals> {
  const { library } = useAccount();
  return useQuery({
    queryKey: [...queryKeys.library, 'totals'],
    queryFn: () => library.getLibraryTotals(),
  });
}

export function useSelectionTotalsQuery(albumIds: string[]): UseQueryResult<SelectionTotals> {
  const { library } = useAccount();
  return useQuery({
    queryKey: [...queryKeys.library, 'selection-totals', albumIds],
    queryFn: () => library.getSelectionTotals(albumIds),
    placeholderData: keepPreviousData,
  });
}

export function useRequestMediaPermissionMutation(): UseMutationResult<
  MediaPermission,
  Error,
  void
> {
  const { library } = useAccount();
  return useMutation({ mutationFn: () => library.requestPermission() });
}

export function useScanLibraryMutation(): UseMutationResult<void, Error, void> {
  const { library } = useAccount();
  return useMutation({ mutationFn: () => library.scan() });
}
