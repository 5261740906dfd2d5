import type { Schemas } from '../../api/types';
import type { FileProvider } from '../../interfaces/file-provider';
import { Semaphore } from '../../lib/semaphore';

/**
 * Keeps the system file browser consistent with the session and the change feed.
 *
 * No method rejects, since a failure must not block sign-in, sign-out or the feed. Every launch
 * adds or removes the account again, and the providers also learn of changes from the server.
 */
export class FileProviderService {
  /** Keeps a slow call from restoring the location after the removal that follows it. */
  private readonly lock = new Semaphore(1);

  constructor(
    private readonly fileProvider: FileProvider,
    private readonly apiUrl: string,
  ) {}

  addAccount(user: Schemas['UserResponse'], token: string): Promise<void> {
    const account = { userId: user.id, email: user.email, apiUrl: this.apiUrl, token };
    return this.runUpdate(() => this.fileProvider.addAccount(account));
  }

  removeAccount(): Promise<void> {
    return this.runUpdate(() => this.fileProvider.removeAccount());
  }

  /** `'all'` means that the changes are unknown, so any file may have been locked. */
  async applyChanges(changes: Schemas['Change'][] | 'all'): Promise<void> {
    if (changes === 'all') return this.runUpdate(() => this.fileProvider.evictAllItems());

    const removedItemIds = changes.filter(isRemoval).map((change) => change.itemId);
    if (removedItemIds.length > 0) {
      await this.runUpdate(() => this.fileProvider.evictItems(removedItemIds));
    }
    await this.runUpdate(() => this.fileProvider.signalChanges());
  }

  private async runUpdate(update: () => Promise<void>): Promise<void> {
    try {
      await this.lock.runTask(update);
    } catch (error) {
      console.error('File provider update failed', error);
    }
  }
}

/** A null item was locked or purged. */
function isRemoval({ item }: Schemas['Change']): boolean {
  return item === null || item.trashedAt !== null;
}
