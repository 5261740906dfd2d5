import { getDaysUntilPurge } from './trash-retention';

it.each([
  ['2026-02-28T12:00:00Z', 30],
  ['2026-03-01T23:00:00Z', 30],
  ['2026-03-02T12:00:00Z', 29],
  ['2026-04-15T12:00:00Z', 1],
])('at %s, an item trashed on 1 March has %i days left', (now, expectedDays) => {
  expect(getDaysUntilPurge('2026-03-01T12:00:00Z', Date.parse(now))).toBe(expectedDays);
});
