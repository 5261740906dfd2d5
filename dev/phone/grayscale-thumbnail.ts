import type { FakeAsset } from '../../test/fakes/fake-asset';

const RGBA_CHANNEL_COUNT = 4;

/** Decodes the asset's picture as the native module does. An asset without a picture is black. */
export async function renderGrayscaleThumbnail(
  { displayUri }: FakeAsset,
  sideLength: number,
): Promise<Uint8Array> {
  const pixels = new Uint8Array(sideLength * sideLength);
  const context = new OffscreenCanvas(sideLength, sideLength).getContext('2d');
  if (!context || displayUri.startsWith('fake-media:')) return pixels;

  const bitmap = await createImageBitmap(await (await fetch(displayUri)).blob(), {
    resizeWidth: sideLength,
    resizeHeight: sideLength,
    resizeQuality: 'high',
  }).catch(() => null);
  if (!bitmap) return pixels;

  context.filter = 'grayscale(1)';
  context.drawImage(bitmap, 0, 0);
  const { data } = context.getImageData(0, 0, sideLength, sideLength);
  return pixels.map((_, index) => data[index * RGBA_CHANNEL_COUNT] ?? 0);
}
