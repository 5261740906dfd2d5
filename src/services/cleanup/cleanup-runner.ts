import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { CleanupProgress, CleanupResult, RunOptions } from './cleanup-result';
import { AbortError } from '../../lib/abort';

export type RunState =
  | { status: 'idle' }
  | { status: 'running'; progress: CleanupProgress }
  | { status: 'finished'; result: CleanupResult }
  | { status: 'failed'; error: unknown; itemIds: readonly string[] };

type RemoveFromPhone = (itemIds: readonly string[], options: RunOptions) => Promise<CleanupResult>;

/** Publishes the progress and outcome of the run that the user started last. */
export class CleanupRunner {
  readonly store = createStore<RunState>(() => ({ status: 'idle' }));
  private controller = new AbortController();

  constructor(private readonly removeFromPhone: RemoveFromPhone) {}

  /** A failure is reported through the store. */
  async startRun(itemIds: readonly string[]): Promise<void> {
    this.cancelRun();
    const controller = new AbortController();
    this.controller = controller;
    const publishState = (state: RunState) => {
      if (this.controller === controller) this.store.setState(state, true);
    };
    const onProgress = ({ step, fraction }: CleanupProgress) => {
      // Whole percentages only, or the screen would render once for every hashed item.
      const progress = { step, fraction: Math.floor(100 * fraction) / 100 };
      const state = this.store.getState();
      if (state.status !== 'running' || !shallow(state.progress, progress)) {
        publishState({ status: 'running', progress });
      }
    };

    onProgress({ step: 'hashing', fraction: 0 });
    try {
      const result = await this.removeFromPhone(itemIds, { signal: controller.signal, onProgress });
      publishState({ status: 'finished', result });
    } catch (error) {
      publishState(
        error instanceof AbortError ? { status: 'idle' } : { status: 'failed', error, itemIds },
      );
    }
  }

  /** Has no effect on a system dialog that is already open. */
  cancelRun(): void {
    this.controller.abort();
  }
}
