import type { Claim, Ledger } from './ledger';
import { createWebSocketClient } from '../../src/adapters/web-socket-client';
import type { Device } from '../../src/interfaces/device';
import type { AccountServices } from '../../src/services/account-services';
import type { PrivateContext } from '../../src/services/private-area/private-context';
import { SessionManager } from '../../src/services/session/session-manager';
import { createFakeAdapters, type FakeAdapters } from '../../test/fakes/create-fake-adapters';
import { CAMERA_ROLL_ALBUM_ID, type FakeAsset } from '../../test/fakes/fake-asset';
import type { Mailbox } from '../accounts/mailbox';

export const ACCOUNT_EMAILS = ['ada', 'ben', 'cleo', 'dev'].map((name) => `${name}@example.com`);
const PASSPHRASE = 'correct horse battery';
const LIST_LIMIT = 100_000;

interface PhoneOptions {
  name: string;
  email: string;
  platform: Device['platform'];
  apiUrl: string;
  ledger: Ledger;
}

/** The first account has two of the five phones. */
export function createPhones(apiUrl: string, ledger: Ledger): SimulatedPhone[] {
  return [...ACCOUNT_EMAILS.slice(0, 1), ...ACCOUNT_EMAILS].map((email, index) => {
    const platform = index % 2 === 0 ? 'ios' : 'android';
    return new SimulatedPhone({ name: `${platform}${index}`, email, platform, apiUrl, ledger });
  });
}

/** The app's real services and schedulers on fake hardware, with real HTTP and WebSockets. */
export class SimulatedPhone {
  readonly name: string;
  readonly email: string;
  readonly ledger: Ledger;
  readonly adapters: FakeAdapters;
  private readonly apiUrl: string;
  /** An edit replaces the asset object, so each version is recorded once. */
  private readonly recordedAssets = new WeakSet<FakeAsset>();
  private session: SessionManager;
  private nameCount = 0;

  constructor({ name, email, platform, apiUrl, ledger }: PhoneOptions) {
    this.name = name;
    this.email = email;
    this.ledger = ledger;
    this.apiUrl = apiUrl;
    this.adapters = createFakeAdapters({ platform, fetch });
    this.session = this.createSession();
  }

  get account(): AccountServices {
    const account = this.session.getAccount();
    if (!account) throw new Error(`${this.name} is signed out`);
    return account;
  }

  /** The result is unique among all phones. */
  generateName(prefix: string): string {
    return `${prefix}-${this.name}-${++this.nameCount}`;
  }

  async signIn(mailbox: Mailbox): Promise<void> {
    const { email } = this;
    await this.session.requestCode(email);
    await this.session.signIn({ email, code: await mailbox.waitForSignInCode(email) });
    await this.openPrivateArea();
    await this.account.backup.updateSettings({ isEnabled: true, albumIds: [CAMERA_ROLL_ALBUM_ID] });
    this.account.startForegroundTasks();
  }

  /** Aborts all work in progress. Only what the app has stored survives. */
  async restartApp(): Promise<void> {
    await this.stopApp();
    this.session = this.createSession();
    await this.session.restoreSession();
    this.account.startForegroundTasks();
  }

  async stopApp(): Promise<void> {
    await this.session.getAccount()?.dispose();
  }

  /** Unlocks the private area if it is locked. The account's first call sets the passphrase. */
  async openPrivateArea(): Promise<PrivateContext> {
    const { privateArea } = this.account;
    if (!privateArea.store.getState().context) {
      if (await privateArea.fetchLock()) await privateArea.unlock(PASSPHRASE);
      else await privateArea.createLock(PASSPHRASE);
    }
    const { context } = privateArea.store.getState();
    if (!context) throw new Error(`The private area of ${this.name} is locked`);
    return context;
  }

  /** Adds what the Backup screen lists as verified to the ledger. */
  async recordVerifiedAssets(): Promise<void> {
    const items = await this.account.backup.listItems('verified', LIST_LIMIT);
    const verifiedIds = new Set(items.map(({ assetId }) => assetId));
    for (const asset of this.adapters.mediaLibrary.listAllAssets()) {
      if (!verifiedIds.has(asset.id) || this.recordedAssets.has(asset)) continue;
      this.recordedAssets.add(asset);
      await this.recordAsset(asset, 'verified by backup');
    }
  }

  /** Describes everything that is queued, or that has failed and waits for the user. */
  async listBacklog(): Promise<string[]> {
    const { backup, cleanup, mutationQueue, uploadQueue } = this.account;
    const backupItems = [
      ...(await backup.listItems('queued', LIST_LIMIT)),
      ...(await backup.listItems('skipped', LIST_LIMIT)),
    ];
    const uploads = [
      ...(await uploadQueue.listUploads('queued', LIST_LIMIT)),
      ...(await uploadQueue.listUploads('failed', LIST_LIMIT)),
    ];
    const { pending, refusals } = mutationQueue.store.getState();
    const { state, pauseReason } = backup.statusStore.getState();
    return [
      ...(state === 'complete' ? [] : [`backup is ${state} (pauseReason=${pauseReason})`]),
      ...(cleanup.runner.store.getState().status === 'running' ? ['cleanup is running'] : []),
      ...backupItems.map((item) => `backup of ${item.assetId} is ${item.state}`),
      ...uploads.map((upload) => `upload of ${upload.name} is ${upload.failure ?? upload.state}`),
      ...pending.map(({ type }) => `${type} mutation is pending`),
      ...refusals.map((refusal) => `mutation was refused: ${JSON.stringify(refusal)}`),
    ].map((description) => `${this.name}: ${description}`);
  }

  private createSession(): SessionManager {
    const { mediaLibrary, phoneDeleter } = this.adapters;
    return new SessionManager({
      apiUrl: this.apiUrl,
      adapters: {
        ...this.adapters,
        webSocketClient: createWebSocketClient(),
        phoneDeleter: {
          maxAssetCount: phoneDeleter.maxAssetCount,
          deleteDownloadedFiles: (fileUris) => phoneDeleter.deleteDownloadedFiles(fileUris),
          deleteLibraryAssets: async (assetIds) => {
            const assets = assetIds.map((assetId) => mediaLibrary.requireAsset(assetId));
            if (!(await phoneDeleter.deleteLibraryAssets(assetIds))) return false;
            for (const asset of assets) await this.recordAsset(asset, 'removed from the phone');
            return true;
          },
        },
      },
    });
  }

  private async recordAsset(asset: FakeAsset, claim: Claim): Promise<void> {
    for (const { content, role } of asset.resources) {
      const name = `${asset.id} (${role})`;
      await this.ledger.addEntry(content, { claim, name, ownerEmail: this.email });
    }
  }
}
