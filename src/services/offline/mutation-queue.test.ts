import {
  MAX_INTERNAL_ERROR_RETRIES,
  MAX_PENDING_ITEM_COUNT,
  MutationQueueFullError,
} from './mutation-queue';
import { createFileItem, createFolderItem } from '../../../test/factories/file-item';
import { dropResponse, respondWithError } from '../../../test/fakes/request-handlers';
import { createSignedInPhone, TEST_EMAIL } from '../../../test/test-phone';
import { waitForState } from '../../../test/wait-for-state';
import { NetworkError } from '../../api/errors';

let phone;

beforeEach(async () => {
  phone = await createSignedInPhone();
  phone.adapters.networkMonitor.setConnectionType('offline');
  // A backoff retry would otherwise use up the injected failures on a slow machine.
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
});

afterEach(() => jest.useRealTimers());

const addFile = (name) => ({ ...phone.server.addFile(TEST_EMAIL, { name }) });
const listServerItems = () => [...phone.server.state.ensureAccount(TEST_EMAIL).items.values()];
const getQueueState = () => phone.account.mutationQueue.store.getState();

async function enqueueOffline(...mutations) {
  for (const mutation of mutations) await phone.account.mutationQueue.enqueue(mutation);
  await expect(phone.account.mutationQueue.flush()).rejects.toThrow(NetworkError);
}

function flushOnline() {
  phone.adapters.networkMonitor.setConnectionType('wifi');
  return phone.account.mutationQueue.flush();
}

it('replays dependent mutations in order after a restart', async () => {
  const file = addFile('a.txt');
  const folder = createFolderItem('Letters');
  await enqueueOffline(
    { type: 'create_folder', items: [folder] },
    { type: 'move', items: [file], parentId: folder.id },
    { type: 'rename', items: [file], name: 'b.txt' },
  );
  await phone.relaunch();

  await flushOnline();

  expect(listServerItems()).toMatchObject([
    { name: 'b.txt', parentId: folder.id },
    { name: 'Letters', id: folder.id },
  ]);
});

it('creates a folder once when the first reply is lost', async () => {
  await enqueueOffline({ type: 'create_folder', items: [createFolderItem('Letters')] });
  phone.adapters.httpClient.interceptRequests(/POST \/files/, dropResponse, 1);
  await expect(flushOnline()).rejects.toThrow(NetworkError);

  await flushOnline();

  expect(listServerItems()).toMatchObject([{ name: 'Letters' }]);
  expect(getQueueState()).toEqual({ pending: [], refusals: [] });
});

it('does not send an applied mutation again after a restart', async () => {
  await enqueueOffline({ type: 'rename', items: [addFile('a.txt')], name: 'b.txt' });
  await flushOnline();
  await phone.relaunch();

  await flushOnline();

  expect(phone.adapters.httpClient.countRequests(/PATCH/)).toBe(1);
});

it('sends a mutation once when two flushes overlap', async () => {
  await enqueueOffline({ type: 'rename', items: [addFile('a.txt')], name: 'b.txt' });

  await Promise.all([flushOnline(), flushOnline()]);

  expect(phone.adapters.httpClient.countRequests(/PATCH/)).toBe(1);
});

it('continues after a refused mutation', async () => {
  const [firstFile, secondFile] = [addFile('a.txt'), addFile('b.txt')];
  await enqueueOffline(
    { type: 'rename', items: [firstFile], name: 'b.txt' },
    { type: 'rename', items: [secondFile], name: 'c.txt' },
  );

  await flushOnline();

  expect(listServerItems()).toMatchObject([{ name: 'a.txt' }, { name: 'c.txt' }]);
});

it('keeps the reason of a refusal across a restart', async () => {
  addFile('b.txt');
  await enqueueOffline({ type: 'rename', items: [addFile('a.txt')], name: 'b.txt' });
  await flushOnline();

  await phone.relaunch();

  expect(getQueueState().refusals).toMatchObject([
    { type: 'rename', code: 'name_conflict', firstItemName: 'a.txt', newName: 'b.txt' },
  ]);
});

