import { BackgroundSession } from '../../modules/background-session/background-session';
import type { BackgroundUploads } from '../interfaces/background-uploads';

export function createBackgroundUploads(): BackgroundUploads | null {
  return BackgroundSession;
}
