import { type ApiClient, unwrapResponse } from '../../api/client';
import type { Schemas } from '../../api/types';

/** Bounds a reply to about 300 KB, because it is parsed on the JavaScript thread. */
export const PHOTOS_PER_REQUEST = 250;

export type CloudPhoto = Schemas['PhotoResponse'];

/** The hash of the edit if there is one, otherwise of the original. */
export function getDisplayHash({ file }: Pick<CloudPhoto, 'file'>): string {
  if (file.sha256 === null) throw new Error(`Item ${file.id} has no sha256`);
  return file.sha256;
}

/** Returns the account's photos that have a file with one of `hashes`. */
export async function lookUpPhotos(
  api: ApiClient,
  hashes: string[],
  signal?: AbortSignal,
): Promise<CloudPhoto[]> {
  const { items } = await unwrapResponse(api.POST('/photos/lookup', { body: { hashes }, signal }));
  return items;
}
