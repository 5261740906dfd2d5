import type { AccountServices } from '../account-services';

/** Counts the photos and videos with no copy on this phone. A first call lists the whole cloud. */
export async function countCloudOnlyPhotos({
  changeFeed,
  library,
  timeline,
}: Pick<AccountServices, 'changeFeed' | 'library' | 'timeline'>): Promise<number> {
  // Both sides are refreshed first, because a stale index would understate the count.
  await Promise.all([changeFeed.pullChanges(), library.scan()]);
  await timeline.mirror.synchronize();
  const { totals } = await timeline.getOverview();
  return totals.cloudOnlyCount;
}
