import { randomUUID } from 'node:crypto';

import { ApiError } from '../../../src/api/errors';
import { hasPendingRequest, type Share } from '../../../src/services/sharing/share';
import { listAncestors, listNewestItems, requireItem } from '../items';
import { selectPage } from '../pagination';
import { defineRoute } from '../router';
import { type Account, type Item, normalizeEmail } from '../state';

/**
 * Accounts do not see each other here. To play a member, a test adds an item with a member's role
 * to that account, and a share with another `ownerEmail`.
 */
export const shareRoutes = [
  defineRoute('post', '/shares', async ({ account, body }) => {
    const email = normalizeEmail(body.email);
    if (email === account.user.email) {
      throw new ApiError(422, 'share_with_self', 'email is the address of the owner');
    }
    if (listShares(account, [body.itemId]).some((share) => share.email === email)) {
      throw new ApiError(409, 'already_shared', 'email already has a share of the item');
    }
    return insertShare(account, { ...body, email });
  }),

  defineRoute('get', '/shares/{id}', async ({ account, params }) => {
    const ancestors = listAncestors(account, requireItem(account, params.id));
    return { items: listShares(account, [...ancestors.map(({ id }) => id), params.id]) };
  }),

  defineRoute('patch', '/shares/{id}', async ({ account, params, body }) =>
    Object.assign(requireShare(account, params.id), body),
  ),

  defineRoute('delete', '/shares/{id}', async ({ account, params }) => {
    const share = requireShare(account, params.id);
    account.shares.delete(share.id);
    requireItem(account, share.itemId).isShared = listShares(account, [share.itemId]).length > 0;
    if (share.email === account.user.email) account.items.delete(share.itemId);
  }),

  defineRoute('get', '/shared/with-me', async ({ account, query }) =>
    selectPage(
      listSharedItems(account, ({ role }) => role !== 'owner'),
      query,
    ),
  ),

  defineRoute('get', '/shared/by-me', async ({ account, query }) =>
    selectPage(
      listSharedItems(account, ({ role }) => role === 'owner'),
      query,
    ),
  ),

  defineRoute('get', '/edit-requests', async ({ account }) => ({
    items: [...account.shares.values()]
      .filter(hasPendingRequest)
      .filter(({ ownerEmail }) => ownerEmail === account.user.email),
  })),

  defineRoute('post', '/edit-requests', async ({ account, body }) =>
    insertEditRequest(requireShare(account, body.shareId)),
  ),

  defineRoute('post', '/edit-requests/{id}/approve', async ({ account, params }) => {
    const share = requirePendingShare(account, params.id);
    share.role = 'editor';
    share.editRequest.state = 'approved';
    return share.editRequest;
  }),

  defineRoute('post', '/edit-requests/{id}/decline', async ({ account, params }) => {
    const { editRequest } = requirePendingShare(account, params.id);
    editRequest.state = 'declined';
    return editRequest;
  }),

  // Only sharing is logged.
  defineRoute('get', '/activity', async ({ account, query }) => {
    const entries = listShares(account, [query.get('item')]).map((share) => ({
      id: share.id,
      action: 'share' as const,
      actorEmail: share.ownerEmail,
      memberEmail: share.email,
      itemId: share.itemId,
      itemName: share.itemName,
      previousName: null,
      itemCount: 1,
      eventCount: 1,
      at: share.createdAt,
    }));
    return selectPage(entries.reverse(), query);
  }),
];

export function insertShare(
  account: Account,
  fields: Pick<Share, 'itemId' | 'email'> & Partial<Share>,
): Share {
  const item = requireItem(account, fields.itemId);
  const share: Share = {
    itemName: item.name,
    ownerEmail: account.user.email,
    role: 'viewer',
    lastViewedAt: null,
    createdAt: new Date().toISOString(),
    editRequest: null,
    ...fields,
    id: fields.id ?? randomUUID(),
  };
  item.isShared = true;
  account.shares.set(share.id, share);
  return share;
}

export function insertEditRequest(share: Share): NonNullable<Share['editRequest']> {
  const createdAt = new Date().toISOString();
  share.editRequest = { id: randomUUID(), shareId: share.id, state: 'pending', createdAt };
  return share.editRequest;
}

function listShares(account: Account, itemIds: (string | null)[]): Share[] {
  return [...account.shares.values()].filter(({ itemId }) => itemIds.includes(itemId));
}

function listSharedItems(account: Account, isListed: (item: Item) => boolean) {
  return listNewestItems(account)
    .filter(isListed)
    .map((item) => ({ item, shares: listShares(account, [item.id]) }))
    .filter(({ shares }) => shares.length > 0);
}

function requireShare(account: Account, shareId: string): Share {
  const share = account.shares.get(shareId);
  if (!share) throw new ApiError(404, 'not_found', `No share has id ${shareId}`);
  return share;
}

function requirePendingShare(account: Account, requestId: string) {
  const share = [...account.shares.values()]
    .filter(hasPendingRequest)
    .find(({ editRequest }) => editRequest.id === requestId);
  if (!share) throw new ApiError(404, 'not_found', `No pending request has id ${requestId}`);
  return share;
}
