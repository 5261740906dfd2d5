import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { createVideoPlayer, type VideoThumbnail } from 'expo-video';

import type { ImageTools, ThumbnailRequest } from '../interfaces/image-tools';

const JPEG_QUALITY = 0.7;

export function createImageTools(): ImageTools {
  return { createThumbnail };
}

async function createThumbnail(request: ThumbnailRequest): Promise<Uint8Array> {
  const { fileUri, format, maxSideLength } = request;
  const context = ImageManipulator.manipulate(
    format === 'video' ? await readFirstFrame(request) : fileUri,
  );
  const original = await context.renderAsync();
  const size =
    original.width > original.height ? { width: maxSideLength } : { height: maxSideLength };
  const thumbnail = await context.resize(size).renderAsync();
  const { uri } = await thumbnail.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // A decoded photo takes up to 200 MB, which cannot wait for garbage collection.
  for (const sharedObject of [thumbnail, original, context]) sharedObject.release();

  const file = new File(uri);
  try {
    return await file.bytes();
  } finally {
    file.delete();
  }
}

async function readFirstFrame({
  fileUri,
  maxSideLength,
}: ThumbnailRequest): Promise<VideoThumbnail> {
  const player = createVideoPlayer(null);
  try {
    await player.replaceAsync(fileUri);
    const [frame] = await player.generateThumbnailsAsync([0], {
      maxWidth: maxSideLength,
      maxHeight: maxSideLength,
    });
    if (!frame) throw new Error('generateThumbnailsAsync returned no frame');
    return frame;
  } finally {
    player.release();
  }
}
