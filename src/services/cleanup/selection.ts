import type { CleanupCandidate, CleanupCategory } from '../../database/queries/cleanup-candidates';

/** A rule and the user's exceptions to it, so that it also covers candidates found later. */
export interface Selection {
  rule: 'suggested' | 'all' | 'none';
  overrides: ReadonlyMap<string, boolean>;
}

export interface SelectionSummary {
  /** The selected items that are backed up. Only these are offered for deletion. */
  removableItems: CleanupCandidate[];
  removableBytes: number;
  /** The selected items without a known cloud copy. */
  blockedItems: CleanupCandidate[];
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
  return overrides.get(item.id) ?? isSelectedByRule(rule, item);
}

function isSelectedByRule(rule: Selection['rule'], item: CleanupCandidate): boolean {
  if (rule === 'none' || item.id === item.referenceId) return false;
  if (rule === 'all') return true;
  return item.backupState === 'backed_up' && !item.isFavorite && item.localBytes > 0;
}

export function toggleCandidate(selection: Selection, item: CleanupCandidate): Selection {
  const overrides = new Map(selection.overrides);
  overrides.set(item.id, !isCandidateSelected(selection, item));
  return { ...selection, overrides };
}

export function summarizeSelection(
  selection: Selection,
  candidates: readonly CleanupCandidate[],
): SelectionSummary {
  const summary: SelectionSummary = { removableItems: [], removableBytes: 0, blockedItems: [] };
  for (const item of candidates) {
    if (!isCandidateSelected(selection, item)) continue;
    if (item.backupState === 'backed_up') {
      summary.removableItems.push(item);
      summary.removableBytes += item.localBytes;
    } else {
      summary.blockedItems.push(item);
    }
  }
  return summary;
}
