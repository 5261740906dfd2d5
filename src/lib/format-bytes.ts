import { cacheByLocale } from './format-cache';

const UNITS = ['B', 'KB', 'MB', 'GB', 'TB'];
const UNIT_FACTOR = 1000;

const getFormatter = cacheByLocale(
  (locale) => new Intl.NumberFormat(locale, { maximumFractionDigits: 1 }),
);

/** Formats a size in decimal units, with at most one decimal below 100: "0 B", "1.9 GB", "712 MB". */
export function formatBytes(sizeBytes: number, locale?: string): string {
  let value = sizeBytes;
  let unitIndex = 0;
  while (Math.round(value) >= UNIT_FACTOR && unitIndex < UNITS.length - 1) {
    value /= UNIT_FACTOR;
    unitIndex += 1;
  }
  const displayedValue = value < 100 && unitIndex > 0 ? value : Math.round(value);
  return `${getFormatter(locale).format(displayedValue)} ${UNITS[unitIndex]}`;
}
