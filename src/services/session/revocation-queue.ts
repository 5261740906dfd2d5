import { isSessionError, isTransientError } from '../../api/errors';
import type { Adapters } from '../../interfaces/adapters';
import { CoalescingTask } from '../../lib/coalescing-task';
import { Semaphore } from '../../lib/semaphore';
import { loadJson, saveJson } from '../stored-json';

const TOKENS_KEY = 'tokens-to-revoke';

/** Holds signed-out tokens until the server has revoked them. They serve no other request. */
export class RevocationQueue {
  private readonly writeLock = new Semaphore(1);
  private readonly flushTask = new CoalescingTask(() => this.revokeQueuedTokens());

  constructor(
    private readonly secureStore: Adapters['secureStore'],
    private readonly revokeToken: (token: string) => Promise<unknown>,
  ) {}

  enqueueToken(token: string): Promise<void> {
    return this.updateTokens((tokens) => [...tokens, token]);
  }

  /** Never rejects. A token that could not be revoked stays for the next call. */
  async flush(): Promise<void> {
    try {
      await this.flushTask.requestRun();
    } catch (error) {
      if (!isTransientError(error)) console.error('Token revocation failed', error);
    }
  }

  private async revokeQueuedTokens(): Promise<void> {
    for (const token of await this.loadTokens()) {
      try {
        await this.revokeToken(token);
      } catch (error) {
        if (!isSessionError(error)) throw error;
      }
      await this.updateTokens((tokens) => tokens.filter((queuedToken) => queuedToken !== token));
    }
  }

  private async loadTokens(): Promise<string[]> {
    return (await loadJson<string[]>(this.secureStore, TOKENS_KEY)) ?? [];
  }

  private updateTokens(update: (tokens: string[]) => string[]): Promise<void> {
    return this.writeLock.runTask(async () => {
      const tokens = update(await this.loadTokens());
      if (tokens.length === 0) await this.secureStore.removeItem(TOKENS_KEY);
      else await saveJson(this.secureStore, TOKENS_KEY, tokens);
    });
  }
}
