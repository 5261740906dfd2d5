import { type ApiClient, unwrapResponse } from '../../api/client';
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
