import {
  countSelectedTiles,
  EMPTY_SELECTION,
  isMonthSelected,
  isTileSelected,
  selectMonths,
  toggleMonth,
  toggleTile,
} from './tile-selection';

const MARCH = { month: '2026-03', tileCount: 2 };
const JANUARY = { month: '2026-01', tileCount: 100_000 };
const FIRST_TILE = { id: 'first', month: MARCH.month };
const SECOND_TILE = { id: 'second', month: MARCH.month };

it('deselects one tile of a selected month', () => {
  const selection = toggleTile(selectMonths([MARCH, JANUARY]), FIRST_TILE);

  expect(isTileSelected(selection, FIRST_TILE)).toBe(false);
  expect(countSelectedTiles(selection, [MARCH, JANUARY])).toBe(100_001);
});

it('treats a month as selected once each of its tiles is', () => {
  const selection = toggleTile(toggleTile(EMPTY_SELECTION, FIRST_TILE), SECOND_TILE);

  expect(isMonthSelected(selection, MARCH)).toBe(true);
});

it('selects the rest of a partly selected month', () => {
  const selection = toggleMonth(toggleTile(EMPTY_SELECTION, FIRST_TILE), MARCH);

  expect(countSelectedTiles(selection, [MARCH, JANUARY])).toBe(2);
});

it('deselects a selected month', () => {
  expect(toggleMonth(selectMonths([MARCH]), MARCH)).toEqual(EMPTY_SELECTION);
});
