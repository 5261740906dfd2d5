export interface ShareSheet {
  /** The receiving app names the file after the last segment of `fileUri`. */
  shareFile(fileUri: string, mimeType?: string): Promise<void>;
}
