/** The image component's cache of thumbnails and previews. All accounts share it. */
export interface ImageCache {
  clearImages(): Promise<void>;
}
