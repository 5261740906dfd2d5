import type { FileItem } from './file-item';
import { MINUTE_MS } from '../../lib/time-units';

/** Returns a date that, in the phone's time zone, reads as the clock did at the place of capture. */
export function getLocalCaptureTime({
  capturedAt,
  captureOffsetMinutes,
}: Pick<FileItem, 'capturedAt' | 'captureOffsetMinutes'>): Date | null {
  if (capturedAt === null) return null;
  if (captureOffsetMinutes === null) return new Date(capturedAt);
  const wallClockTime = new Date(Date.parse(capturedAt) + captureOffsetMinutes * MINUTE_MS);
  // Without its "Z", an ISO string is parsed as local time.
  return new Date(wallClockTime.toISOString().replace('Z', ''));
}
