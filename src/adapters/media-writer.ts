import { MediaWriter as MediaWriterModule } from '../../modules/media-writer/media-writer';
import type { MediaWriter } from '../interfaces/media-writer';

export function createMediaWriter(): MediaWriter {
  return { createAsset: (asset) => MediaWriterModule.createAsset(asset) };
}
