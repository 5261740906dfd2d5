import type { ScreenGuard } from '../../src/interfaces/screen-guard';

export class FakeScreenGuard implements ScreenGuard {
  isProtected = false;

  async enableProtection(): Promise<void> {
    this.isProtected = true;
  }

  async disableProtection(): Promise<void> {
    this.isProtected = false;
  }
}
