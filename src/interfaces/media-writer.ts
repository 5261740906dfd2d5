import type { MediaAsset, ResourceRole } from './media-library';

export interface NewResource {
  role: ResourceRole;
  fileName: string;
  fileUri: string;
}

export interface NewAsset extends Pick<MediaAsset, 'mediaType' | 'capturedAt' | 'isFavorite'> {
  /** Missing albums are created. Android uses only the first, and limited access on iOS none. */
  albumNames: string[];
  /** Android takes exactly one. */
  resources: NewResource[];
}

export interface MediaWriter {
  /** Copies the files into the phone's library unmodified, and resolves to the new asset's id. */
  createAsset(asset: NewAsset): Promise<string>;
}
