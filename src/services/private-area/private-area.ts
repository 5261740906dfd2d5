import { createStore } from 'zustand/vanilla';

import { watchBackgroundTimeout } from './background-timeout';
import { decryptEnvelope, KEY_BYTES } from './envelope';
import { createCredentials, derivePassphraseKeys } from './passphrase-keys';
import { startPlaintextCacheEvictor } from './plaintext-cache-evictor';
import type { PrivateAreaDependencies, PrivateContext } from './private-context';
import { PrivateSession, type SessionSecrets } from './private-session';
import { unwrapResponse } from '../../api/client';
import { ApiError } from '../../api/errors';
import type { Schemas } from '../../api/types';
import type { Unsubscribe } from '../../interfaces/subscription';
import { throwIfAborted } from '../../lib/abort';
import { generateUuid } from '../../lib/uuid';

export type PrivateLock = Schemas['LockResponse'];

/** Sets, proves and forgets the passphrase. No key is ever written to the phone's storage. */
export class PrivateArea {
  /** `context` is null while the area is locked. */
  readonly store = createStore<{ context: PrivateContext | null }>(() => ({ context: null }));
  /** Aborted by `lock`, which also cancels an unlock that is still in progress. */
  private controller = new AbortController();
  private readonly cacheEvictor: { stop: () => Promise<void> };

  constructor(private readonly dependencies: PrivateAreaDependencies) {
    this.cacheEvictor = startPlaintextCacheEvictor(dependencies);
  }

  /** Call while any screen of the area is shown. Unsubscribing locks it. */
  guardScreens(): Unsubscribe {
    const { device, screenGuard } = this.dependencies.adapters;
    const stopWatching = watchBackgroundTimeout(device, () => void this.lock());
    void screenGuard.enableProtection();
    return () => {
      stopWatching();
      void this.lock();
      void screenGuard.disableProtection();
    };
  }

  /** Returns null until a passphrase is set. */
  async fetchLock(): Promise<PrivateLock | null> {
    return (await unwrapResponse(this.dependencies.api.GET('/private/lock'))).lock;
  }

  /** Sets the first passphrase and unlocks. The server refuses to replace an existing lock. */
  async createLock(passphrase: string): Promise<void> {
    const { api, adapters } = this.dependencies;
    const { signal } = this.controller;
    const lockId = generateUuid(adapters.crypto);
    const masterKey = adapters.crypto.getRandomBytes(KEY_BYTES);
    const credentials = await createCredentials(adapters.crypto, passphrase, { lockId, masterKey });
    const body = { ...credentials, id: lockId };
    const { accessToken } = await unwrapResponse(api.POST('/private/lock', { body, signal }));
    this.startSession({ lockId, masterKey, proof: credentials.proof, accessToken }, signal);
  }

  /** Also cancels a pending reset. */
  async unlock(passphrase: string): Promise<void> {
    const { api, adapters } = this.dependencies;
    const { signal } = this.controller;
    const lock = await this.requireLock();
    const { wrappingKey, proof } = await derivePassphraseKeys(adapters.crypto, passphrase, lock);
    const { lockId, wrappedMasterKey, accessToken } = await unwrapResponse(
      api.POST('/private/unlock', { body: { proof }, signal }),
    );
    const masterKey = await decryptEnvelope(adapters.crypto, wrappedMasterKey, {
      key: wrappingKey,
      purpose: 'master-key',
      id: lockId,
    });
    this.startSession({ lockId, masterKey, proof, accessToken }, signal);
  }

  async changePassphrase(currentPassphrase: string, newPassphrase: string): Promise<void> {
    const lock = await this.requireLock();
    const session = this.store.getState().context?.session;
    if (session?.lockId !== lock.id) {
      throw new ApiError(403, 'private_area_locked', `Lock ${lock.id} has no session`);
    }
    await session.changePassphrase(lock, currentPassphrase, newPassphrase);
  }

  scheduleReset(): Promise<PrivateLock> {
    return unwrapResponse(this.dependencies.api.POST('/private/reset'));
  }

  /** Erases the keys at once, aborts every transfer, then deletes the decrypted files. */
  async lock(): Promise<void> {
    this.controller.abort();
    this.controller = new AbortController();
    if (!this.store.getState().context) return;
    this.store.setState({ context: null });
    await this.dependencies.temporaryFiles.deleteAllFiles();
  }

  dispose(): Promise<void> {
    return this.cacheEvictor.stop();
  }

  private async requireLock(): Promise<PrivateLock> {
    const lock = await this.fetchLock();
    if (!lock) throw new ApiError(404, 'not_found', 'The account has no passphrase');
    return lock;
  }

  private startSession(secrets: SessionSecrets, signal: AbortSignal): void {
    throwIfAborted(signal);
    const { api, adapters } = this.dependencies;
    const onRevoked = () => void this.lock();
    const session = new PrivateSession(
      { api, crypto: adapters.crypto, signal, onRevoked },
      secrets,
    );
    this.store.setState({ context: { ...this.dependencies, session } });
  }
}
