import { t } from 'i18next';

import { cacheByLocale } from './format-cache';
import { MINUTE_MS } from './time-units';

/** A Date, an ISO 8601 string, or milliseconds since the epoch. */
type DateInput = Date | string | number;

const RELATIVE_AGE_LIMIT_DAYS = 7;

function createDateFormatter(options: Intl.DateTimeFormatOptions) {
  const getFormatter = cacheByLocale((locale) => new Intl.DateTimeFormat(locale, options));
  return (date: DateInput, locale?: string): string => getFormatter(locale).format(new Date(date));
}

const dateOptions = { year: 'numeric', month: 'short', day: 'numeric' } as const;

/** "Dec 28, 2026" */
export const formatDate = createDateFormatter(dateOptions);

/** "Dec 28, 2026, 6:42 PM" */
export const formatDateTime = createDateFormatter({
  ...dateOptions,
  hour: 'numeric',
  minute: '2-digit',
});

/** "December 2026" */
export const formatMonth = createDateFormatter({ year: 'numeric', month: 'long' });

/** Formats `date` relative to `nowMs` ("5 min ago") for 7 days, and as a date after that. */
export function formatAge(date: DateInput, nowMs: number = Date.now()): string {
  const minutes = Math.floor((nowMs - new Date(date).getTime()) / MINUTE_MS);
  const hours = Math.floor(minutes / 60);
  const days = Math.floor(hours / 24);

  // Hermes has no Intl.RelativeTimeFormat, so the wording comes from the translations.
  if (minutes < 1) return t('common:age.now');
  if (hours < 1) return t('common:age.minutes', { count: minutes });
  if (days < 1) return t('common:age.hours', { count: hours });
  if (days < RELATIVE_AGE_LIMIT_DAYS) return t('common:age.days', { count: days });
  return formatDate(date);
}
