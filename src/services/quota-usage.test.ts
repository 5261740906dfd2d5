import { getQuotaUsage } from './quota-usage';

it.each([
  [899, 'normal'],
  [900, 'almost_full'],
  [1_000, 'full'],
])('rates %i of 1,000 bytes as %s', (usedBytes, expectedLevel) => {
  expect(getQuotaUsage({ usedBytes, quotaBytes: 1_000 }).level).toBe(expectedLevel);
});

it('reports no negative free space over the quota', () => {
  const usage = getQuotaUsage({ usedBytes: 5_000, quotaBytes: 1_000 });

  expect(usage).toEqual({ level: 'full', usedFraction: 1, freeBytes: 0 });
});
