import type { BackupDependencies } from './backup-dependencies';
import { type ApiClient, unwrapResponse } from '../../api/client';
import {
  deleteQuotaFailures,
  hasQuotaFailures,
  insertQuotaFailures,
} from '../../database/queries/backup-failures';

/** After one refusal, skips every asset that would be refused too. Smaller ones still go. */
export async function skipAssetsOverQuota(
  { api, database }: BackupDependencies,
  signal: AbortSignal,
): Promise<void> {
  await insertQuotaFailures(database, await fetchFreeBytes(api, signal));
}

/** Picks up the space that a larger plan or an emptied trash has made. */
export async function requeueAssetsWithinQuota(
  { api, database }: BackupDependencies,
  signal: AbortSignal,
): Promise<void> {
  if (await hasQuotaFailures(database)) {
    await deleteQuotaFailures(database, await fetchFreeBytes(api, signal));
  }
}

async function fetchFreeBytes(api: ApiClient, signal: AbortSignal): Promise<number> {
  const plan = await unwrapResponse(api.GET('/plan', { signal }));
  return Math.max(0, plan.quotaBytes - plan.usedBytes - plan.reservedBytes);
}
