import { createStore } from 'zustand/vanilla';

import { deleteSession, loadSession, saveSession, type Session } from './session-storage';
import { type ApiClient, createApiClient, unwrapResponse } from '../../api/client';
import { hasErrorCode, isTransientError } from '../../api/errors';
import type { Adapters } from '../../interfaces/adapters';
import { Semaphore } from '../../lib/semaphore';
import { type AccountServices, openAccountServices } from '../account-services';
import { FileProviderService } from '../file-provider/file-provider-service';

export type SessionState =
  | { status: 'restoring' }
  /** The stored session or the account's local data could not be read. */
  | { status: 'failed' }
  /** `expiredEmail` is set when the server ended the session. */
  | { status: 'signed_out'; expiredEmail: string | null }
  | { status: 'signed_in'; account: AccountServices };

export interface Credentials {
  email: string;
  code: string;
}

/** Owns the session token, and opens and disposes the signed-in account's services. */
export class SessionManager {
  readonly store = createStore<SessionState>(() => ({ status: 'restoring' }));
  private readonly adapters: Adapters;
  private readonly apiUrl: string;
  private readonly anonymousApi: ApiClient;
  private readonly fileProvider: FileProviderService;
  /** Keeps a sign-in from opening a database that the previous session is still closing. */
  private readonly transitionLock = new Semaphore(1);

  constructor({ adapters, apiUrl }: { adapters: Adapters; apiUrl: string }) {
    this.adapters = adapters;
    this.apiUrl = apiUrl;
    this.anonymousApi = this.createApi(null);
    this.fileProvider = new FileProviderService(adapters.fileProvider, apiUrl);
  }

  /** Opens the stored session without a request. Does nothing once an account is signed in. */
  restoreSession(): Promise<void> {
    return this.transitionLock.runTask(async () => {
      if (this.getAccount()) return;
      try {
        const session = await loadSession(this.adapters);
        if (session) {
          await this.openAccount(session);
        } else {
          this.setState({ status: 'signed_out', expiredEmail: null });
          // An interrupted sign-out or a reinstall leaves the provider's token behind.
          void this.fileProvider.removeAccount();
        }
      } catch (error) {
        console.error('Session restore failed', error);
        this.setState({ status: 'failed' });
      }
    });
  }

  getAccount(): AccountServices | null {
    const state = this.store.getState();
    return state.status === 'signed_in' ? state.account : null;
  }

  /** Resolves when every sign-in, sign-out and expiry that has started has finished. */
  waitUntilIdle(): Promise<void> {
    return this.transitionLock.runTask(() => Promise.resolve());
  }

  async requestCode(email: string): Promise<void> {
    await this.anonymousApi.POST('/auth/codes', { body: { email } });
  }

  async signIn(credentials: Credentials): Promise<void> {
    const { name: deviceName, platform } = this.adapters.device;
    const session = await unwrapResponse(
      this.anonymousApi.POST('/auth/session', { body: { ...credentials, deviceName, platform } }),
    );
    await this.transitionLock.runTask(() => saveSession(this.adapters, session));
    await this.restoreSession();
  }

  /** Succeeds offline. The backup queue and settings stay for the account's next sign-in. */
  async signOut(): Promise<void> {
    const account = this.getAccount();
    if (!account) return;
    await this.transitionLock.runTask(async () => {
      await this.closeAccount(account, null);
      await account.clearCachedContent();
    });
    await revokeToken(account.api);
  }

  private async openAccount({ token, user }: Session): Promise<void> {
    const api = this.createApi(token);
    const account = await openAccountServices({ adapters: this.adapters, api, user });
    void this.fileProvider.addAccount({ token, user });
    account.changeFeed.addListener((changes) => this.fileProvider.applyChanges(changes));
    this.setState({ status: 'signed_in', account });
  }

  private async closeAccount(account: AccountServices, expiredEmail: string | null): Promise<void> {
    // Concurrent requests each report their 401.
    if (account !== this.getAccount()) return;
    await deleteSession(this.adapters);
    this.setState({ status: 'signed_out', expiredEmail });
    await Promise.all([account.dispose(), this.fileProvider.removeAccount()]);
    await account.background.endSession({ hasExpired: expiredEmail !== null });
  }

  private createApi(token: string | null): ApiClient {
    const api: ApiClient = createApiClient({
      baseUrl: this.apiUrl,
      httpClient: this.adapters.httpClient,
      getToken: () => token,
      onUnauthorized: () => void this.expireSession(api),
    });
    return api;
  }

  private async expireSession(rejectedApi: ApiClient): Promise<void> {
    const account = this.getAccount();
    if (account?.api !== rejectedApi) return;
    await this.transitionLock.runTask(() => this.closeAccount(account, account.user.email));
  }

  private setState(state: SessionState): void {
    this.store.setState(state, true);
  }
}

/** The phone has already deleted the token, so one that cannot be revoked expires unused. */
async function revokeToken(api: ApiClient): Promise<void> {
  try {
    await api.DELETE('/auth/session');
  } catch (error) {
    if (!isTransientError(error) && !hasErrorCode(error, 'unauthorized')) throw error;
  }
}
