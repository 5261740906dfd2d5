import { cacheByLocale } from './format-cache';

const getCountFormatter = cacheByLocale((locale) => new Intl.NumberFormat(locale));
const getPercentFormatter = cacheByLocale(
  (locale) => new Intl.NumberFormat(locale, { style: 'percent' }),
);

export function formatCount(count: number, locale?: string): string {
  return getCountFormatter(locale).format(count);
}

/** Formats a fraction as a whole percentage. A `fraction` below 1 is never rounded up to 100%. */
export function formatPercent(fraction: number, locale?: string): string {
  return getPercentFormatter(locale).format(fraction < 1 ? Math.min(fraction, 0.99) : fraction);
}
