import { formatCount, formatPercent } from './format-number';

describe('formatCount', () => {
  it.each([
    ['en-US', '8,412'],
    ['de-DE', '8.412'],
  ])('groups digits for %s', (locale, expected) => {
    expect(formatCount(8412, locale)).toBe(expected);
  });
});

describe('formatPercent', () => {
  it.each([
    [0, '0%'],
    [0.716, '72%'],
    [1, '100%'],
  ])('formats %d as %s', (fraction, expected) => {
    expect(formatPercent(fraction, 'en-US')).toBe(expected);
  });

  it('does not round incomplete progress up to 100%', () => {
    expect(formatPercent(0.999, 'en-US')).toBe('99%');
  });
});
