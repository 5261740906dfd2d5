import { type ApiClient, unwrapResponse } from '../../api/client';
import { hasErrorCode } from '../../api/errors';
import type { Schemas } from '../../api/types';

export type Share = Schemas['ShareResponse'];
export type MemberRole = Share['role'];

export const MEMBER_ROLES: readonly MemberRole[] = ['viewer', 'editor'];

/** Returns the direct and inherited shares of an item. A member receives only their own. */
export async function fetchItemShares(
  api: ApiClient,
  itemId: string,
  signal?: AbortSignal,
): Promise<Share[]> {
  const params = { path: { id: itemId } };
  return (await unwrapResponse(api.GET('/shares/{id}', { params, signal }))).items;
}

/** Returns the highest share that `email` has on an ancestor of `itemId`, among the item's `shares`. */
export function findInheritedShare(
  shares: readonly Share[],
  { email, itemId }: Pick<Share, 'email' | 'itemId'>,
): Share | undefined {
  const inheritedShares = shares.filter(
    (share) => share.email === email && share.itemId !== itemId,
  );
  return inheritedShares.find(({ role }) => role === 'editor') ?? inheritedShares[0];
}

/** Succeeds if the share is already gone, as after a lost response or a removal by the other side. */
export async function deleteShare(api: ApiClient, shareId: string): Promise<void> {
  try {
    await api.DELETE('/shares/{id}', { params: { path: { id: shareId } } });
  } catch (error) {
    if (!hasErrorCode(error, 'not_found')) throw error;
  }
}

export type ShareWithRequest = Share & { editRequest: Schemas['EditRequestResponse'] };

export function hasPendingRequest(share: Share): share is ShareWithRequest {
  return share.editRequest?.state === 'pending';
}

/**
 * Selects which of a member's nested shares an edit request for `itemId` belongs to. A pending one
 * comes first, so that asking again does not give the owner a second request.
 */
export function selectRequestShare(shares: readonly Share[], itemId: string): Share | undefined {
  return (
    shares.find(hasPendingRequest) ?? shares.find((share) => share.itemId === itemId) ?? shares[0]
  );
}
