import { formatBytes } from './format-bytes';

/** Formats the first size of "1.9 GB of 2 GB". It reads as the total only when nothing is left. */
export function formatUsedBytes(usedBytes: number, totalBytes: number): string {
  const usedSize = formatBytes(usedBytes);
  if (usedBytes >= totalBytes || usedSize !== formatBytes(totalBytes)) return usedSize;

  // formatBytes shows two significant digits below 10 units, and three from there on.
  const digitCount = String(usedBytes).length;
  const significantDigitCount = digitCount % 3 === 1 ? 2 : 3;
  const stepBytes = 10 ** (digitCount - significantDigitCount);
  return formatBytes(usedBytes - (usedBytes % stepBytes));
}
