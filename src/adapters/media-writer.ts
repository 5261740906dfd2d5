import { NativeMediaWriter } from '../../modules/media-writer/media-writer';
import type { MediaWriter } from '../interfaces/media-writer';

export function createMediaWriter(): MediaWriter {
  return NativeMediaWriter;
}
