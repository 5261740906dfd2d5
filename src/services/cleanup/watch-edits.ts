import type { CleanupDependencies } from './cleanup-dependencies';
import { type ItemSnapshot, readPhoneVersions } from './phone-snapshots';
import { CoalescingTask } from '../../lib/coalescing-task';

/**
 * Notes which items change while the system dialog is open, because a deleted item cannot be read.
 * Returns a function that stops watching and resolves to their ids.
 */
export function watchEdits(
  { adapters }: CleanupDependencies,
  snapshots: readonly ItemSnapshot[],
): () => Promise<Set<string>> {
  const items = snapshots.map(({ item }) => item);
  const editedIds = new Set<string>();
  const comparisonTask = new CoalescingTask(async () => {
    const versions = await readPhoneVersions(adapters, items);
    for (const { item, versionTag } of snapshots) {
      const version = versions.get(item.id);
      if (version && version.tag !== versionTag) editedIds.add(item.id);
    }
  });
  const unsubscribe = adapters.mediaLibrary.addChangeListener(() => {
    comparisonTask
      .requestRun()
      .catch((error: unknown) => console.warn('Reading versions during the dialog failed', error));
  });

  return async () => {
    unsubscribe();
    await comparisonTask.waitUntilIdle();
    return editedIds;
  };
}
