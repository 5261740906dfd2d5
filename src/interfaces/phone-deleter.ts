/**
 * Deletes the user's own files. Only `deleteVerifiedItems` may call it, which ESLint enforces.
 * Neither platform reports a result for each file, so the caller has to query what is gone.
 */
export interface PhoneDeleter {
  /** The most assets that one system dialog accepts. */
  readonly maxAssetCount: number;
  /**
   * Shows the system dialog, and resolves to false unless the user confirms. Android deletes for
   * good, so there the dialog closes when an asset changes or the user leaves the app. iOS cannot
   * close it, but keeps the assets in Recently Deleted.
   */
  deleteLibraryAssets(assetIds: readonly string[]): Promise<boolean>;
  /** The system has no dialog for these files. */
  deleteDownloadedFiles(fileUris: readonly string[]): Promise<void>;
}
