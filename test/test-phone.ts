import { createFakeAdapters, type FakeAdapters } from './fakes/create-fake-adapters';
import { createInMemoryServer } from '../dev/in-memory-server/server';
import type { Device } from '../src/interfaces/device';
import type { AccountServices } from '../src/services/account-services';
import { createServices, type Services } from '../src/services/create-services';

export const TEST_EMAIL = 'alex@example.com';

const openPhones: TestPhone[] = [];

afterEach(() => Promise.all(openPhones.splice(0).map((phone) => phone.stopServices())));

/** The app's services on fake adapters and an in-memory server. It starts signed out. */
export class TestPhone {
  readonly server = createInMemoryServer();
  readonly adapters: FakeAdapters;
  services: Services;

  constructor({ platform }: { platform?: Device['platform'] } = {}) {
    this.adapters = createFakeAdapters({ platform, fetch: this.server.fetch });
    this.services = this.createServices();
    openPhones.push(this);
  }

  get account(): AccountServices {
    const account = this.services.session.getAccount();
    if (!account) throw new Error('No account is signed in');
    return account;
  }

  /** Bypasses the sign-in screens. A new account is left at onboarding. */
  async signIn(email = TEST_EMAIL) {
    await this.services.session.requestCode(email);
    await this.services.session.signIn({ email, code: this.server.getSignInCode(email) });
  }

  /** Replaces the services, as a new process would. The adapters keep their data. */
  async restartServices() {
    await this.stopServices();
    this.services = this.createServices();
  }

  /** Restarts the services, and restores the stored session as the app does at launch. */
  async relaunch() {
    await this.restartServices();
    await this.services.session.restoreSession();
  }

  async stopServices() {
    await this.services.session.getAccount()?.dispose();
  }

  private createServices() {
    return createServices({ adapters: this.adapters, apiUrl: this.server.baseUrl });
  }
}

/** A phone that is signed in and past onboarding, with full photo access and backup off. */
export async function createSignedInPhone(options?: { platform?: Device['platform'] }) {
  const phone = new TestPhone(options);
  await phone.signIn();
  await phone.account.onboarding.markCompleted();
  return phone;
}
