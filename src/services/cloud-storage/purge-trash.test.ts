import { purgeTrash } from './purge-trash';
import { respondWithError } from '../../../test/fakes/request-handlers';
import { createSignedInPhone, TEST_EMAIL } from '../../../test/test-phone';

async function createPhoneWithPendingRestore() {
  const phone = await createSignedInPhone();
  const { mutationQueue } = phone.account;
  const trashedAt = new Date().toISOString();
  const file = phone.server.addFile(TEST_EMAIL, { name: 'a.txt', trashedAt });
  phone.adapters.networkMonitor.setConnectionType('offline');
  await mutationQueue.enqueue({ type: 'restore', items: [file] });
  await expect(mutationQueue.flush()).rejects.toThrow();
  phone.adapters.networkMonitor.setConnectionType('wifi');
  return phone;
}

it('keeps an item whose restore is pending', async () => {
  const phone = await createPhoneWithPendingRestore();

  await purgeTrash(phone.account, 'all');

  expect(phone.server.listFiles(TEST_EMAIL)).toMatchObject([{ trashedAt: null }]);
});

it('deletes nothing when a pending restore is refused', async () => {
  const phone = await createPhoneWithPendingRestore();
  phone.adapters.httpClient.interceptRequests(/restore/, respondWithError(422, 'nesting_too_deep'));

  await expect(purgeTrash(phone.account, 'all')).rejects.toThrow('refused');

  expect(phone.server.listFiles(TEST_EMAIL)).toHaveLength(1);
});
