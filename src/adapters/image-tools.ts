import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { createVideoPlayer, type VideoPlayer, type VideoThumbnail } from 'expo-video';

import type { ImageTools, ThumbnailRequest } from '../interfaces/image-tools';

const JPEG_QUALITY = 0.7;

export function createImageTools(): ImageTools {
  return { createThumbnail };
}

async function createThumbnail(request: ThumbnailRequest): Promise<Uint8Array> {
  const source = request.format === 'video' ? await readFirstFrame(request) : request.fileUri;
  const file = new File(await saveScaledJpeg(source, request.maxSideLength));
  try {
    return await file.bytes();
  } finally {
    file.delete();
  }
}

/** Resolves to the URI of a new file in the cache directory. */
async function saveScaledJpeg(
  source: string | VideoThumbnail,
  maxSideLength: number,
): Promise<string> {
  const context = ImageManipulator.manipulate(source);
  const original = await context.renderAsync();
  const size =
    original.width > original.height ? { width: maxSideLength } : { height: maxSideLength };
  try {
    const thumbnail = await context.resize(size).renderAsync();
    const { uri } = await thumbnail.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    thumbnail.release();
    return uri;
  } finally {
    // A decoded photo takes up to 200 MB, which cannot wait for garbage collection.
    original.release();
    context.release();
  }
}

async function readFirstFrame({
  fileUri,
  maxSideLength,
}: ThumbnailRequest): Promise<VideoThumbnail> {
  const player = createVideoPlayer(null);
  try {
    await loadSource(player, fileUri);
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

/** On iOS, `replaceAsync` resolves before the player has the source. */
function loadSource(player: VideoPlayer, fileUri: string): Promise<void> {
  return new Promise((resolve, reject) => {
    player.addListener('sourceChange', ({ source }) => {
      if (source) resolve();
    });
    player.replaceAsync(fileUri).catch(reject);
  });
}
