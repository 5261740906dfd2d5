import type { ImageCache } from '../../src/interfaces/image-cache';

export class FakeImageCache implements ImageCache {
  clearCount = 0;

  async clearImages(): Promise<void> {
    this.clearCount += 1;
  }
}
