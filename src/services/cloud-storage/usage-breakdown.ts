import type { Schemas } from '../../api/types';

export type UsageCategory = Exclude<Schemas['FileCategory'], 'folder'>;

export type UsageEntry =
  | { kind: UsageCategory; sizeBytes: number; fileCount: number }
  | { kind: 'locked' | 'versions' | 'trash'; sizeBytes: number };

/** Returns everything that counts toward the quota, largest first. */
export function listUsageEntries(usage: Schemas['UsageResponse']): UsageEntry[] {
  const categoryEntries = usage.categories.flatMap(({ category, ...totals }): UsageEntry[] =>
    category === 'folder' ? [] : [{ kind: category, ...totals }],
  );
  const otherEntries: UsageEntry[] = [
    { kind: 'locked', sizeBytes: usage.lockedBytes },
    { kind: 'versions', sizeBytes: usage.versionBytes },
    { kind: 'trash', sizeBytes: usage.trashBytes },
  ];
  return [...categoryEntries, ...otherEntries.filter(({ sizeBytes }) => sizeBytes > 0)].sort(
    (left, right) => right.sizeBytes - left.sizeBytes,
  );
}
