import {
  keepPreviousData,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useStore } from 'zustand';

import { queryKeys } from './query-keys';
import { useAccount, useServices } from './services-context';
import type { QueuedUpload } from '../database/queries/queued-uploads';
import type { FileItem } from '../services/files/file-item';
import type { UploadProgress, UploadStatus } from '../services/transfers/upload-status';

export type { QueuedUpload };
export type PickerKind = 'media' | 'documents' | 'audio' | 'folder';
export type ListedState = 'failed' | 'queued' | 'completed';

const MAX_LISTED_UPLOADS = 200;

export function useUploadStatus<Value>(selector: (status: UploadStatus) => Value): Value {
  return useStore(useAccount().uploadQueue.statusStore, selector);
}

export function useUploadProgress<Value>(selector: (progress: UploadProgress) => Value): Value {
  return useStore(useAccount().uploadQueue.progressStore, selector);
}

/** Lists the oldest uploads of each state. */
export function useUploadsQuery(): UseQueryResult<Record<ListedState, QueuedUpload[]>> {
  const { uploadQueue } = useAccount();
  const revision = useUploadStatus((status) => status.revision);
  return useQuery({
    queryKey: [...queryKeys.uploads, revision],
    queryFn: async () => ({
      failed: await uploadQueue.listUploads('failed', MAX_LISTED_UPLOADS),
      completed: await uploadQueue.listUploads('completed', MAX_LISTED_UPLOADS),
      queued: await uploadQueue.listUploads('queued', MAX_LISTED_UPLOADS),
    }),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

/** Opens a system picker and queues the selection for `parentId`. */
export function usePickUploadsMutation(
  parentId: string | null,
): UseMutationResult<void, Error, PickerKind> {
  const { filePicker } = useServices().adapters;
  const { uploadQueue } = useAccount();
  return useMutation({
    async mutationFn(kind) {
      if (kind === 'folder') {
        return uploadQueue.enqueueTree(await filePicker.pickDirectoryTree(), parentId);
      }
      const mimeType = kind === 'audio' ? 'audio/*' : undefined;
      const files = await (kind === 'media'
        ? filePicker.pickMedia()
        : filePicker.pickDocuments({ mimeType, isMultiple: true }));
      return uploadQueue.enqueueFiles(files, parentId);
    },
  });
}

/** Resolves to false when the user cancels the picker. */
export function usePickReplacementMutation(): UseMutationResult<boolean, Error, FileItem> {
  const { filePicker } = useServices().adapters;
  const { uploadQueue } = useAccount();
  return useMutation({
    async mutationFn(file) {
      const [source] = await filePicker.pickDocuments({ isMultiple: false });
      if (source) await uploadQueue.enqueueReplacement(file, source);
      return source !== undefined;
    },
  });
}
