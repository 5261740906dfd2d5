import type { TimelineMonth } from '../../database/queries/timeline';

/** Six columns keep a tile over 44 points wide on a 320-point screen. */
const COLUMN_COUNTS = [2, 3, 4, 6];
export const DEFAULT_COLUMN_COUNT = 4;

/** A month's heading if `tileIndex` is null, otherwise its tiles from that index on. */
export interface GridRow {
  section: TimelineMonth;
  tileIndex: number | null;
}

/** Needs only the count of each month. A row loads its tiles when it is shown. */
export function buildGridRows(months: readonly TimelineMonth[], columnCount: number): GridRow[] {
  const rows: GridRow[] = [];
  for (const section of months) {
    rows.push({ section, tileIndex: null });
    for (let tileIndex = 0; tileIndex < section.tileCount; tileIndex += columnCount) {
      rows.push({ section, tileIndex });
    }
  }
  return rows;
}

/** Returns the index of the row that holds the first tile of `row` in a grid of `columnCount`. */
export function findRowIndex(
  months: readonly TimelineMonth[],
  { section, tileIndex }: GridRow,
  columnCount: number,
): number {
  const headingIndex = months
    .filter(({ month }) => month > section.month)
    .reduce((rowCount, { tileCount }) => rowCount + 1 + Math.ceil(tileCount / columnCount), 0);
  return tileIndex === null ? headingIndex : headingIndex + 1 + Math.floor(tileIndex / columnCount);
}

/** Returns the column count whose tiles are nearest in size to the current ones times `scale`. */
export function scaleColumnCount(columnCount: number, scale: number): number {
  const getDistance = (count: number) => Math.abs(Math.log((count * scale) / columnCount));
  return COLUMN_COUNTS.reduce((nearest, count) =>
    getDistance(count) < getDistance(nearest) ? count : nearest,
  );
}

export function getNextColumnCount(columnCount: number): number {
  return COLUMN_COUNTS.find((count) => count > columnCount) ?? Math.min(...COLUMN_COUNTS);
}
