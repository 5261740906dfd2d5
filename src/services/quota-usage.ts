const ALMOST_FULL_FRACTION = 0.9;

interface QuotaUsage {
  level: 'normal' | 'almost_full' | 'full';
  /** From 0 to 1. */
  usedFraction: number;
  freeBytes: number;
}

/** `usedBytes` exceeds `quotaBytes` after a premium plan lapses. */
export function getQuotaUsage(plan: { usedBytes: number; quotaBytes: number }): QuotaUsage {
  const freeBytes = Math.max(plan.quotaBytes - plan.usedBytes, 0);
  if (freeBytes === 0) return { level: 'full', usedFraction: 1, freeBytes };

  const usedFraction = plan.usedBytes / plan.quotaBytes;
  const level = usedFraction >= ALMOST_FULL_FRACTION ? 'almost_full' : 'normal';
  return { level, usedFraction, freeBytes };
}
