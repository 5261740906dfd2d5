import { setTimeout as sleep } from 'node:timers/promises';

import * as conversions from './actions/conversions';
import * as documents from './actions/documents';
import * as drafts from './actions/drafts';
import * as photos from './actions/photos';
import { EmptyListError, type SeededRandom } from './seeded-random';
import type { SimulatedPhone } from './simulated-phone';
import { isTransientError } from '../../src/api/errors';
import { pollUntil } from '../poll-until';

/** Keeps the backlog, and so the time to drain it, bounded on a slow machine. */
const MAX_BACKLOG_SIZE = 20;

type Action = (phone: SimulatedPhone, random: SeededRandom) => Promise<void>;

/** They give every action something to act on from the first fault. */
const SETUP_ACTIONS: Action[] = [
  photos.prepareLibrary,
  documents.createFolder,
  documents.uploadDocument,
  drafts.uploadDraft,
  drafts.uploadDraft,
  conversions.uploadImage,
];

const WEIGHTED_ACTIONS: [Action, number][] = [
  [photos.takePhoto, 6],
  [photos.takeLivePhotos, 2],
  [photos.recordVideo, 1],
  [photos.editAsset, 3],
  [photos.startCleanup, 8],
  [documents.createFolder, 2],
  [documents.shareFolder, 3],
  [documents.uploadDocument, 3],
  [documents.editDocument, 3],
  [documents.renameDocument, 2],
  [drafts.purgeDraft, 3],
  [drafts.lockDraft, 2],
  [conversions.convertImage, 1],
  [restartApp, 1],
];

function restartApp(phone: SimulatedPhone): Promise<void> {
  return phone.restartApp();
}

export async function preparePhone(phone: SimulatedPhone, random: SeededRandom): Promise<void> {
  for (const action of SETUP_ACTIONS) await action(phone, random);
  const isIdle = async () => (await phone.listBacklog()).length === 0;
  await pollUntil(`the first uploads of ${phone.name}`, isIdle);
}

/** Acts as the users of the phones, and counts the actions that they complete. */
export class Workload {
  readonly actionCounts = new Map(WEIGHTED_ACTIONS.map(([{ name }]) => [name, 0]));

  async runActions(
    phone: SimulatedPhone,
    random: SeededRandom,
    signal: AbortSignal,
  ): Promise<void> {
    for (const action of random.cycleWeighted(WEIGHTED_ACTIONS)) {
      const cleanupRandom = random.forkGenerator();
      await sleep(random.drawInteger(200, 1_400));
      while (!signal.aborted && (await phone.listBacklog()).length > MAX_BACKLOG_SIZE) {
        await this.runAction(photos.startCleanup, phone, cleanupRandom);
        await sleep(1_000);
      }
      if (signal.aborted) return;
      await this.runAction(action, phone, random.forkGenerator());
    }
  }

  private async runAction(action: Action, phone: SimulatedPhone, random: SeededRandom) {
    // First, because an edit takes the verified state away.
    await phone.recordVerifiedAssets();
    try {
      await action(phone, random);
      this.actionCounts.set(action.name, (this.actionCounts.get(action.name) ?? 0) + 1);
    } catch (error) {
      // Either there is nothing to act on, or a screen shows the error and promises nothing.
      if (!(error instanceof EmptyListError || isTransientError(error))) throw error;
    }
  }
}
