import { decryptEnvelope, encryptEnvelope, type EnvelopeContext, KEY_BYTES } from './envelope';
import { createCredentials, derivePassphraseKeys } from './passphrase-keys';
import { PrivateAreaError } from './private-area-error';
import { type ApiClient, unwrapResponse } from '../../api/client';
import { hasErrorCode, NetworkError } from '../../api/errors';
import type { Schemas } from '../../api/types';
import type { Crypto } from '../../interfaces/crypto';
import { throwIfAborted } from '../../lib/abort';
import { generateUuid } from '../../lib/uuid';

interface SessionDependencies {
  api: ApiClient;
  crypto: Crypto;
  /** Aborts when the private area locks. */
  signal: AbortSignal;
  /** Called when another device has changed or reset the passphrase. */
  onRevoked: () => void;
}

export interface SessionSecrets {
  lockId: string;
  masterKey: Uint8Array;
  proof: string;
  accessToken: string;
}

interface NewItemKey {
  id: string;
  key: Uint8Array;
  wrappedKey: string;
}

interface RequestOptions {
  headers: Record<string, string>;
  signal: AbortSignal;
}

/** The only holder of the master key, from an unlock until the next lock. */
export class PrivateSession {
  readonly lockId: string;
  readonly signal: AbortSignal;
  private tokenRenewal: Promise<void> | null = null;

  constructor(
    private readonly dependencies: SessionDependencies,
    private secrets: SessionSecrets,
  ) {
    this.lockId = secrets.lockId;
    this.signal = dependencies.signal;
    this.signal.addEventListener('abort', () => {
      this.secrets.masterKey.fill(0);
      this.secrets = { ...this.secrets, proof: '', accessToken: '' };
    });
  }

  async createItemKey(): Promise<NewItemKey> {
    const { crypto } = this.dependencies;
    const id = generateUuid(crypto);
    const key = crypto.getRandomBytes(KEY_BYTES);
    const wrappedKey = await encryptEnvelope(crypto, key, this.getItemKeyContext(id));
    // A lock zeroes the master key, so a result from after it must not be stored.
    throwIfAborted(this.signal);
    return { id, key, wrappedKey };
  }

  async unwrapItemKey({ id, wrappedKey }: Omit<NewItemKey, 'key'>): Promise<Uint8Array> {
    throwIfAborted(this.signal);
    return decryptEnvelope(this.dependencies.crypto, wrappedKey, this.getItemKeyContext(id));
  }

  /** Calls `request` with the access token, and once more if that token has expired. */
  async sendRequest<Result>(
    request: (options: RequestOptions) => Promise<Result>,
  ): Promise<Result> {
    try {
      return await request(this.getRequestOptions());
    } catch (error) {
      if (!hasErrorCode(error, 'private_area_locked')) throw error;
      // Shared, because each renewal with an outdated proof counts as a wrong passphrase.
      await (this.tokenRenewal ??= this.renewToken());
      return request(this.getRequestOptions());
    }
  }

  /** Rewraps the master key. The server replaces it and the verifier in one transaction. */
  async changePassphrase(
    lock: Schemas['LockResponse'],
    currentPassphrase: string,
    newPassphrase: string,
  ): Promise<void> {
    const { api, crypto } = this.dependencies;
    const { proof: currentProof } = await derivePassphraseKeys(crypto, currentPassphrase, lock);
    const credentials = await createCredentials(crypto, newPassphrase, this.secrets);
    throwIfAborted(this.signal);
    try {
      const body = { ...credentials, currentProof };
      const { accessToken } = await unwrapResponse(api.PUT('/private/lock', { body }));
      this.secrets = { ...this.secrets, proof: credentials.proof, accessToken };
    } catch (error) {
      if (!(error instanceof NetworkError)) throw error;
      throw new PrivateAreaError('change_unconfirmed', 'PUT /private/lock got no response', {
        cause: error,
      });
    }
  }

  private async renewToken(): Promise<void> {
    const { api, signal, onRevoked } = this.dependencies;
    try {
      const body = { proof: this.secrets.proof };
      const { accessToken } = await unwrapResponse(api.POST('/private/unlock', { body, signal }));
      this.secrets = { ...this.secrets, accessToken };
    } catch (error) {
      if (hasErrorCode(error, 'wrong_passphrase', 'not_found')) onRevoked();
      throw error;
    } finally {
      this.tokenRenewal = null;
    }
  }

  private getRequestOptions(): RequestOptions {
    throwIfAborted(this.signal);
    return { headers: { 'X-Private-Token': this.secrets.accessToken }, signal: this.signal };
  }

  private getItemKeyContext(id: string): EnvelopeContext {
    return { key: this.secrets.masterKey, purpose: 'item-key', id };
  }
}
