import type { FileActionSource } from './file-action';
import { useConvertActions } from '../../convert/use-convert-actions';
import { useDownloadActions } from '../../downloads/use-download-actions';
import { useLockActions } from '../../private-area/use-lock-actions';
import { useSaveActions } from '../../save-to-phone/use-save-actions';
import { useShareActions } from '../../sharing/use-share-actions';
import { useVersionActions } from '../../versions/use-version-actions';

/** The features that add entries to a file's menu, in the order of those entries. */
export function useFeatureActionSources(): FileActionSource[] {
  return [
    useShareActions(),
    useSaveActions(),
    useDownloadActions(),
    useConvertActions(),
    useLockActions(),
    useVersionActions(),
  ];
}
