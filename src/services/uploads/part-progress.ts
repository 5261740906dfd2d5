import type { Part } from './parts';

/** Adds up the progress of parts that are sent concurrently. */
export class PartProgress {
  private readonly sentBytesByPart = new Map<Part, number>();
  private totalSentBytes: number;

  constructor(
    public acknowledgedBytes: number,
    private readonly onProgress?: (totalSentBytes: number) => void,
  ) {
    this.totalSentBytes = acknowledgedBytes;
  }

  setSentBytes(part: Part, sentBytes: number): void {
    this.totalSentBytes += sentBytes - (this.sentBytesByPart.get(part) ?? 0);
    this.sentBytesByPart.set(part, sentBytes);
    this.onProgress?.(this.totalSentBytes);
  }

  acknowledgePart(part: Part): void {
    this.acknowledgedBytes += part.length;
    // Native progress events are throttled, so the last one may be short of the part's length.
    this.setSentBytes(part, part.length);
  }
}
