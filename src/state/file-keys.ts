import type { QueryKey } from '@tanstack/react-query';

import { queryKeys } from './query-keys';
import type { Listing } from '../services/offline/apply-mutations';

/** Every query under this key is an infinite query of `FileItemPage`. */
export const LISTINGS_KEY = [...queryKeys.files, 'listing'] as const;
export const DETAILS_KEY = [...queryKeys.files, 'details'] as const;

/** A partial `listing` gives a filter, such as for one folder in every sort order. */
export function buildListingKey(listing: Partial<Listing>): QueryKey {
  return [...LISTINGS_KEY, listing];
}

export function parseListingKey(queryKey: QueryKey): Listing {
  return queryKey[LISTINGS_KEY.length] as Listing;
}

export function buildDetailsKey(itemId: string | null): QueryKey {
  return [...DETAILS_KEY, itemId];
}

export function parseDetailsKey(queryKey: QueryKey): string | null {
  return queryKey[DETAILS_KEY.length] as string | null;
}
