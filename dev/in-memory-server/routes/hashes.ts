import { ApiError } from '../../../src/api/errors';
import { MAX_ITEMS_PER_REQUEST } from '../../../src/api/limits';
import type { Schemas } from '../../../src/api/types';
import { defineRoute } from '../router';
import type { Account } from '../state';

export const hashRoutes = [
  defineRoute('post', '/hashes/lookup', async ({ account, body: { hashes } }) => {
    if (hashes.length > MAX_ITEMS_PER_REQUEST) {
      throw new ApiError(
        422,
        'validation_failed',
        `hashes exceeds ${MAX_ITEMS_PER_REQUEST} entries`,
      );
    }
    return {
      states: Object.fromEntries(hashes.map((hash) => [hash, getHashState(account, hash)])),
    };
  }),
];

function getHashState(account: Account, sha256: string): Schemas['HashState'] {
  const explicitState = account.hashStates.get(sha256);
  if (explicitState) return explicitState;
  const files = [...account.items.values()].filter((item) => item.sha256 === sha256);
  if (files.length === 0) return 'missing';
  return files.some((file) => !file.trashedAt) ? 'stored' : 'trashed';
}
