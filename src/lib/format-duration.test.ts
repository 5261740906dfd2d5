import '../locales/i18n';

import { formatDuration, formatTimeEstimate } from './format-duration';

describe('formatDuration', () => {
  it.each([
    [7900, '0:07'],
    [750_000, '12:30'],
    [3_723_000, '1:02:03'],
    [-500, '0:00'],
    [NaN, '0:00'],
  ])('formats %d ms as %s', (durationMs, expected) => {
    expect(formatDuration(durationMs)).toBe(expected);
  });
});

describe('formatTimeEstimate', () => {
  it.each([
    [5000, '1 min'],
    [240_000, '4 min'],
    [3_590_000, '1 hour'],
    [172_800_000, '2 days'],
  ])('formats %d ms as %s', (durationMs, expected) => {
    expect(formatTimeEstimate(durationMs)).toBe(expected);
  });
});
