import { createStore } from 'zustand/vanilla';

import type { FakeFileSystem } from './fake-file-system';
import type { FakeMediaLibrary } from './fake-media-library';
import type { PhoneDeleter } from '../../src/interfaces/phone-deleter';

/** `partial_failure` deletes the first half of the assets and then rejects. */
type DialogResult = 'confirmed' | 'declined' | 'partial_failure';

export class FakePhoneDeleter implements PhoneDeleter {
  readonly store = createStore<{ dialogResult: DialogResult }>(() => ({
    dialogResult: 'confirmed',
  }));
  maxAssetCount = 2_000;
  dialogCount = 0;
  /** Runs while the system dialog is open. */
  onDialogOpen?: () => unknown;

  constructor(
    private readonly mediaLibrary: FakeMediaLibrary,
    private readonly fileSystem: FakeFileSystem,
  ) {}

  setDialogResult(dialogResult: DialogResult): void {
    this.store.setState({ dialogResult });
  }

  async deleteLibraryAssets(assetIds: readonly string[]): Promise<boolean> {
    if (assetIds.length > this.maxAssetCount) {
      throw new Error(`assetIds has ${assetIds.length} entries, over ${this.maxAssetCount}`);
    }
    this.dialogCount += 1;
    await this.onDialogOpen?.();

    const { dialogResult } = this.store.getState();
    if (dialogResult === 'declined') return false;
    const isFailure = dialogResult === 'partial_failure';
    const deletedIds = isFailure ? assetIds.slice(0, assetIds.length / 2) : assetIds;
    for (const assetId of deletedIds) this.mediaLibrary.removeAsset(assetId);
    if (isFailure) throw new Error(`Deleted ${deletedIds.length} of ${assetIds.length} assets`);
    return true;
  }

  async deleteDownloadedFiles(fileUris: readonly string[]): Promise<void> {
    for (const fileUri of fileUris) await this.fileSystem.deleteEntry(fileUri);
  }
}
