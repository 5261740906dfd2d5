export interface FileProviderAccount {
  userId: string;
  email: string;
  apiUrl: string;
  token: string;
}

/**
 * The read-only location in the system file browser and in other apps' pickers. It runs without
 * JavaScript and makes its own requests.
 */
export interface FileProvider {
  /** Replaces any other account. For the same `userId`, downloaded copies are kept. */
  addAccount(account: FileProviderAccount): Promise<void>;
  /** Deletes the location, its token and its downloaded copies. Succeeds if there is none. */
  removeAccount(): Promise<void>;
  /** Makes the system refresh the listings that it holds. */
  signalChanges(): Promise<void>;
  /** Deletes downloaded copies. An id without one is ignored. */
  evictItems(itemIds: string[]): Promise<void>;
  /** Deletes every downloaded copy and listing, and keeps the account. */
  evictAllItems(): Promise<void>;
}
