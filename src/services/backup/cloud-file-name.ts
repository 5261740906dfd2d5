import type { MediaResource, ResourceRole } from '../../interfaces/media-library';
import { sanitizeName, splitExtension } from '../files/sanitize-name';

const EDITED_ROLES: readonly ResourceRole[] = ['edited', 'edited_live_video'];

/**
 * Names every resource after the original, so that an asset's files sort together. iOS calls every
 * edit "FullSizeRender". The server keeps both files when a name is taken.
 */
export function buildCloudFileName(
  originalFileName: string,
  { role, fileName }: Pick<MediaResource, 'role' | 'fileName'>,
): string {
  const { extension } = splitExtension(fileName);
  const suffix = EDITED_ROLES.includes(role) ? `-edited${extension}` : extension;
  return sanitizeName(splitExtension(originalFileName).stem, suffix);
}
