import { createLockingPlan, type LockingPlan } from './locking-plan';
import type { PrivateContext } from './private-context';
import { unwrapResponse } from '../../api/client';
import { MAX_ITEMS_PER_REQUEST } from '../../api/limits';
import { splitIntoBatches } from '../../lib/batches';
import type { FileItem } from '../files/file-item';
import { fetchItemShares } from '../sharing/share';

/** What the user confirms before anything is locked. */
export interface LockingReview {
  plan: LockingPlan;
  /** The people who lose access. */
  memberEmails: string[];
  /** Files outside the plan, trashed ones included, that keep the same content readable. */
  identicalCopies: FileItem[];
}

export async function createLockingReview(
  context: PrivateContext,
  itemIds: readonly string[],
  signal: AbortSignal,
): Promise<LockingReview> {
  const plan = await createLockingPlan(context, itemIds, signal);
  const [memberEmails, identicalCopies] = await Promise.all([
    listMemberEmails(context, plan, signal),
    listIdenticalCopies(context, plan),
  ]);
  return { plan, memberEmails, identicalCopies };
}

async function listMemberEmails(
  { api }: PrivateContext,
  { files, folders }: LockingPlan,
  signal: AbortSignal,
): Promise<string[]> {
  const items = [...folders, ...files];
  const folderIds = new Set(folders.map(({ id }) => id));
  const sharedIds = items.filter(({ isShared }) => isShared).map(({ id }) => id);
  // The listing of a folder's shares includes those that it inherits.
  const outerParentIds = items.flatMap(({ parentId }) =>
    parentId && !folderIds.has(parentId) ? parentId : [],
  );

  const emails = new Set<string>();
  for (const id of new Set([...sharedIds, ...outerParentIds])) {
    for (const { email } of await fetchItemShares(api, id, signal)) emails.add(email);
  }
  return [...emails].sort();
}

async function listIdenticalCopies(
  { api, session }: PrivateContext,
  { files }: LockingPlan,
): Promise<FileItem[]> {
  const plannedIds = new Set(files.map(({ id }) => id));
  const plannedHashes = new Set(files.map(({ sha256 }) => sha256));
  const pages: FileItem[][] = [];
  for (const hashes of splitIntoBatches([...plannedHashes], MAX_ITEMS_PER_REQUEST)) {
    const { items } = await session.sendRequest((options) =>
      unwrapResponse(api.POST('/private/plaintext/lookup', { ...options, body: { hashes } })),
    );
    pages.push(items);
  }
  return pages.flat().filter(({ id }) => !plannedIds.has(id));
}
