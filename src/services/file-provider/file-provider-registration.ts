import type { FileProvider } from '../../interfaces/file-provider';
import { Semaphore } from '../../lib/semaphore';
import type { Session } from '../session/session-storage';

/**
 * Adds the signed-in account to the system file browser, and removes it. Neither method rejects:
 * a failure must not block sign-in or sign-out, and the next launch repeats the call.
 */
export class FileProviderRegistration {
  /** Keeps a slow addition from finishing after the removal that follows it. */
  private readonly lock = new Semaphore(1);

  constructor(
    private readonly fileProvider: FileProvider,
    private readonly apiUrl: string,
  ) {}

  addAccount({ token, user }: Session): Promise<void> {
    const account = { userId: user.id, email: user.email, apiUrl: this.apiUrl, token };
    return this.runUpdate(() => this.fileProvider.addAccount(account));
  }

  removeAccount(): Promise<void> {
    return this.runUpdate(() => this.fileProvider.removeAccount());
  }

  private async runUpdate(update: () => Promise<void>): Promise<void> {
    try {
      await this.lock.runTask(update);
    } catch (error) {
      console.error('File provider registration failed', error);
    }
  }
}
