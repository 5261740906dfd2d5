import { unwrapResponse } from '../../api/client';
import type { Schemas } from '../../api/types';
import type { AccountServices } from '../account-services';

export type DeletionSummary = Schemas['AccountSummary'] & {
  /** Photos and videos that have no copy on this phone. */
  cloudOnlyCount: number;
};

export async function fetchDeletionSummary(
  {
    api,
    changeFeed,
    library,
    timeline,
  }: Pick<AccountServices, 'api' | 'changeFeed' | 'library' | 'timeline'>,
  signal?: AbortSignal,
): Promise<DeletionSummary> {
  // Both sides are refreshed first, because a stale index would understate the loss.
  const [summary] = await Promise.all([
    unwrapResponse(api.GET('/account/summary', { signal })),
    changeFeed.pullChanges(),
    library.scan(),
  ]);
  await timeline.mirror.synchronize();
  const { totals } = await timeline.getOverview();
  return { ...summary, cloudOnlyCount: totals.cloudOnlyCount };
}
