import type { ThumbnailRequest } from '../../src/interfaces/image-tools';
import { readSource } from '../../test/fakes/byte-source';
import { FakeImageTools } from '../../test/fakes/fake-image-tools';

/** Decodes the images that the browser can. It rejects a video, like a phone without the codec. */
export class BrowserImageTools extends FakeImageTools {
  override async createThumbnail({
    fileUri,
    maxSideLength,
  }: ThumbnailRequest): Promise<Uint8Array> {
    const bytes = await readSource(this.fileSystem.getContent(fileUri));
    const bitmap = await createImageBitmap(new Blob([new Uint8Array(bytes)]));
    const scale = maxSideLength / Math.max(bitmap.width, bitmap.height);
    const canvas = new OffscreenCanvas(bitmap.width * scale, bitmap.height * scale);
    canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
    const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.7 });
    return new Uint8Array(await jpeg.arrayBuffer());
  }
}
