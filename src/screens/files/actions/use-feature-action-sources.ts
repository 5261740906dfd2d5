import type { FileActionSource } from './file-action';
import { useConvertActions } from '../../convert/use-convert-actions';
import { useDownloadActions } from '../../downloads/use-download-actions';
import { useSaveActionSource } from '../../save-to-phone/use-save-action-source';

/** The features that add entries to a file's menu, in the order of those entries. */
export function useFeatureActionSources(): FileActionSource[] {
  return [useSaveActionSource(), useDownloadActions(), useConvertActions()];
}
