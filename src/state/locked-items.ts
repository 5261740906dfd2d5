import {
  useMutation,
  type UseMutationResult,
  useMutationState,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback, useEffect, useRef, useState } from 'react';

import { DECRYPTED_KEY, usePrivateContext } from './private-area';
import { queryKeys } from './query-keys';
import type { FileItem } from '../services/files/file-item';
import {
  fetchThumbnailUri,
  restoreLockedItems,
  trashLockedItems,
} from '../services/private-area/item-operations';
import type { LockedItem } from '../services/private-area/locked-item';
import { listLockedFolder, listLockedTrash } from '../services/private-area/locked-listings';
import { listInterruptedItems } from '../services/private-area/locking-plan';
import { createLockingReview, type LockingReview } from '../services/private-area/locking-review';
import type { PrivateContext } from '../services/private-area/private-context';
import type { TransferOptions, TransferProgress } from '../services/private-area/transfer-run';

const LISTINGS_KEY = [...DECRYPTED_KEY, 'listing'];
const THUMBNAIL_GC_TIME_MS = 30_000;
const INITIAL_PROGRESS: TransferProgress = { fraction: 0, finishedCount: 0, totalCount: 0 };
const TRASH_OPERATIONS = { trash: trashLockedItems, restore: restoreLockedItems };

type TrashOperationName = keyof typeof TRASH_OPERATIONS;

export function useLockedFolderQuery(folderId: string | null): UseQueryResult<LockedItem[]> {
  const context = usePrivateContext();
  return useQuery({
    queryKey: [...LISTINGS_KEY, 'folder', folderId],
    queryFn: () => listLockedFolder(context, folderId),
    select: usePendingItemFilter('trash'),
  });
}

export function useLockedTrashQuery(): UseQueryResult<LockedItem[]> {
  const context = usePrivateContext();
  return useQuery({
    queryKey: [...LISTINGS_KEY, 'trash'],
    queryFn: () => listLockedTrash(context),
    select: usePendingItemFilter('restore'),
  });
}

/** The items leave their listing at once, and return if the operation fails. */
export function useLockedTrashMutation(
  operationName: TrashOperationName,
): UseMutationResult<void, Error, readonly LockedItem[]> {
  const context = usePrivateContext();
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey: [...DECRYPTED_KEY, operationName],
    mutationFn: (items) => TRASH_OPERATIONS[operationName](context, items),
    // The promise keeps the mutation pending, and its items hidden, until the refetch ends.
    onSettled: () => queryClient.invalidateQueries({ queryKey: LISTINGS_KEY }),
  });
}

function usePendingItemFilter(operationName: TrashOperationName) {
  const pendingIdLists = useMutationState({
    filters: { mutationKey: [...DECRYPTED_KEY, operationName], status: 'pending' },
    select: ({ state }) => (state.variables as readonly LockedItem[]).map(({ id }) => id),
  });
  return useCallback(
    (items: LockedItem[]) => {
      const pendingIds = new Set(pendingIdLists.flat());
      return items.filter(({ id }) => !pendingIds.has(id));
    },
    [pendingIdLists],
  );
}

export function useInterruptedItemsQuery(): UseQueryResult<FileItem[]> {
  const context = usePrivateContext();
  return useQuery({
    queryKey: [...LISTINGS_KEY, 'interrupted'],
    queryFn: ({ signal }) => listInterruptedItems(context, signal),
  });
}

export function useLockedThumbnailUri(item: LockedItem): string | null {
  const context = usePrivateContext();
  const { data } = useQuery({
    queryKey: [...DECRYPTED_KEY, 'thumbnail', item.id],
    queryFn: () => fetchThumbnailUri(context, item),
    enabled: item.hasThumbnail,
    staleTime: Infinity,
    gcTime: THUMBNAIL_GC_TIME_MS,
  });
  return data ?? null;
}

/** It is fetched once, so that the user confirms exactly what the screen shows. */
export function useLockingReviewQuery(itemIds: readonly string[]): UseQueryResult<LockingReview> {
  const context = usePrivateContext();
  return useQuery({
    queryKey: [...DECRYPTED_KEY, 'review', itemIds],
    queryFn: ({ signal }) => createLockingReview(context, itemIds, signal),
    staleTime: Infinity,
    gcTime: 0,
  });
}

/** Refreshes the listings and the plan afterwards, also when `operation` fails halfway. */
export function usePrivateMutation<Variables, Result>(
  operation: (context: PrivateContext, variables: Variables) => Promise<Result>,
): UseMutationResult<Result, Error, Variables> {
  const context = usePrivateContext();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables) => operation(context, variables),
    onSettled() {
      void queryClient.invalidateQueries({ queryKey: LISTINGS_KEY });
      void queryClient.invalidateQueries({ queryKey: queryKeys.plan });
    },
  });
}

interface TransferMutation<Variables, Result> {
  mutation: UseMutationResult<Result, Error, Variables>;
  progress: TransferProgress;
  cancelTransfer: () => void;
}

/** A `usePrivateMutation` that reports progress. Unmounting cancels it. */
export function useTransferMutation<Variables, Result>(
  operation: (
    context: PrivateContext,
    variables: Variables,
    options: TransferOptions,
  ) => Promise<Result>,
): TransferMutation<Variables, Result> {
  const [progress, setProgress] = useState(INITIAL_PROGRESS);
  const controllerRef = useRef<AbortController>(null);
  const cancelTransfer = useCallback(() => controllerRef.current?.abort(), []);
  useEffect(() => cancelTransfer, [cancelTransfer]);

  const mutation = usePrivateMutation((context, variables: Variables) => {
    controllerRef.current = new AbortController();
    setProgress(INITIAL_PROGRESS);
    return operation(context, variables, {
      signal: controllerRef.current.signal,
      onProgress: setProgress,
    });
  });
  return { mutation, progress, cancelTransfer };
}
