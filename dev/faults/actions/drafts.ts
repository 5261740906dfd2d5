// Drafts are the only files that leave Files, and each belongs to one phone. No other action
// therefore meets a missing file.

import { drawSizeBytes, listItemsByPrefix, pickFile } from './files';
import { retryRequest } from '../../../src/api/retry';
import type { FileItem } from '../../../src/services/files/file-item';
import { createLockedCopies } from '../../../src/services/private-area/create-locked-copies';
import { finishLocking } from '../../../src/services/private-area/finish-locking';
import { createLockingPlan } from '../../../src/services/private-area/locking-plan';
import type { SeededRandom } from '../seeded-random';
import type { SimulatedPhone } from '../simulated-phone';

/** No queue repeats a purge or a locking, so the user does: once a second, for two minutes. */
const USER_RETRY_OPTIONS = { delaysMs: Array<number>(120).fill(1_000) };

export async function uploadDraft(phone: SimulatedPhone, random: SeededRandom): Promise<void> {
  const name = phone.generateName('draft');
  const file = await pickFile(phone, { name, sizeBytes: drawSizeBytes(random) });
  await phone.account.uploadQueue.enqueueFiles([file], null);
}

export async function purgeDraft(phone: SimulatedPhone, random: SeededRandom): Promise<void> {
  const { api, mutationQueue } = phone.account;
  const draft = await takeDraft(phone, random);
  await mutationQueue.enqueue({ type: 'trash', items: [draft] });
  await retryRequest(async () => {
    await mutationQueue.flush();
    await api.POST('/trash/purge', { body: { ids: [draft.id] } });
  }, USER_RETRY_OPTIONS);
  phone.ledger.replaceClaim(draft, 'purged');
}

export async function lockDraft(phone: SimulatedPhone, random: SeededRandom): Promise<void> {
  const draft = await takeDraft(phone, random);
  await retryRequest(async () => {
    const context = await phone.openPrivateArea();
    const { signal } = context.session;
    const plan = await createLockingPlan(context, [draft.id], signal);
    const copies = await createLockedCopies(context, plan, { signal });
    await finishLocking(context, copies);
  }, USER_RETRY_OPTIONS);
  phone.ledger.replaceClaim(draft, 'locked');
}

/** Draws one of the phone's drafts, and uploads a new one to replace it. */
async function takeDraft(phone: SimulatedPhone, random: SeededRandom): Promise<FileItem> {
  const draft = random.drawItem(await listItemsByPrefix(phone, `draft-${phone.name}`));
  await uploadDraft(phone, random);
  return draft;
}
