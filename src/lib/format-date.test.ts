import '../locales/i18n';

import { formatAge, formatDate, formatDateTime, formatMonth } from './format-date';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './time-units';

const date = new Date(2026, 11, 28, 18, 42);

describe('date formats', () => {
  it.each([
    ['en-US', 'Dec 28, 2026'],
    ['en-GB', '28 Dec 2026'],
  ])('orders the parts of a date for %s', (locale, expected) => {
    expect(formatDate(date, locale)).toBe(expected);
  });

  it('shows an ISO timestamp in local time', () => {
    expect(formatDateTime(date.toISOString(), 'en-GB')).toBe('28 Dec 2026, 18:42');
  });

  it('names the month in the language of the locale', () => {
    expect(formatMonth(date, 'de-DE')).toBe('Dezember 2026');
  });
});

describe('formatAge', () => {
  it.each([
    [MINUTE_MS - 1, 'Just now'],
    [MINUTE_MS, '1 min ago'],
    [HOUR_MS, '1 hour ago'],
    [DAY_MS - 1, '23 hours ago'],
    [DAY_MS, '1 day ago'],
    [7 * DAY_MS - 1, '6 days ago'],
  ])('formats an age of %d ms as "%s"', (ageMs, expected) => {
    expect(formatAge(date, date.getTime() + ageMs)).toBe(expected);
  });

  it('shows the date from 7 days on', () => {
    expect(formatAge(date, date.getTime() + 7 * DAY_MS)).toBe(formatDate(date));
  });

  it('treats a timestamp ahead of the device clock as now', () => {
    expect(formatAge(date, date.getTime() - HOUR_MS)).toBe('Just now');
  });
});
