import { calculateBatchLimitBytes } from './batch-limits';
import { PART_SIZE_BYTES } from './parts';

it('keeps a batch within one part on a slow link', () => {
  expect(calculateBatchLimitBytes(3_000_000, 20_000)).toBeLessThanOrEqual(PART_SIZE_BYTES);
});

it('sizes a batch to take two seconds', () => {
  expect(calculateBatchLimitBytes(3_000_000, 500)).toBe(12_000_000);
});

it("keeps a batch within the server's limit of two parts", () => {
  expect(calculateBatchLimitBytes(3_000_000, 0)).toBeLessThanOrEqual(2 * PART_SIZE_BYTES);
});
