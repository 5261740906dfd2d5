import { splitIntoBatches } from '../../lib/batches';
import type { CleanupCandidate } from '../../state/cleanup';

export const COLUMN_COUNT = 3;

/** A group of duplicates or similar shots, or the ungrouped items of one month. */
export interface GridSection {
  firstItem: CleanupCandidate;
  items: CleanupCandidate[];
  sizeBytes: number;
}

interface GridRow {
  key: string;
  section: GridSection;
  isFirstInSection: boolean;
  items: CleanupCandidate[];
}

export function buildGridRows(candidates: readonly CleanupCandidate[]): GridRow[] {
  return splitIntoSections(candidates).flatMap((section) =>
    splitIntoBatches(section.items, COLUMN_COUNT).map((items, index) => ({
      key: `${section.firstItem.id}/${index}`,
      section,
      isFirstInSection: index === 0,
      items,
    })),
  );
}

/** Relies on the order of `candidates`: newest first, with the members of a group adjacent. */
function splitIntoSections(candidates: readonly CleanupCandidate[]): GridSection[] {
  const sections: GridSection[] = [];
  let section: GridSection | undefined;
  let monthStart = 0;
  for (const item of candidates) {
    const isEarlierMonth = item.referenceId === null && item.createdAt < monthStart;
    if (!section || item.referenceId !== section.firstItem.referenceId || isEarlierMonth) {
      section = { firstItem: item, items: [], sizeBytes: 0 };
      sections.push(section);
      if (item.referenceId === null) monthStart = getMonthStart(item.createdAt);
    }
    section.items.push(item);
    section.sizeBytes += item.localBytes;
  }
  return sections;
}

function getMonthStart(time: number): number {
  const date = new Date(time);
  return new Date(date.getFullYear(), date.getMonth()).getTime();
}
