import type { FileActionSource } from './file-action';
import { useConvertActions } from '../../convert/use-convert-actions';
import { useDownloadActions } from '../../downloads/use-download-actions';
import { useLockActionSource } from '../../private-area/use-lock-action-source';
import { useSaveActionSource } from '../../save-to-phone/use-save-action-source';
import { useShareActions } from '../../sharing/use-share-actions';
import { useVersionActions } from '../../versions/use-version-actions';

/** The features that add entries to a file's menu, in the order of those entries. */
export function useFeatureActionSources(): FileActionSource[] {
  return [
    useShareActions(),
    useSaveActionSource(),
    useDownloadActions(),
    useConvertActions(),
    useLockActionSource(),
    useVersionActions(),
  ];
}
