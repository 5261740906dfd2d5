import type { FileActionSource } from './file-action';

/** The features that add entries to a file's menu, in the order of those entries. */
export function useFeatureActionSources(): FileActionSource[] {
  return [];
}
