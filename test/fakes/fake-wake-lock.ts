import type { WakeLock } from '../../src/interfaces/wake-lock';

export class FakeWakeLock implements WakeLock {
  private holderCount = 0;

  get isHeld(): boolean {
    return this.holderCount > 0;
  }

  async acquire(): Promise<void> {
    this.holderCount += 1;
  }

  async release(): Promise<void> {
    this.holderCount -= 1;
  }
}
