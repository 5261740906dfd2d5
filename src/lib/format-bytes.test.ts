import { formatBytes } from './format-bytes';

describe('formatBytes', () => {
  it.each([
    [0, '0 B'],
    [999, '999 B'],
    [1000, '1 KB'],
    [712_400_000, '712 MB'],
    [1_900_000_000, '1.9 GB'],
    [2_000_000_000, '2 GB'],
    [52_440_000_000, '52.4 GB'],
    [2_000_000_000_000, '2 TB'],
  ])('formats %d bytes as %s', (sizeBytes, expected) => {
    expect(formatBytes(sizeBytes, 'en-US')).toBe(expected);
  });

  it('moves to the next unit when rounding reaches 1,000', () => {
    expect(formatBytes(999_600, 'en-US')).toBe('1 MB');
  });

  it('shows no fraction of a byte', () => {
    expect(formatBytes(12.4, 'en-US')).toBe('12 B');
  });

  it('uses the decimal separator of the locale', () => {
    expect(formatBytes(1_900_000_000, 'de-DE')).toBe('1,9 GB');
  });
});
