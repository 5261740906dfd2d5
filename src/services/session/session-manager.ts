import { createStore } from 'zustand/vanilla';

import { LocalAccounts, type PurgeScope } from './local-accounts';
import { RevocationQueue } from './revocation-queue';
import { deleteSession, loadSession, saveSession, type Session } from './session-storage';
import { type ApiClient, createApiClient, unwrapResponse } from '../../api/client';
import { hasErrorCode } from '../../api/errors';
import type { Adapters } from '../../interfaces/adapters';
import type { Unsubscribe } from '../../interfaces/subscription';
import { Semaphore } from '../../lib/semaphore';
import { type AccountServices, openAccountServices } from '../account-services';
import { addReconnectListener } from '../connection';
import { FileProviderService } from '../file-provider/file-provider-service';

export type SessionState =
  | { status: 'restoring' }
  /** The stored session or the account's local data could not be read. */
  | { status: 'failed' }
  /** `expiredEmail` is set when the server ended the session. */
  | { status: 'signed_out'; expiredEmail: string | null }
  | { status: 'signed_in'; account: AccountServices };

type SessionEndReason = 'signed_out' | 'expired' | 'account_deleted' | 'account_not_found';

const PURGE_SCOPES: Record<SessionEndReason, PurgeScope> = {
  signed_out: 'cache',
  // An expiry is also how a lost phone learns that it was signed out remotely.
  expired: 'cache',
  account_deleted: 'all',
  // The server lost the account, so this phone's downloads may be the last copies.
  account_not_found: 'none',
};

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
  private readonly localAccounts: LocalAccounts;
  private readonly revocationQueue: RevocationQueue;
  /** Keeps a sign-in from opening a database that the previous session is still closing. */
  private readonly transitionLock = new Semaphore(1);

  constructor({ adapters, apiUrl }: { adapters: Adapters; apiUrl: string }) {
    this.adapters = adapters;
    this.apiUrl = apiUrl;
    this.anonymousApi = this.createApi(null);
    this.fileProvider = new FileProviderService(adapters.fileProvider, apiUrl);
    this.localAccounts = new LocalAccounts(adapters, this.anonymousApi);
    this.revocationQueue = new RevocationQueue(adapters.secureStore, (token) =>
      this.createApi(token).DELETE('/auth/session'),
    );
  }

  /** Opens the stored session without a request. Does nothing once an account is signed in. */
  restoreSession(): Promise<void> {
    return this.transitionLock.runTask(async () => {
      if (this.getAccount()) return;
      try {
        const session = await loadSession(this.adapters);
        if (session) await this.localAccounts.addAccount(session.user);
        await this.localAccounts.runPendingPurges();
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

  /** Unlike `restoreSession`, it keeps the `expiredEmail` of a signed-out state. */
  async ensureRestored(): Promise<void> {
    const { status } = this.store.getState();
    if (status === 'restoring' || status === 'failed') await this.restoreSession();
  }

  getAccount(): AccountServices | null {
    const state = this.store.getState();
    return state.status === 'signed_in' ? state.account : null;
  }

  /** Resolves when every sign-in, sign-out and expiry that has started has finished. */
  waitUntilIdle(): Promise<void> {
    return this.transitionLock.waitUntilIdle();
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
    await this.closeAccount(account, 'signed_out');
    await this.revocationQueue.flush();
  }

  /** Deletes the account on the server, then everything that this phone holds for it. */
  async deleteAccount(): Promise<void> {
    const account = this.getAccount();
    if (!account) return;
    try {
      await account.api.DELETE('/account');
    } catch (error) {
      // The response to an earlier attempt was lost.
      if (!hasErrorCode(error, 'account_deleted')) throw error;
    }
    await this.closeAccount(account, 'account_deleted');
  }

  /** Completes offline sign-outs on the server: now, on reconnection and on each foreground. */
  startTokenRevocation(): Unsubscribe {
    const { device, networkMonitor } = this.adapters;
    const subscriptions = [
      addReconnectListener(networkMonitor, () => void this.revocationQueue.flush()),
      device.addAppStateListener((appState) => {
        if (appState === 'active') void this.revocationQueue.flush();
      }),
    ];
    void this.revocationQueue.flush();
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  private async openAccount({ token, user }: Session): Promise<void> {
    const api = this.createApi(token);
    const account = await openAccountServices({ adapters: this.adapters, api, user });
    void this.fileProvider.addAccount(user, token);
    account.changeFeed.addListener((changes) => this.fileProvider.applyChanges(changes));
    this.setState({ status: 'signed_in', account });
  }

  private closeAccount(account: AccountServices, reason: SessionEndReason): Promise<void> {
    return this.transitionLock.runTask(async () => {
      // Concurrent requests each report their 401.
      if (account !== this.getAccount()) return;
      // Recorded before the session is deleted, so that the next launch resumes after a kill.
      if (reason === 'signed_out') await this.enqueueRevocation();
      await this.localAccounts.setPendingPurge(account.user, PURGE_SCOPES[reason]);
      await deleteSession(this.adapters);

      const hasExpired = reason === 'expired' || reason === 'account_not_found';
      this.setState({ status: 'signed_out', expiredEmail: hasExpired ? account.user.email : null });
      await Promise.all([account.dispose(), this.fileProvider.removeAccount()]);
      await account.background.endSession({ hasExpired });
      await this.localAccounts.runPendingPurges();
    });
  }

  private async enqueueRevocation(): Promise<void> {
    const session = await loadSession(this.adapters);
    if (session) await this.revocationQueue.enqueueToken(session.token);
  }

  private createApi(token: string | null): ApiClient {
    const api: ApiClient = createApiClient({
      baseUrl: this.apiUrl,
      httpClient: this.adapters.httpClient,
      getToken: () => token,
      onUnauthorized: (error) => void this.handleRejectedToken(api, error),
    });
    return api;
  }

  private async handleRejectedToken(rejectedApi: ApiClient, error: Error): Promise<void> {
    const account = this.getAccount();
    if (account?.api !== rejectedApi) return;
    await this.closeAccount(account, getEndReason(error));
  }

  private setState(state: SessionState): void {
    this.store.setState(state, true);
  }
}

function getEndReason(error: Error): SessionEndReason {
  if (hasErrorCode(error, 'account_deleted')) return 'account_deleted';
  return hasErrorCode(error, 'account_not_found') ? 'account_not_found' : 'expired';
}
