import { deleteAccountStorage } from './account-storage';
import { deleteAccountDatabase } from '../../database/account-database';
import type { Adapters } from '../../interfaces/adapters';
import { getTransfersDirectoryUri } from '../transfers/transfer-services';

const ACCOUNTS_KEY = 'local-accounts';

interface LocalAccount {
  id: string;
  email: string;
  isDeleted: boolean;
}

/** Tracks the accounts that have data on this phone, and erases the data of deleted ones. */
export class LocalAccounts {
  constructor(
    private readonly adapters: Pick<Adapters, 'fileSystem' | 'keyValueStore' | 'sqlite'>,
  ) {}

  /** An address has one live account, so an earlier account with the same `email` was deleted. */
  async addAccount({ id, email }: { id: string; email: string }): Promise<void> {
    const otherAccounts = (await this.loadAccounts())
      .filter((account) => account.id !== id)
      .map((account) => (account.email === email ? { ...account, isDeleted: true } : account));
    await this.saveAccounts([...otherAccounts, { id, email, isDeleted: false }]);
  }

  async markDeleted({ id, email }: { id: string; email: string }): Promise<void> {
    const otherAccounts = (await this.loadAccounts()).filter((account) => account.id !== id);
    await this.saveAccounts([...otherAccounts, { id, email, isDeleted: true }]);
  }

  /** Never rejects. An account stays listed until its data is gone, so the next call resumes. */
  async purgeDeletedAccounts(): Promise<void> {
    try {
      const accounts = await this.loadAccounts();
      const deletedAccounts = accounts.filter((account) => account.isDeleted);
      if (deletedAccounts.length === 0) return;
      for (const { id } of deletedAccounts) await this.deleteAccountData(id);
      await this.saveAccounts(accounts.filter((account) => !account.isDeleted));
    } catch (error) {
      console.error('Local account purge failed', error);
    }
  }

  private async deleteAccountData(accountId: string): Promise<void> {
    const { fileSystem, keyValueStore, sqlite } = this.adapters;
    await deleteAccountDatabase(sqlite, accountId);
    await deleteAccountStorage(keyValueStore, accountId);
    await fileSystem.deleteEntry(getTransfersDirectoryUri(fileSystem, accountId));
  }

  private async loadAccounts(): Promise<LocalAccount[]> {
    const serializedAccounts = await this.adapters.keyValueStore.getItem(ACCOUNTS_KEY);
    return JSON.parse(serializedAccounts ?? '[]') as LocalAccount[];
  }

  private saveAccounts(accounts: LocalAccount[]): Promise<void> {
    return this.adapters.keyValueStore.setItem(ACCOUNTS_KEY, JSON.stringify(accounts));
  }
}
