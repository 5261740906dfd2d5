import { sanitizeName } from '../backup/cloud-file-name';

const EXTENSION = /\.[a-z0-9]{1,10}$/i;

/** Returns a name that is valid on the server and on the phone. Truncation keeps the extension. */
export function sanitizeFileName(name: string): string {
  const extension = EXTENSION.exec(name)?.[0] ?? '';
  const validName = sanitizeName(name);
  if (validName.endsWith(extension)) return validName;
  return sanitizeName(name.slice(0, -extension.length), extension);
}

/** Returns `name` as the last segment of a file URI. It cannot leave its directory. */
export function toLocalFileName(name: string): string {
  return encodeURIComponent(sanitizeFileName(name));
}
