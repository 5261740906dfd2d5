import { createFakeAdapters, type FakeAdapters } from './fakes/create-fake-adapters';
import { createUniqueEmail } from '../dev/accounts/sign-in';
import { TestAccount } from '../dev/accounts/test-account';
import { type ServerStack, startServerStack } from '../dev/stack/server-stack';
import { unwrapResponse } from '../src/api/client';
import type { AccountServices } from '../src/services/account-services';
import { createServices } from '../src/services/create-services';
import { addPickedFiles } from '../src/services/private-area/add-picked-files';
import { createLockedCopies } from '../src/services/private-area/create-locked-copies';
import { finishLocking } from '../src/services/private-area/finish-locking';
import { listLockedFolder } from '../src/services/private-area/locked-listings';
import { createLockingPlan } from '../src/services/private-area/locking-plan';
import { createLockedViewerItem } from '../src/services/private-area/viewer-items';
import { saveSession } from '../src/services/session/session-storage';

export const PASSPHRASE = 'correct horse battery';
export const { signal } = new AbortController();

const openPhones: PrivatePhone[] = [];
let stack: ServerStack;

beforeAll(async () => {
  stack = await startServerStack();
}, 120_000);
afterEach(() => Promise.all(openPhones.splice(0).map((phone) => phone.account.dispose())));
afterAll(() => stack.stop());

/** The app's services on fake adapters and the real server. */
class PrivatePhone {
  readonly stack = stack;
  readonly adapters: FakeAdapters = createFakeAdapters({ fetch });
  account: AccountServices;

  /** `cloud` arranges and inspects the same account without the app. */
  constructor(readonly cloud: TestAccount) {}

  get context() {
    return this.account.privateArea.store.getState().context;
  }

  /** Starts a new process. The adapters keep their data. */
  async launchApp() {
    await this.account?.dispose();
    const { session } = createServices({ adapters: this.adapters, apiUrl: stack.apiUrl });
    await session.restoreSession();
    this.account = session.getAccount();
  }

  /** Fails the next matching request and locks the area, so that nothing is retried. */
  interruptAt(pattern, dropHandler) {
    const handleRequest = (request, forward) =>
      dropHandler(request, forward).finally(() => this.account.privateArea.lock());
    this.adapters.httpClient.interceptRequests(pattern, handleRequest, 1);
  }

  async createCopies(items) {
    const plan = await createLockingPlan(
      this.context,
      items.map(({ id }) => id),
      signal,
    );
    return createLockedCopies(this.context, plan, { signal });
  }

  async lockItems(items) {
    return finishLocking(this.context, await this.createCopies(items));
  }

  async addFile(file, parentId = null) {
    const pickedFiles = this.adapters.filePicker.selectFiles([file]);
    await addPickedFiles(this.context, pickedFiles, parentId, { signal });
    return this.findItem(file.name, parentId);
  }

  async findItem(name, parentId = null) {
    const items = await listLockedFolder(this.context, parentId);
    return items.find(({ metadata }) => metadata.name === name);
  }

  async listLockedNames(parentId = null) {
    return (await listLockedFolder(this.context, parentId)).map(({ metadata }) => metadata.name);
  }

  async listCloudNames(parentId = undefined) {
    return (await this.cloud.listFiles(parentId)).map(({ name }) => name);
  }

  /** Opens `item` as the viewer does. */
  async readText(item) {
    const viewerItem = createLockedViewerItem(this.context, item);
    const fileUri = await this.account.contentLoader.loadLocalUri(viewerItem, { signal });
    return this.adapters.fileSystem.readText(fileUri);
  }

  async getHashState(sha256) {
    const request = this.cloud.api.POST('/hashes/lookup', { body: { hashes: [sha256] } });
    return (await unwrapResponse(request)).states[sha256];
  }
}

export async function createPrivatePhone(email = createUniqueEmail()) {
  const session = await stack.signIn(email);
  const phone = new PrivatePhone(new TestAccount(stack.apiUrl, session));
  await saveSession(phone.adapters, session);
  await phone.launchApp();
  openPhones.push(phone);
  return phone;
}

export async function createUnlockedPhone() {
  const phone = await createPrivatePhone();
  await phone.account.privateArea.createLock(PASSPHRASE);
  return phone;
}
