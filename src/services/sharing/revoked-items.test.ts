import { findRevokedItemIds } from './revoked-items';
import { dropRequest } from '../../../test/fakes/request-handlers';
import { createMemberFixture, createOwnerFixture } from '../../../test/sharing-fixture';
import { TEST_EMAIL } from '../../../test/test-phone';
import { NetworkError } from '../../api/errors';

async function createFixture() {
  const fixture = await createMemberFixture('viewer');
  const cachedItems = structuredClone([...fixture.account.items.values()]);
  const findIds = () => findRevokedItemIds(fixture.phone.account.api, cachedItems);
  return { ...fixture, findIds };
}

it('finds nothing while the share lasts', async () => {
  const { findIds } = await createFixture();

  expect(await findIds()).toEqual([]);
});

it('finds the root and the contents of a share that has ended', async () => {
  const { account, folder, file, findIds } = await createFixture();

  account.items.clear();

  expect(await findIds()).toEqual([folder.id, file.id]);
});

it('finds a file that was moved out of the share', async () => {
  const { file, findIds } = await createFixture();

  file.parentId = null;

  expect(await findIds()).toEqual([file.id]);
});

it('confirms an item that is on a later page', async () => {
  const { phone, folder } = await createFixture();
  const files = Array.from({ length: 1_001 }, (_, index) =>
    phone.server.addFile(TEST_EMAIL, {
      name: `${10_000 + index}`,
      parentId: folder.id,
      role: 'viewer',
    }),
  );

  expect(await findRevokedItemIds(phone.account.api, files)).toEqual([]);
});

it('does not take a network failure for lost access', async () => {
  const { phone, findIds } = await createFixture();

  phone.adapters.httpClient.interceptRequests(/^GET \/files$/, dropRequest);

  await expect(findIds()).rejects.toThrow(NetworkError);
});

it('sends no request for owned items', async () => {
  const { phone, folder } = await createOwnerFixture();

  await findRevokedItemIds(phone.account.api, [folder]);

  expect(phone.adapters.httpClient.countRequests(/^GET \/(files|shared)/)).toBe(0);
});
