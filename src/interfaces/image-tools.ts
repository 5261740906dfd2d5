export interface ThumbnailRequest {
  fileUri: string;
  format: 'image' | 'video';
  /** The length of the longer side, in pixels. */
  maxSideLength: number;
}

export interface ImageTools {
  /** Returns a JPEG and leaves no file behind. Rejects if the phone cannot decode the file. */
  createThumbnail(request: ThumbnailRequest): Promise<Uint8Array>;
}
