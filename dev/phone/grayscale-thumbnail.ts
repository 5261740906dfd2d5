import type { FakeAsset } from '../../test/fakes/fake-asset';

const RGBA_CHANNEL_COUNT = 4;
/** The browser's scaling aliases at large ratios, so each pixel averages a block of this side. */
const BLOCK_SIDE_LENGTH = 8;

/** Decodes the asset's picture as the native module does. An asset without a picture is black. */
export async function renderGrayscaleThumbnail(
  { displayUri }: FakeAsset,
  sideLength: number,
): Promise<Uint8Array> {
  const canvasSideLength = sideLength * BLOCK_SIDE_LENGTH;
  const context = new OffscreenCanvas(canvasSideLength, canvasSideLength).getContext('2d');
  const bitmap = await decodePicture(displayUri);
  if (!context || !bitmap) return new Uint8Array(sideLength ** 2);

  context.filter = 'grayscale(1)';
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, canvasSideLength, canvasSideLength);
  const { data } = context.getImageData(0, 0, canvasSideLength, canvasSideLength);

  const sums = new Uint32Array(sideLength ** 2);
  for (let index = 0; index < canvasSideLength ** 2; index++) {
    const row = Math.floor(index / canvasSideLength / BLOCK_SIDE_LENGTH);
    const column = Math.floor((index % canvasSideLength) / BLOCK_SIDE_LENGTH);
    const blockIndex = row * sideLength + column;
    sums[blockIndex] = (sums[blockIndex] ?? 0) + (data[index * RGBA_CHANNEL_COUNT] ?? 0);
  }
  return Uint8Array.from(sums, (sum) => sum / BLOCK_SIDE_LENGTH ** 2);
}

async function decodePicture(uri: string): Promise<ImageBitmap | null> {
  if (uri.startsWith('fake-media:')) return null;
  const response = await fetch(uri);
  return createImageBitmap(await response.blob()).catch(() => null);
}