it('trashes a selection in one request', async () => {
  await enqueueOffline({ type: 'trash', items: [addFile('a.txt'), addFile('b.txt')] });

  await flushOnline();

  expect(phone.adapters.httpClient.countRequests(/POST \/trash|DELETE/)).toBe(1);
});

it('trashes the rest of a selection when one item no longer exists', async () => {
  await enqueueOffline({ type: 'trash', items: [createFileItem('purged.txt'), addFile('a.txt')] });

  await flushOnline();

  expect(listServerItems()).toMatchObject([{ trashedAt: expect.any(String) }]);
  expect(getQueueState().refusals).toMatchObject([{ firstItemName: 'purged.txt', itemCount: 1 }]);
});

it('retries by itself while the server is unavailable', async () => {
  await enqueueOffline({ type: 'rename', items: [addFile('a.txt')], name: 'b.txt' });
  const failRequest = respondWithError(503, 'service_unavailable');
  phone.adapters.httpClient.interceptRequests(/PATCH/, failRequest, 1);
  await expect(flushOnline()).rejects.toMatchObject({ status: 503 });

  jest.runOnlyPendingTimers();

  await waitForState(phone.account.mutationQueue.store, ({ pending }) => pending.length === 0);
  expect(listServerItems()).toMatchObject([{ name: 'b.txt' }]);
});

it('reports a mutation as refused after repeated internal errors', async () => {
  await enqueueOffline({ type: 'rename', items: [addFile('a.txt')], name: 'b.txt' });
  phone.adapters.httpClient.interceptRequests(/PATCH/, respondWithError(500, 'internal_error'));
  for (let attempt = 0; attempt < MAX_INTERNAL_ERROR_RETRIES; attempt++) {
    await expect(flushOnline()).rejects.toMatchObject({ status: 500 });
  }

  await flushOnline();

  expect(getQueueState()).toMatchObject({ pending: [], refusals: [{ code: 'internal_error' }] });
});

it('keeps a mutation when a proxy answers in place of the server', async () => {
  await enqueueOffline({ type: 'rename', items: [addFile('a.txt')], name: 'b.txt' });
  const respondAsProxy = async () => new Response('<h1>Forbidden</h1>', { status: 403 });
  phone.adapters.httpClient.interceptRequests(/PATCH/, respondAsProxy);

  await expect(flushOnline()).rejects.toMatchObject({ status: 403 });

  expect(getQueueState().pending).toHaveLength(1);
});

it('keeps a mutation for the next sign-in after a 401', async () => {
  await enqueueOffline({ type: 'rename', items: [addFile('a.txt')], name: 'b.txt' });
  phone.server.revokeSessions();
  await expect(flushOnline()).rejects.toThrow();
  await waitForState(phone.services.session.store, ({ status }) => status === 'signed_out');

  await phone.signIn();
  await flushOnline();

  expect(listServerItems()).toMatchObject([{ name: 'b.txt' }]);
});

it('does not queue a mutation that cannot be stored', async () => {
  jest.spyOn(phone.adapters.keyValueStore, 'setItem').mockRejectedValueOnce(new Error('ENOSPC'));

  const result = phone.account.mutationQueue.enqueue({ type: 'trash', items: [addFile('a.txt')] });

  await expect(result).rejects.toThrow('ENOSPC');
  expect(getQueueState().pending).toEqual([]);
});

it('rejects a mutation that exceeds the capacity of the queue', async () => {
  const items = Array(MAX_PENDING_ITEM_COUNT + 1).fill(createFileItem('a.txt'));

  const result = phone.account.mutationQueue.enqueue({ type: 'trash', items });

  await expect(result).rejects.toThrow(MutationQueueFullError);
});
