import { createStore, type StoreApi } from 'zustand/vanilla';

import type { FileMutation, QueuedMutation } from './file-mutation';
import { type Refusal, summarizeRefusals } from './refusals';
import { sendMutation } from './send-mutation';
import type { ApiClient } from '../../api/client';
import { hasErrorCode } from '../../api/errors';
import { RetryingTask } from '../../api/retrying-task';
import type { Crypto } from '../../interfaces/crypto';
import type { KeyValueStore } from '../../interfaces/key-value-store';
import type { Unsubscribe } from '../../interfaces/subscription';
import { Semaphore } from '../../lib/semaphore';
import { generateUuid } from '../../lib/uuid';
import { loadJson, saveJson } from '../stored-json';

const STORAGE_KEY = 'mutation-queue';
/** Keeps the stored queue under the 2 MB that Android can read back from AsyncStorage. */
export const MAX_PENDING_ITEM_COUNT = 2_000;
export const MAX_INTERNAL_ERROR_RETRIES = 3;

interface MutationQueueState {
  pending: readonly QueuedMutation[];
  /** Kept until the user dismisses them. */
  refusals: readonly Refusal[];
}

interface MutationQueueDependencies {
  api: ApiClient;
  crypto: Crypto;
  storage: KeyValueStore;
}

type AppliedListener = (mutation: QueuedMutation) => void;

export class MutationQueueFullError extends Error {
  override readonly name = 'MutationQueueFullError';
}

export async function loadMutationQueue(
  dependencies: MutationQueueDependencies,
): Promise<MutationQueue> {
  const savedState = await loadJson<MutationQueueState>(dependencies.storage, STORAGE_KEY);
  return new MutationQueue(dependencies, savedState ?? { pending: [], refusals: [] });
}

/** Every change to the file tree passes through here, online too: it is stored, then sent in order. */
export class MutationQueue {
  readonly store: StoreApi<MutationQueueState>;
  private readonly replayTask = new RetryingTask('Mutation replay', (signal) =>
    this.replayMutations(signal),
  );
  private readonly writeLock = new Semaphore(1);
  private readonly appliedListeners = new Set<AppliedListener>();
  /** Counts the attempts of the first pending mutation that ended in `internal_error`. */
  private internalErrorCount = 0;

  constructor(
    private readonly dependencies: MutationQueueDependencies,
    initialState: MutationQueueState,
  ) {
    this.store = createStore(() => initialState);
  }

  /** Resolves once `mutation` is stored, without waiting for the server. */
  async enqueue(mutation: FileMutation): Promise<void> {
    const id = generateUuid(this.dependencies.crypto);
    await this.updateState((state) => {
      const pending = [...state.pending, { ...mutation, id, queuedAt: new Date().toISOString() }];
      if (pending.flatMap(({ items }) => items).length > MAX_PENDING_ITEM_COUNT) {
        throw new MutationQueueFullError(`More than ${MAX_PENDING_ITEM_COUNT} items are pending`);
      }
      return { ...state, pending };
    });
    this.requestFlush();
  }

  /** Resolves when the server has applied or refused every mutation, and rejects if it cannot. */
  flush(): Promise<void> {
    return this.replayTask.run();
  }

  requestFlush(): void {
    this.replayTask.runInBackground();
  }

  /** `listener` receives the items that the server accepted, just before they stop being pending. */
  addAppliedListener(listener: AppliedListener): Unsubscribe {
    this.appliedListeners.add(listener);
    return () => this.appliedListeners.delete(listener);
  }

  dismissRefusal(refusal: Refusal): Promise<void> {
    return this.updateState((state) => ({
      ...state,
      refusals: state.refusals.filter((other) => other !== refusal),
    }));
  }

  dispose(): Promise<void> {
    return this.replayTask.dispose();
  }

  private async replayMutations(signal: AbortSignal): Promise<void> {
    // Reading under the lock includes a mutation that is still being stored.
    const getFirstMutation = () =>
      this.writeLock.runTask(async () => this.store.getState().pending[0]);

    for (let mutation = await getFirstMutation(); mutation; mutation = await getFirstMutation()) {
      try {
        await this.replayMutation(mutation, signal);
        this.internalErrorCount = 0;
      } catch (error) {
        if (hasErrorCode(error, 'internal_error')) this.internalErrorCount++;
        throw error;
      }
    }
  }

  private async replayMutation(mutation: QueuedMutation, signal: AbortSignal): Promise<void> {
    const { api } = this.dependencies;
    const isLastAttempt = this.internalErrorCount >= MAX_INTERNAL_ERROR_RETRIES;
    const refusalCodes = await sendMutation(mutation, { api, signal, isLastAttempt });

    const items = mutation.items.filter((item) => !refusalCodes.has(item));
    for (const listener of this.appliedListeners) listener({ ...mutation, items });
    // The removal is stored before the next mutation is sent, so only the latest can be repeated.
    await this.updateState(({ pending, refusals }) => ({
      pending: pending.filter(({ id }) => id !== mutation.id),
      refusals: [...refusals, ...summarizeRefusals(mutation, refusalCodes)],
    }));
  }

  /** Publishes the new state only after it is stored. */
  private updateState(update: (state: MutationQueueState) => MutationQueueState): Promise<void> {
    return this.writeLock.runTask(async () => {
      const state = update(this.store.getState());
      await saveJson(this.dependencies.storage, STORAGE_KEY, state);
      this.store.setState(state);
    });
  }
}
