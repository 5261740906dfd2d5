const MIN_WINDOW_MS = 3_000;
const MAX_WINDOW_MS = 60_000;

interface Sample {
  timestamp: number;
  completedBytes: number;
}

/** Measures the rate of a growing byte count over the last minute. */
export class ThroughputMeter {
  private samples: Sample[] = [];

  /** Returns bytes per second, or null while there is too little progress to measure. */
  addSample(sample: Sample): number | null {
    const windowStart = sample.timestamp - MAX_WINDOW_MS;
    this.samples = [...this.samples.filter(({ timestamp }) => timestamp >= windowStart), sample];

    const [oldestSample = sample] = this.samples;
    const elapsedMs = sample.timestamp - oldestSample.timestamp;
    const byteCount = sample.completedBytes - oldestSample.completedBytes;
    return elapsedMs >= MIN_WINDOW_MS && byteCount > 0 ? (byteCount * 1_000) / elapsedMs : null;
  }

  clearSamples(): void {
    this.samples = [];
  }
}
