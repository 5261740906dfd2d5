import { MAX_NAME_BYTES } from '../../api/limits';

const FORBIDDEN_CHARACTERS = /[/\u0000-\u001f\u007f-\u009f]/g;
const EXTENSION = /\.[a-z0-9]{1,10}$/i;

/** `extension` includes its dot. */
export function splitExtension(name: string): { stem: string; extension: string } {
  const stem = name.replace(EXTENSION, '');
  return { stem, extension: name.slice(stem.length) };
}

/** Returns `stem + suffix` as a name that the server accepts, so that no name blocks a backup. */
export function sanitizeName(stem: string, suffix = ''): string {
  const encoder = new TextEncoder();
  const characters = [...stem.normalize('NFC').replace(FORBIDDEN_CHARACTERS, '_').trim()];
  while (encoder.encode(characters.join('') + suffix).length > MAX_NAME_BYTES) characters.pop();
  const validStem = characters.join('');
  return (/^\.*$/.test(validStem) ? '_' : validStem) + suffix;
}

/** Returns a name that is valid on the server and on the phone. Truncation keeps the extension. */
export function sanitizeFileName(name: string): string {
  const { stem, extension } = splitExtension(name);
  const validName = sanitizeName(name);
  return validName.endsWith(extension) ? validName : sanitizeName(stem, extension);
}

/** Returns `name` as the last segment of a file URI. It cannot leave its directory. */
export function toLocalFileName(name: string): string {
  return encodeURIComponent(sanitizeFileName(name));
}
