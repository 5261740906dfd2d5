import type { WakeLock } from '../../src/interfaces/wake-lock';

export class FakeWakeLock implements WakeLock {
  isHeld = false;

  async acquire(): Promise<void> {
    this.isHeld = true;
  }

  async release(): Promise<void> {
    this.isHeld = false;
  }
}
