import {
  onlineManager,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { queryKeys } from './query-keys';
import { useServices } from './services-context';
import type { DiskSpace } from '../interfaces/file-system';
import type { NotificationPermission } from '../interfaces/notifications';

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

export function useDiskSpaceQuery(): UseQueryResult<DiskSpace> {
  const { fileSystem } = useServices().adapters;
  return useQuery({
    queryKey: [...queryKeys.device, 'disk-space'],
    queryFn: () => fileSystem.getDiskSpace(),
  });
}

export function useRequestNotificationPermissionMutation(): UseMutationResult<
  NotificationPermission,
  Error,
  void
> {
  const { notifications } = useServices().adapters;
  return useMutation({ mutationFn: () => notifications.requestPermission() });
}
