import type { Schemas } from '../../api/types';
import type { Adapters } from '../../interfaces/adapters';
import { loadJson, saveJson } from '../stored-json';

const TOKEN_KEY = 'session-token';
const USER_KEY = 'session-user';

export interface Session {
  token: string;
  user: Schemas['UserResponse'];
}

type SessionStores = Pick<Adapters, 'keyValueStore' | 'secureStore'>;

/**
 * The iOS keychain outlives a reinstall and the key-value store does not, so a token without a
 * user belongs to an earlier installation and is ignored.
 */
export async function loadSession(stores: SessionStores): Promise<Session | null> {
  const [token, user] = await Promise.all([
    stores.secureStore.getItem(TOKEN_KEY),
    loadJson<Session['user']>(stores.keyValueStore, USER_KEY),
  ]);
  return token === null || user === null ? null : { token, user };
}

export async function saveSession(stores: SessionStores, session: Session): Promise<void> {
  await stores.secureStore.setItem(TOKEN_KEY, session.token);
  await saveJson(stores.keyValueStore, USER_KEY, session.user);
}

/** Removes the user first, so that an interruption cannot pair it with the next account's token. */
export async function deleteSession(stores: SessionStores): Promise<void> {
  await stores.keyValueStore.removeItem(USER_KEY);
  await stores.secureStore.removeItem(TOKEN_KEY);
}
