import { formatUsedBytes } from './format-used-bytes';

it.each([
  [1_950_000_000, 2e9, '1.9 GB'],
  [199_900_000_000, 200e9, '199 GB'],
  [1_999_999_999_999, 2e12, '1.9 TB'],
])('does not round %d up to the total of %d', (usedBytes, totalBytes, expected) => {
  expect(formatUsedBytes(usedBytes, totalBytes)).toBe(expected);
});

it('reads as the total when nothing is left', () => {
  expect(formatUsedBytes(2e9, 2e9)).toBe('2 GB');
});

it('rounds to the nearest value away from the total', () => {
  expect(formatUsedBytes(1_260_000_000, 2e9)).toBe('1.3 GB');
});
