/** A PUT request whose body is a file. */
export interface BackgroundUpload {
  url: string;
  headers: Record<string, string>;
  fileUri: string;
}

/** Uploads that iOS sends while the app is suspended. They report no result. */
export interface BackgroundUploads {
  /** Each file must outlive its upload. The background task runs when the last upload has ended. */
  enqueueUploads(uploads: readonly BackgroundUpload[], wifiOnly: boolean): Promise<void>;
  /** Includes the uploads that an earlier process enqueued. */
  cancelUploads(): Promise<void>;
}
