import { DAY_MS } from '../../lib/time-units';

const RETENTION_DAYS = 30;

/** Counts a started day as a whole one, so an item that is still listed has at least 1. */
export function getDaysUntilPurge(trashedAt: string, nowMs: number = Date.now()): number {
  const elapsedDays = Math.max(0, Math.floor((nowMs - Date.parse(trashedAt)) / DAY_MS));
  return Math.max(1, RETENTION_DAYS - elapsedDays);
}
