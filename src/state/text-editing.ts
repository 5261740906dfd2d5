import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';

import { queryKeys } from './query-keys';
import { useAccount, useServices } from './services-context';
import { generateUuid } from '../lib/uuid';
import type { FileItem } from '../services/files/file-item';
import { saveTextFile } from '../services/viewer/text-editing';
import type { TextFile } from '../services/viewer/text-file';

export function useSaveTextMutation(file: FileItem): UseMutationResult<FileItem, Error, TextFile> {
  const { contentLoader, uploader } = useAccount();
  const { crypto, fileSystem } = useServices().adapters;
  const queryClient = useQueryClient();
  const lastAttempt = useRef<{ text: string; uploadId: string }>(null);

  return useMutation({
    mutationFn: (content) => {
      if (lastAttempt.current?.text !== content.text) {
        lastAttempt.current = { text: content.text, uploadId: generateUuid(crypto) };
      }
      const { uploadId } = lastAttempt.current;
      return saveTextFile({ contentLoader, fileSystem, uploader }, { file, content, uploadId });
    },
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: queryKeys.files }),
  });
}
