import { deleteAccountStorage } from '../account-storage';
import { recoverFiles } from './file-recovery';
import type { Session } from './session-storage';
import type { ApiClient } from '../../api/client';
import { deleteAccountDatabase } from '../../database/account-database';
import type { Adapters } from '../../interfaces/adapters';
import { openAccountServices } from '../account-services';
import { loadJson, saveJson } from '../stored-json';
import { getTransfersDirectoryUri } from '../transfers/transfer-directories';

const ACCOUNTS_KEY = 'local-accounts';

type User = Session['user'];

/** `cache` spares the queues and settings, for the account's next sign-in. */
export type PurgeScope = 'none' | 'cache' | 'all';

interface LocalAccount {
  user: User;
  pendingPurge: PurgeScope;
  /** The newer account of the same address. It receives the files that may have no other copy. */
  successorId?: string;
}

/** Tracks the accounts that have data on this phone, and erases what an ended session leaves. */
export class LocalAccounts {
  constructor(
    private readonly adapters: Adapters,
    private readonly anonymousApi: ApiClient,
  ) {}

  /** An address has one live account, so an earlier one was deleted or lost in a server restore. */
  async addAccount(user: User): Promise<void> {
    const otherAccounts = (await this.loadOtherAccounts(user)).map((account): LocalAccount => {
      const isReplaced = account.user.email === user.email && account.pendingPurge !== 'all';
      return isReplaced ? { ...account, pendingPurge: 'all', successorId: user.id } : account;
    });
    await this.saveAccounts([...otherAccounts, { user, pendingPurge: 'none' }]);
  }

  async setPendingPurge(user: User, pendingPurge: PurgeScope): Promise<void> {
    await this.saveAccounts([...(await this.loadOtherAccounts(user)), { user, pendingPurge }]);
  }

  /** No account may be open. A purge that fails stays pending for the next call. */
  async runPendingPurges(): Promise<void> {
    for (const account of await this.loadAccounts()) {
      try {
        if (account.pendingPurge !== 'none') await this.purgeAccount(account);
      } catch (error) {
        console.error('Local account purge failed', error);
      }
    }
  }

  private async purgeAccount({ user, pendingPurge, successorId }: LocalAccount): Promise<void> {
    const { adapters, anonymousApi: api } = this;
    if (successorId) {
      await recoverFiles(adapters, { lostAccountId: user.id, accountId: successorId });
    }

    const account = await openAccountServices({ adapters, api, user });
    await account.dispose();
    await account.clearCachedContent();
    if (pendingPurge === 'all') await this.deleteAccount(user);
    else await this.setPendingPurge(user, 'none');
  }

  private async deleteAccount(user: User): Promise<void> {
    const { fileSystem, keyValueStore, sqlite } = this.adapters;
    await deleteAccountDatabase(sqlite, user.id);
    await deleteAccountStorage(keyValueStore, user.id);
    await fileSystem.deleteEntry(getTransfersDirectoryUri(fileSystem, user.id));
    await this.saveAccounts(await this.loadOtherAccounts(user));
  }

  private async loadAccounts(): Promise<LocalAccount[]> {
    return (await loadJson<LocalAccount[]>(this.adapters.keyValueStore, ACCOUNTS_KEY)) ?? [];
  }

  private async loadOtherAccounts({ id }: User): Promise<LocalAccount[]> {
    return (await this.loadAccounts()).filter(({ user }) => user.id !== id);
  }

  private saveAccounts(accounts: LocalAccount[]): Promise<void> {
    return saveJson(this.adapters.keyValueStore, ACCOUNTS_KEY, accounts);
  }
}
