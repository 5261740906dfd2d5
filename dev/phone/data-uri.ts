import { fromByteArray } from 'base64-js';

/** Unlike an object URL, it outlasts a reload. Browsers detect an image's format from its bytes. */
export function toDataUri(imageBytes: Uint8Array): string {
  return `data:image/jpeg;base64,${fromByteArray(imageBytes)}`;
}
