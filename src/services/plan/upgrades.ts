import type { Schemas } from '../../api/types';
import type { Offer } from '../../interfaces/billing';

/** A 12-megapixel photo takes about 3.3 MB. */
const PHOTOS_PER_GIGABYTE = 300;
const BYTES_PER_GIGABYTE = 1_000_000_000;

type Plan = Schemas['PlanResponse'];

export interface Upgrade extends Offer {
  quotaBytes: number;
  /** Set on the smallest tier that holds everything, if the current plan does not. */
  isRecommended: boolean;
}

/** Lists the offers with more space than `plan`, smallest first. Downgrades happen in the store. */
export function listUpgrades(
  plan: Pick<Plan, 'premiumTiers' | 'quotaBytes' | 'usedBytes'>,
  offers: Offer[],
  unstoredBytes: number,
): Upgrade[] {
  const upgrades = plan.premiumTiers
    .filter((tier) => tier.quotaBytes > plan.quotaBytes)
    .sort((first, second) => first.quotaBytes - second.quotaBytes)
    .flatMap(({ productId, quotaBytes }) => {
      const offer = offers.find(({ id }) => id === productId);
      return offer ? [{ ...offer, quotaBytes }] : [];
    });
  const requiredBytes = plan.usedBytes + unstoredBytes;
  const smallestFit = upgrades.find((upgrade) => upgrade.quotaBytes >= requiredBytes);
  return upgrades.map((upgrade) => ({
    ...upgrade,
    isRecommended: upgrade === smallestFit && requiredBytes > plan.quotaBytes,
  }));
}

export function estimatePhotoCount(quotaBytes: number): number {
  return Math.round((quotaBytes / BYTES_PER_GIGABYTE) * PHOTOS_PER_GIGABYTE);
}
