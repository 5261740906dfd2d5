import { Image } from 'expo-image';

import type { ImageCache } from '../interfaces/image-cache';

export function createImageCache(): ImageCache {
  return {
    async clearImages() {
      await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
    },
  };
}
