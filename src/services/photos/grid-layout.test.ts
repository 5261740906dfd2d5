import { buildGridRows, findRowIndex, getNextColumnCount, scaleColumnCount } from './grid-layout';

const MARCH = { month: '2026-03', tileCount: 5 };
const JANUARY = { month: '2026-01', tileCount: 12 };

it('gives each month a heading and enough rows for its tiles', () => {
  const rows = buildGridRows([MARCH, JANUARY], 4);

  expect(rows.map(({ tileIndex }) => tileIndex)).toEqual([null, 0, 4, null, 0, 4, 8]);
});

it('finds the same photo after the column count changes', () => {
  const rowIndex = findRowIndex([MARCH, JANUARY], { section: JANUARY, tileIndex: 8 }, 3);

  expect(buildGridRows([MARCH, JANUARY], 3)[rowIndex]).toEqual({ section: JANUARY, tileIndex: 6 });
});

it.each([
  [1.05, 4],
  [1.3, 3],
  [5, 2],
  [0.7, 6],
])('turns a pinch by %d on four columns into %d columns', (scale, expectedCount) => {
  expect(scaleColumnCount(4, scale)).toBe(expectedCount);
});

it('cycles from the densest grid to the sparsest', () => {
  expect(getNextColumnCount(6)).toBe(2);
});
