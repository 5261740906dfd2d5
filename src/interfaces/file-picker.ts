export interface PickedFile {
  /** Unless `isTemporary`, it may be readable only until the app exits. */
  uri: string;
  name: string;
  /** 0 when the file's provider does not report a size. */
  sizeBytes: number;
  mimeType: string | null;
  /** True for the picker's own copy, which the caller must move or delete. */
  isTemporary: boolean;
  /** For the video of a Live Photo: the `uri` of its still image, which is in the same selection. */
  stillUri?: string;
}

export interface PickedDirectory {
  /** Folder names from the picked directory down to this one. */
  pathSegments: string[];
  files: PickedFile[];
}

/** The system pickers. Each resolves to an empty list when the user cancels. */
export interface FilePicker {
  /** Photos and videos in their stored format, without transcoding. A Live Photo is two files. */
  pickMedia(): Promise<PickedFile[]>;
  pickDocuments(options: { mimeType?: string; isMultiple: boolean }): Promise<PickedFile[]>;
  /** Returns the picked directory and every directory below it, including empty ones. */
  pickDirectoryTree(): Promise<PickedDirectory[]>;
}
