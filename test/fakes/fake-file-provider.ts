import { createStore } from 'zustand/vanilla';

import type { FileProvider, FileProviderAccount } from '../../src/interfaces/file-provider';

interface FakeFileProviderState {
  account: FileProviderAccount | null;
  downloadedItemIds: string[];
  signalCount: number;
}

export class FakeFileProvider implements FileProvider {
  readonly store = createStore<FakeFileProviderState>(() => ({
    account: null,
    downloadedItemIds: [],
    signalCount: 0,
  }));

  get state(): FakeFileProviderState {
    return this.store.getState();
  }

  /** Leaves a downloaded copy, as opening the file from another app does. */
  openItem(itemId: string): void {
    this.store.setState({ downloadedItemIds: [...this.state.downloadedItemIds, itemId] });
  }

  async addAccount(account: FileProviderAccount): Promise<void> {
    const isSameUser = account.userId === this.state.account?.userId;
    this.store.setState(isSameUser ? { account } : { account, downloadedItemIds: [] });
  }

  async removeAccount(): Promise<void> {
    this.store.setState({ account: null, downloadedItemIds: [] });
  }

  async signalChanges(): Promise<void> {
    this.store.setState({ signalCount: this.state.signalCount + 1 });
  }

  async evictItems(itemIds: string[]): Promise<void> {
    const downloadedItemIds = this.state.downloadedItemIds.filter((id) => !itemIds.includes(id));
    this.store.setState({ downloadedItemIds });
  }

  async evictAllItems(): Promise<void> {
    this.store.setState({ downloadedItemIds: [] });
  }
}
