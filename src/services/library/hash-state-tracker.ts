import { type ApiClient, unwrapResponse } from '../../api/client';
import { MAX_ITEMS_PER_REQUEST } from '../../api/limits';
import type { Database } from '../../database/database';
import { iteratePages } from '../../database/pagination';
import {
  type HashState,
  selectStaleHashes,
  upsertHashStates,
} from '../../database/queries/hash-states';
import { splitIntoBatches } from '../../lib/batches';
import { Semaphore } from '../../lib/semaphore';

/** The only writer of cloud states. It never lets an older answer replace a newer one. */
export class HashStateTracker {
  private readonly lookupLock = new Semaphore(1);
  /** The hashes of the lookup in flight, less those that were uploaded since it was sent. */
  private awaitedHashes = new Set<string>();

  constructor(
    private readonly database: Database,
    private readonly api: ApiClient,
  ) {}

  async lookUpHashes(hashes: readonly string[], signal?: AbortSignal): Promise<void> {
    for (const batch of splitIntoBatches(hashes, MAX_ITEMS_PER_REQUEST)) {
      await this.lookupLock.runTask(() => this.lookUpBatch(batch, signal), { signal });
    }
  }

  /** Looks up every hash whose last answer is at least `maxAgeMs` old. */
  async lookUpStaleHashes(maxAgeMs: number, signal?: AbortSignal): Promise<void> {
    const pages = iteratePages(MAX_ITEMS_PER_REQUEST, (range) =>
      selectStaleHashes(this.database, maxAgeMs, range),
    );
    for await (const rows of pages) {
      const hashes = rows.map(({ id }) => id);
      await this.lookUpHashes(hashes, signal);
    }
  }

  /** Call only after the server has hashed an upload's bytes to `sha256`. */
  markHashStored(sha256: string): Promise<void> {
    this.awaitedHashes.delete(sha256);
    return upsertHashStates(this.database, { [sha256]: 'stored' });
  }

  private async lookUpBatch(hashes: string[], signal: AbortSignal | undefined): Promise<void> {
    this.awaitedHashes = new Set(hashes);
    const { states } = await unwrapResponse(
      this.api.POST('/hashes/lookup', { body: { hashes }, signal }),
    );
    const statesByHash: Record<string, HashState> = {};
    for (const hash of this.awaitedHashes) statesByHash[hash] = states[hash] ?? 'missing';
    await upsertHashStates(this.database, statesByHash);
  }
}
