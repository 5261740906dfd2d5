import type { Schemas } from '../../api/types';
import type { Adapters } from '../../interfaces/adapters';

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
  const [token, serializedUser] = await Promise.all([
    stores.secureStore.getItem(TOKEN_KEY),
    stores.keyValueStore.getItem(USER_KEY),
  ]);
  if (token === null || serializedUser === null) {
    return null;
  }
  return { token, user: JSON.parse(serializedUser) as Session['user'] };
}

export async function saveSession(stores: SessionStores, session: Session): Promise<void> {
  await stores.secureStore.setItem(TOKEN_KEY, session.token);
  await stores.keyValueStore.setItem(USER_KEY, JSON.stringify(session.user));
}

/** Removes the user first, so that an interruption cannot pair it with the next account's token. */
export async function deleteSession(stores: SessionStores): Promise<void> {
  await stores.keyValueStore.removeItem(USER_KEY);
  await stores.secureStore.removeItem(TOKEN_KEY);
}
