import type { MediaResource, ResourceRole } from '../../interfaces/media-library';

const MAX_NAME_BYTES = 255;
const FORBIDDEN_CHARACTERS = /[/\u0000-\u001f\u007f-\u009f]/g;
const EXTENSION = /\.[a-z0-9]{1,10}$/i;
const EDITED_ROLES: readonly ResourceRole[] = ['edited', 'edited_live_video'];

/**
 * Names every resource after the original, so that an asset's files sort together. iOS calls every
 * edit "FullSizeRender". The server keeps both files when a name is taken.
 */
export function buildCloudFileName(
  originalFileName: string,
  { role, fileName }: Pick<MediaResource, 'role' | 'fileName'>,
): string {
  const extension = EXTENSION.exec(fileName)?.[0] ?? '';
  const suffix = EDITED_ROLES.includes(role) ? `-edited${extension}` : extension;
  return sanitizeName(originalFileName.replace(EXTENSION, ''), suffix);
}

/** Returns `stem + suffix` as a name that the server accepts, so that no name blocks a backup. */
export function sanitizeName(stem: string, suffix = ''): string {
  const encoder = new TextEncoder();
  const characters = [...stem.normalize('NFC').replace(FORBIDDEN_CHARACTERS, '_').trim()];
  while (encoder.encode(characters.join('') + suffix).length > MAX_NAME_BYTES) characters.pop();
  const validStem = characters.join('');
  return (/^\.*$/.test(validStem) ? '_' : validStem) + suffix;
}
