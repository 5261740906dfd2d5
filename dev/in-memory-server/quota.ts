import type { Account } from './state';
import { ApiError } from '../../src/api/errors';

export function getUsedBytes(account: Account): number {
  return [...account.items.values()].reduce((total, item) => total + item.sizeBytes, 0);
}

export function getReservedBytes(account: Account): number {
  return [...account.uploads.values()]
    .filter((upload) => upload.result === null)
    .reduce((total, upload) => total + upload.metadata.sizeBytes, 0);
}

export function requireQuota(account: Account, sizeBytes: number): void {
  const freeBytes = account.user.quotaBytes - getUsedBytes(account) - getReservedBytes(account);
  if (sizeBytes > freeBytes) {
    throw new ApiError(413, 'quota_exceeded', `sizeBytes ${sizeBytes} exceeds ${freeBytes}`);
  }
}
