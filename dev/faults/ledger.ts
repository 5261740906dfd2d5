import type { FileItem } from '../../src/services/files/file-item';
import { type ByteSource, hashSource } from '../../test/fakes/byte-source';

/** The last thing that the app told its user about some content. */
export type Claim =
  'verified by backup' | 'removed from the phone' | 'uploaded manually' | 'locked' | 'purged';

interface LedgerEntry {
  claim: Claim;
  name: string;
  ownerEmail: string;
}

/** What the cloud must hold. Its hashes are computed from the phones' bytes, not by the app. */
export class Ledger {
  readonly entriesByHash = new Map<string, LedgerEntry>();

  async addEntry(content: ByteSource, entry: LedgerEntry): Promise<void> {
    const { sha256 } = await hashSource(content);
    // A cleanup can remove an asset while its verification is still being recorded.
    if (this.entriesByHash.get(sha256)?.claim === 'removed from the phone') return;
    this.entriesByHash.set(sha256, entry);
  }

  replaceClaim({ name, sha256 }: FileItem, claim: Claim): void {
    const entry = sha256 && this.entriesByHash.get(sha256);
    if (!entry) throw new Error(`${name} has sha256=${sha256}, which no phone uploaded`);
    entry.claim = claim;
  }

  countClaims(): Map<Claim, number> {
    const counts = new Map<Claim, number>();
    for (const { claim } of this.entriesByHash.values()) {
      counts.set(claim, (counts.get(claim) ?? 0) + 1);
    }
    return counts;
  }
}
