import { getFileType } from './file-types';
import { insertItem } from './items';
import { dispatchRequest } from './router';
import { accountRoutes } from './routes/account';
import { assetRoutes } from './routes/assets';
import { authRoutes, createSession } from './routes/auth';
import { changeRoutes } from './routes/changes';
import { fileRoutes } from './routes/files';
import { hashRoutes } from './routes/hashes';
import { healthRoutes } from './routes/health';
import { planRoutes } from './routes/plans';
import { searchRoutes } from './routes/search';
import { shareRoutes } from './routes/shares';
import { trashRoutes } from './routes/trash';
import { uploadRoutes } from './routes/uploads';
import { type Item, normalizeEmail, ServerState } from './state';
import type { Schemas } from '../../src/api/types';

const ROUTES = [
  ...accountRoutes,
  ...assetRoutes,
  ...authRoutes,
  ...changeRoutes,
  ...fileRoutes,
  ...hashRoutes,
  ...healthRoutes,
  ...planRoutes,
  ...searchRoutes,
  ...shareRoutes,
  ...trashRoutes,
  ...uploadRoutes,
];

type ItemFields = Pick<Item, 'name'> & Partial<Item>;

/** A stand-in for the API that opens no socket, with controls that tests use to arrange its state. */
export function createInMemoryServer() {
  const state = new ServerState();

  return {
    baseUrl: 'https://api.tuckaway.test',
    state,

    fetch: (request: Request): Promise<Response> => dispatchRequest(ROUTES, state, request),

    /** Skips the mailed code. */
    signIn: (email: string): Schemas['SignInResponse'] => createSession(state, email),

    getSignInCode(email: string): string | undefined {
      return state.signInCodesByEmail.get(normalizeEmail(email));
    },

    revokeSessions(): void {
      state.accountsByToken.clear();
    },

    setQuota(email: string, quotaBytes: number): void {
      state.ensureAccount(email).user.quotaBytes = quotaBytes;
    },

    /** Lookups report `hashState` until the hash is uploaded again. */
    setHashState(email: string, sha256: string, hashState: Schemas['HashState']): void {
      state.ensureAccount(email).hashStates.set(sha256, hashState);
    },

    /** Discards every unfinished upload. */
    expireUploads(): void {
      for (const { uploads } of state.accountsByEmail.values()) {
        for (const upload of uploads.values()) {
          if (!upload.result) uploads.delete(upload.id);
        }
      }
    },

    addFolder(email: string, fields: ItemFields): Item {
      return insertItem(state.ensureAccount(email), { parentId: null, ...fields });
    },

    /** The file has metadata but no content. */
    addFile(email: string, fields: ItemFields): Item {
      const defaults = { kind: 'file' as const, parentId: null, ...getFileType(fields.name) };
      return insertItem(state.ensureAccount(email), { ...defaults, ...fields });
    },

    /** Returns the files of all folders, oldest first. */
    listFiles(email: string): Item[] {
      return [...state.ensureAccount(email).items.values()].filter((item) => item.kind === 'file');
    },
  };
}
