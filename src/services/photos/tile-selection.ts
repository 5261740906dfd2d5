import type { Tile } from './timeline';
import type { TimelineMonth } from '../../database/queries/timeline';
import type { TileFilter } from '../../database/queries/timeline-selection';

type TileKey = Pick<Tile, 'id' | 'month'>;

/** Whole months and the exceptions to them, so that selecting 100,000 photos loads no ids. */
export interface TileSelection {
  months: readonly string[];
  toggledTiles: readonly TileKey[];
}

export const EMPTY_SELECTION: TileSelection = { months: [], toggledTiles: [] };

export function selectMonths(months: readonly TimelineMonth[]): TileSelection {
  return { months: months.map(({ month }) => month), toggledTiles: [] };
}

export function isTileSelected({ months, toggledTiles }: TileSelection, tile: TileKey): boolean {
  return months.includes(tile.month) !== toggledTiles.some(({ id }) => id === tile.id);
}

export function toggleTile(selection: TileSelection, { id, month }: TileKey): TileSelection {
  const otherTiles = selection.toggledTiles.filter((tile) => tile.id !== id);
  const wasToggled = otherTiles.length < selection.toggledTiles.length;
  return { ...selection, toggledTiles: wasToggled ? otherTiles : [...otherTiles, { id, month }] };
}

export function isMonthSelected(selection: TileSelection, section: TimelineMonth): boolean {
  const toggledCount = selection.toggledTiles.filter(({ month }) => month === section.month).length;
  return toggledCount === (selection.months.includes(section.month) ? 0 : section.tileCount);
}

/** Selects the rest of a month that is partly selected. */
export function toggleMonth(selection: TileSelection, section: TimelineMonth): TileSelection {
  const otherMonths = selection.months.filter((month) => month !== section.month);
  return {
    months: isMonthSelected(selection, section) ? otherMonths : [...otherMonths, section.month],
    toggledTiles: selection.toggledTiles.filter(({ month }) => month !== section.month),
  };
}

export function toTileFilter({ months, toggledTiles }: TileSelection): TileFilter {
  return { months, toggledIds: toggledTiles.map(({ id }) => id) };
}

export function countSelectedTiles(
  selection: TileSelection,
  months: readonly TimelineMonth[],
): number {
  const monthTileCount = months
    .filter(({ month }) => selection.months.includes(month))
    .reduce((sum, { tileCount }) => sum + tileCount, 0);
  return selection.toggledTiles.reduce(
    (count, { month }) => count + (selection.months.includes(month) ? -1 : 1),
    monthTileCount,
  );
}
