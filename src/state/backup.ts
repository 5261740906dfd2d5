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
import type { BackupItem, BackupListName, SkipReason } from '../database/queries/backup-items';
import type { BackupSettings } from '../database/queries/backup-settings';
import type { BackupStatus } from '../services/backup/backup-status';

export type { BackupItem, BackupSettings, SkipReason };

export function useBackupStatus<Value>(selector: (status: BackupStatus) => Value): Value {
  return useStore(useAccount().backup.statusStore, selector);
}

export function useBackupSettings(): BackupSettings {
  return useStore(useAccount().backup.settingsStore);
}

/** Undefined unless the asset is being uploaded now. */
export function useUploadedBytes(assetId: string): number | undefined {
  return useStore(useAccount().backup.progressStore, (progress) => progress[assetId]);
}

/** The newest `limit` items of `listName`. */
export function useBackupItemsQuery(
  listName: BackupListName,
  limit: number,
): UseQueryResult<BackupItem[]> {
  const { backup } = useAccount();
  return useQuery({
    queryKey: [...queryKeys.backup, 'items', listName, limit],
    queryFn: () => backup.listItems(listName, limit),
    placeholderData: keepPreviousData,
  });
}

export function useUpdateBackupSettingsMutation(): UseMutationResult<
  void,
  Error,
  Partial<BackupSettings>
> {
  const { backup } = useAccount();
  return useMutation({ mutationFn: (changes) => backup.updateSettings(changes) });
}

export function useBackUpAssetsMutation(): UseMutationResult<void, Error, string[]> {
  const { backup } = useAccount();
  return useMutation({ mutationFn: (assetIds) => backup.backUpAssets(assetIds) });
}

export function useRetryBackupMutation(): UseMutationResult<void, Error, void> {
  const { backup } = useAccount();
  return useMutation({ mutationFn: () => backup.retryFailures() });
}
