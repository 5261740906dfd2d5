import type {
  CandidateBucket,
  CandidatePage,
  CleanupCandidate,
  CleanupCategory,
} from '../../database/queries/cleanup-candidates';

/** A rule and the user's exceptions to it, so that it also covers candidates found later. */
export interface Selection {
  rule: 'suggested' | 'all' | 'none';
  overrides: ReadonlyMap<string, boolean>;
}

export interface SelectionSummary {
  selectedCount: number;
  /** The selected items that are backed up. Only these are offered for deletion. */
  removableCount: number;
  removableBytes: number;
  /** The selected items that wait for their backup. */
  queuedCount: number;
}

export function createSelection(rule: Selection['rule']): Selection {
  return { rule, overrides: new Map() };
}

/** Being large or old does not make a file unwanted, so those categories start empty. */
export function createInitialSelection(category: CleanupCategory): Selection {
  const isManual = category === 'large_videos' || category === 'old_downloads';
  return createSelection(isManual ? 'none' : 'suggested');
}

export function isCandidateSelected(
  { rule, overrides }: Selection,
  item: CleanupCandidate,
): boolean {
  return overrides.get(item.id) ?? (item.id !== item.referenceId && isSelectedByRule(rule, item));
}

function isSelectedByRule(
  rule: Selection['rule'],
  item: CleanupCandidate | CandidateBucket,
): boolean {
  if (rule === 'none') return false;
  if (rule === 'all') return true;
  return item.backupState === 'backed_up' && !item.isFavorite && item.localBytes > 0;
}

export function toggleCandidate(selection: Selection, item: CleanupCandidate): Selection {
  return toggleCandidates(selection, [item]);
}

/** Deselects `items` if any of them is selected, and otherwise selects them all. */
export function toggleCandidates(
  selection: Selection,
  items: readonly CleanupCandidate[],
): Selection {
  const hasSelectedItem = items.some((item) => isCandidateSelected(selection, item));
  const overrides = new Map(selection.overrides);
  for (const { id } of items) overrides.set(id, !hasSelectedItem);
  return { ...selection, overrides };
}

export function summarizeSelection(selection: Selection, page: CandidatePage): SelectionSummary {
  const summary = { selectedCount: 0, removableCount: 0, removableBytes: 0, queuedCount: 0 };
  function addItems(
    { backupState, localBytes }: CleanupCandidate | CandidateBucket,
    itemCount: number,
  ) {
    summary.selectedCount += itemCount;
    if (backupState === 'queued') summary.queuedCount += itemCount;
    if (backupState !== 'backed_up') return;
    summary.removableCount += itemCount;
    summary.removableBytes += localBytes;
  }

  for (const item of page.candidates) {
    if (isCandidateSelected(selection, item)) addItems(item, 1);
  }
  for (const bucket of page.remainder) {
    if (isSelectedByRule(selection.rule, bucket)) addItems(bucket, bucket.itemCount);
  }
  return summary;
}
