import {
  keepPreviousData,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useDiskSpaceQuery } from './device';
import { useLibraryTotalsQuery, useMediaPermission } from './library';
import { queryKeys } from './query-keys';
import { useAccount, useServices } from './services-context';
import type { CleanupItem } from '../database/queries/cleanup-items';
import type { MediaAsset } from '../interfaces/media-library';
import type { StorageSource } from '../interfaces/phone-storage';
import { canReadLibrary } from '../services/media-permission';
import {
  buildBreakdown,
  listSource,
  type SourceListing,
  type StorageBreakdown,
} from '../services/phone-storage/storage-breakdown';

interface BreakdownQuery {
  data: StorageBreakdown | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

/** It refetches when the app returns from the system settings, where access is granted. */
export function useSourceListingQuery(source: StorageSource): UseQueryResult<SourceListing> {
  const { phoneStorage } = useServices().adapters;
  return useQuery({
    queryKey: [...queryKeys.device, 'storage', source],
    queryFn: () => listSource(phoneStorage, source),
  });
}

export function useBreakdownQuery(): BreakdownQuery {
  const permission = useMediaPermission();
  const diskSpace = useDiskSpaceQuery();
  const totals = useLibraryTotalsQuery();
  const apps = useSourceListingQuery('apps');
  const audio = useSourceListingQuery('audio');
  const downloads = useSourceListingQuery('downloads');
  const queries = [diskSpace, totals, apps, audio, downloads];

  return {
    data:
      permission && diskSpace.data && totals.data && apps.data && audio.data && downloads.data
        ? buildBreakdown({
            diskSpace: diskSpace.data,
            libraryTotals: canReadLibrary(permission) ? totals.data : null,
            listings: { apps: apps.data, audio: audio.data, downloads: downloads.data },
          })
        : undefined,
    error: queries.find((query) => query.error)?.error ?? null,
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}

export function useLargestAssetsQuery(
  mediaType: MediaAsset['mediaType'],
  limit: number,
): UseQueryResult<CleanupItem[]> {
  const { library } = useAccount();
  return useQuery({
    queryKey: [...queryKeys.library, 'largest', mediaType, limit],
    queryFn: () => library.listLargestAssets(mediaType, limit),
    placeholderData: keepPreviousData,
  });
}

export function useRequestSourceAccessMutation(): UseMutationResult<void, Error, StorageSource> {
  const { phoneStorage } = useServices().adapters;
  const { scanner } = useAccount().cleanup;
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (source) => phoneStorage.requestAccess(source),
    onSuccess: () => {
      void scanner.scan();
      return queryClient.invalidateQueries({ queryKey: queryKeys.device });
    },
  });
}
