import type { Schemas } from '../../api/types';

export type DuplicateGroup = Schemas['DuplicateGroup'];
type DuplicateFile = Schemas['DuplicateFile'];

/** True when another intact copy in `group` is unselected. */
export function canSelectCopy(
  group: DuplicateGroup,
  fileId: string,
  selectedIds: ReadonlySet<string>,
): boolean {
  return group.files.some(
    ({ id, isCorrupt }) => id !== fileId && !isCorrupt && !selectedIds.has(id),
  );
}

/** Skips a group whose kept copy has disappeared since the selection was made. */
export function listSelectedCopies(
  groups: readonly DuplicateGroup[],
  selectedIds: ReadonlySet<string>,
): DuplicateFile[] {
  return groups.flatMap((group) =>
    group.files.filter(({ id }) => selectedIds.has(id) && canSelectCopy(group, id, selectedIds)),
  );
}

/** Keeps the first copy of each group, and any copy that is shared with other people. */
export function selectExtraCopies(groups: readonly DuplicateGroup[]): Set<string> {
  const extraCopies = groups.flatMap(({ files }) => files.slice(1));
  return new Set(extraCopies.filter(({ isShared }) => !isShared).map(({ id }) => id));
}
