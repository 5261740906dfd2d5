import { setTimeout as sleep } from 'node:timers/promises';

import * as files from './file-actions';
import * as photos from './photo-actions';
import type { SeededRandom } from './seeded-random';
import type { SimulatedPhone } from './simulated-phone';
import { isTransientError } from '../../src/api/errors';

const MAX_ACTION_COUNT = 2_000;
/** Keeps the backlog, and so the time to drain it, bounded on a slow machine. */
const MAX_BACKLOG_SIZE = 20;

type Action = (phone: SimulatedPhone, random: SeededRandom) => Promise<void>;

const WEIGHTED_ACTIONS: [Action, number][] = [
  [photos.takePhoto, 6],
  [photos.takeLivePhotos, 2],
  [photos.recordVideo, 1],
  [photos.editAsset, 3],
  [photos.startCleanup, 8],
  [files.createFolder, 2],
  [files.shareFolder, 3],
  [files.uploadDocument, 3],
  [files.editDocument, 3],
  [files.renameDocument, 2],
  [files.uploadDraft, 2],
  [files.purgeDraft, 3],
  [(phone) => phone.restartApp(), 1],
];

/** Acts as the phone's user until `signal` aborts. The user never presses Retry. */
export async function runWorkload(
  phone: SimulatedPhone,
  random: SeededRandom,
  signal: AbortSignal,
): Promise<void> {
  let actionCount = 0;
  for (const runAction of random.cycleWeighted(WEIGHTED_ACTIONS)) {
    const actionRandom = random.forkGenerator();
    await sleep(random.drawInteger(200, 1_400));
    while (!signal.aborted && (await phone.listBacklog()).length > MAX_BACKLOG_SIZE) {
      await photos.startCleanup(phone, actionRandom);
      await sleep(1_000);
    }
    if (signal.aborted || ++actionCount > MAX_ACTION_COUNT) return;
    try {
      await runAction(phone, actionRandom);
    } catch (error) {
      // A screen shows this error, and the app has promised nothing.
      if (!isTransientError(error)) throw error;
    }
    await phone.recordVerifiedAssets();
  }
}
