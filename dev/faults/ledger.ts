import { type ByteSource, hashSource } from '../../test/fakes/byte-source';

/** The strongest promise that the app has made about some content. */
type Claim = 'verified by backup' | 'removed from the phone' | 'uploaded manually';

export interface LedgerEntry {
  claim: Claim;
  name: string;
  ownerEmail: string;
}

/** What the cloud must hold. Its hashes are computed from the phones' bytes, not by the app. */
export class Ledger {
  readonly entriesByHash = new Map<string, LedgerEntry>();

  async addEntry(content: ByteSource, entry: LedgerEntry): Promise<void> {
    const { sha256 } = await hashSource(content);
    if (this.entriesByHash.get(sha256)?.claim === 'removed from the phone') return;
    this.entriesByHash.set(sha256, entry);
  }

  countClaims(): Record<Claim, number> {
    const counts = { 'verified by backup': 0, 'removed from the phone': 0, 'uploaded manually': 0 };
    for (const { claim } of this.entriesByHash.values()) counts[claim] += 1;
    return counts;
  }
}
