import { t } from 'i18next';

import { MINUTE_MS } from './time-units';

function padToTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Formats a playback time: "0:07", "12:30", "1:02:03". */
export function formatDuration(durationMs: number): string {
  // A player reports NaN until it has read the file's header.
  const totalSeconds = Number.isFinite(durationMs) ? Math.max(0, Math.floor(durationMs / 1000)) : 0;
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padToTwoDigits(totalSeconds % 60);
  return hours > 0 ? `${hours}:${padToTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

/** Formats an estimate in its largest unit, and never below a minute: "4 min", "2 hours". */
export function formatTimeEstimate(durationMs: number): string {
  const minutes = Math.max(1, Math.round(durationMs / MINUTE_MS));
  if (minutes < 60) return t('common:duration.minutes', { count: minutes });
  const hours = Math.round(minutes / 60);
  if (hours < 24) return t('common:duration.hours', { count: hours });
  return t('common:duration.days', { count: Math.round(hours / 24) });
}
