import { type ApiClient, unwrapResponse } from '../../api/client';
import { hasErrorCode } from '../../api/errors';
import { RetryingTask } from '../../api/retrying-task';
import type { Schemas } from '../../api/types';
import type { KeyValueStore } from '../../interfaces/key-value-store';
import type { Unsubscribe } from '../../interfaces/subscription';

const CURSOR_KEY = 'change-cursor';
const PAGE_SIZE = 500;

/** Receives `'all'` when the changes are unknown: on the first pull, and after a cursor expires. */
type ChangeListener = (changes: Schemas['Change'][] | 'all') => Promise<void> | void;

/** Follows the changes to the account's own tree, whichever device made them. */
export class ChangeFeed {
  private readonly listeners = new Set<ChangeListener>();
  private readonly pullTask = new RetryingTask('Change feed', (signal) => this.readFeed(signal));

  constructor(
    private readonly api: ApiClient,
    private readonly storage: KeyValueStore,
  ) {}

  /** Delivery is at least once: a page is repeated until every listener has resolved for it. */
  addListener(listener: ChangeListener): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Resolves when the listeners have handled every change that was committed before the call. */
  pullChanges(): Promise<void> {
    return this.pullTask.run();
  }

  requestPull(): void {
    this.pullTask.runInBackground();
  }

  dispose(): Promise<void> {
    return this.pullTask.dispose();
  }

  private async readFeed(signal: AbortSignal): Promise<void> {
    const cursor = await this.storage.getItem(CURSOR_KEY);
    if (cursor === null) return this.restartFeed(signal);
    try {
      await this.readPages(cursor, signal);
    } catch (error) {
      if (!hasErrorCode(error, 'cursor_expired')) throw error;
      await this.restartFeed(signal);
    }
  }

  private async readPages(cursor: string, signal: AbortSignal): Promise<void> {
    const { items, nextCursor, hasMore } = await unwrapResponse(
      this.api.GET('/changes', { params: { query: { cursor, limit: PAGE_SIZE } }, signal }),
    );
    if (items.length > 0) await this.notifyListeners(items);
    await this.storage.setItem(CURSOR_KEY, nextCursor);
    if (hasMore) return this.readPages(nextCursor, signal);
  }

  /** Takes the cursor first, so that a change made while the listeners run is not missed. */
  private async restartFeed(signal: AbortSignal): Promise<void> {
    const { cursor } = await unwrapResponse(this.api.GET('/changes/cursor', { signal }));
    await this.notifyListeners('all');
    await this.storage.setItem(CURSOR_KEY, cursor);
  }

  private async notifyListeners(changes: Schemas['Change'][] | 'all'): Promise<void> {
    const results = [...this.listeners].map(async (listener) => listener(changes));
    // No listener may still be running when a failure ends the pull.
    await Promise.allSettled(results);
    await Promise.all(results);
  }
}
