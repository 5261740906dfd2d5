import { createHash, randomUUID } from 'node:crypto';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import fc from 'fast-check';

import { createUniqueEmail } from '../../../dev/accounts/sign-in';
import { runDatabaseCommand } from '../../../dev/stack/database';
import { startServerStack } from '../../../dev/stack/server-stack';
import { createBackupFixture } from '../../../test/backup-fixture';
import { addCleanupService, listSkipReasons } from '../../../test/cleanup-fixture';
import { hashSource } from '../../../test/fakes/byte-source';
import { createFakeAdapters } from '../../../test/fakes/create-fake-adapters';

const PROPERTY_SEED = 20_270_109;

jest.setTimeout(240_000);

let stack;

beforeAll(async () => {
  stack = await startServerStack();
});
afterAll(() => stack.stop());

/** A phone with one backed-up photo, on a new account of the real server. */
async function createPhone() {
  const session = await stack.signIn(createUniqueEmail());
  const server = { baseUrl: stack.apiUrl, signIn: () => session };
  const phone = addCleanupService(
    await createBackupFixture({ server, adapters: createFakeAdapters({ fetch }) }),
  );
  // The id seeds the content, which keeps the objects of different accounts distinct.
  phone.mediaLibrary.addAsset({ id: randomUUID() });
  await phone.scanAndBackUp();
  return phone;
}

function hashBytes(bytes) {
  return createHash('sha256').update(new Uint8Array(bytes)).digest('hex');
}

/** Search omits the trash. */
async function listCloudFiles(phone) {
  const { data } = await phone.api.GET('/search', { params: { query: { q: 'IMG' } } });
  return data.items.sort((first, second) => first.name.localeCompare(second.name));
}

/** Hashes what a download returns, so it trusts none of the server's records. */
async function hashCloudContents(phone) {
  const hashes = [];
  for (const { id } of await listCloudFiles(phone)) {
    const { uri, headers } = phone.api.getRemoteSource(`/files/${id}/content`);
    hashes.push(hashBytes(await (await fetch(uri, { headers })).arrayBuffer()));
  }
  return hashes;
}

async function hashPhoneContents(phone) {
  const resources = phone.mediaLibrary.listAllAssets().flatMap((asset) => asset.resources);
  return Promise.all(resources.map(async ({ content }) => (await hashSource(content)).sha256));
}

async function trashFile(phone, file) {
  await phone.api.DELETE('/files/{id}', { params: { path: { id: file.id } } });
}

async function flipStoredByte(file) {
  const directory = path.join(stack.storageDirectory, 'objects');
  for (const relativePath of await readdir(directory, { recursive: true })) {
    const objectPath = path.join(directory, relativePath);
    // The entry can be a directory, or an object that the worker has just deleted.
    const bytes = await readFile(objectPath).catch(() => null);
    if (bytes && hashBytes(bytes) === file.sha256) {
      bytes[0] ^= 1;
      await writeFile(objectPath, bytes);
    }
  }
}

function expireVerifications() {
  return runDatabaseCommand(stack.databaseUrl, ['dev_server.expire_verifications']);
}

it('skips a photo when one byte of its stored object has changed', async () => {
  const phone = await createPhone();
  await flipStoredByte((await listCloudFiles(phone))[0]);

  const result = await phone.removeItems(phone.listPhoneAssetIds());

  expect(listSkipReasons(result)).toEqual(['corrupt']);
});

it('skips a photo that was damaged after a re-read of an hour ago', async () => {
  const phone = await createPhone();
  phone.phoneDeleter.setDialogResult('declined');
  await phone.removeItems(phone.listPhoneAssetIds());
  await flipStoredByte((await listCloudFiles(phone))[0]);
  await expireVerifications();

  const result = await phone.removeItems(phone.listPhoneAssetIds());

  expect(listSkipReasons(result)).toEqual(['corrupt']);
});

it('repairs a damaged cloud copy in the next backup', async () => {
  const phone = await createPhone();
  await flipStoredByte((await listCloudFiles(phone))[0]);
  await phone.removeItems(phone.listPhoneAssetIds());

  await phone.scanAndBackUp();

  expect(await hashCloudContents(phone)).toEqual(await hashPhoneContents(phone));
});

it('restores a copy that another device trashes and purges while the dialog is open', async () => {
  const phone = await createPhone();
  const [file] = await listCloudFiles(phone);
  phone.phoneDeleter.onDialogOpen = async () => {
    await trashFile(phone, file);
    await phone.api.DELETE('/trash');
  };

  await phone.removeItems(phone.listPhoneAssetIds());

  expect(phone.listPhoneAssetIds()).toEqual([]);
  expect(await hashCloudContents(phone)).toEqual([file.sha256]);
});

describe('under any interleaving of changes', () => {
  async function applyToOne(items, index, action) {
    if (items.length > 0) await action(items[index % items.length]);
  }

  const CHANGES = {
    addPhoto: ({ phone }) => phone.mediaLibrary.addAsset({ id: randomUUID() }),
    addLivePhoto: ({ phone }) => phone.mediaLibrary.addLivePhoto({ id: randomUUID() }),
    backUp: ({ phone }) => phone.scanAndBackUp(),
    edit: ({ phone, index }) =>
      applyToOne(phone.listPhoneAssetIds(), index, (id) => phone.mediaLibrary.editAsset(id)),
    trash: async ({ phone, index }) =>
      applyToOne(await listCloudFiles(phone), index, (file) => trashFile(phone, file)),
    purge: ({ phone }) => phone.api.DELETE('/trash'),
    async corrupt({ phone, index }) {
      await applyToOne(await listCloudFiles(phone), index, flipStoredByte);
      // The server trusts a re-read for an hour.
      await expireVerifications();
    },
  };

  const createChanges = (names, lengths) =>
    fc.array(fc.tuple(fc.constantFrom(...names), fc.nat(20)), lengths);
  const roundArbitrary = fc.record({
    beforeCleanup: createChanges(Object.keys(CHANGES), { minLength: 3, maxLength: 7 }),
    duringDialog: createChanges(['trash', 'purge'], { maxLength: 3 }),
    // A declined dialog leaves photos on the phone whose copies have been re-read.
    dialogResult: fc.constantFrom('confirmed', 'confirmed', 'declined'),
  });

  it('every deleted resource has an intact, owned, untrashed cloud copy', async () => {
    let deletedResourceCount = 0;

    async function checkRounds(rounds) {
      const phone = await createPhone();
      const applyChanges = async (changes) => {
        for (const [name, index] of changes) await CHANGES[name]({ phone, index });
      };

      for (const { beforeCleanup, duringDialog, dialogResult } of rounds) {
        await applyChanges([['addPhoto'], ['addLivePhoto'], ['backUp'], ...beforeCleanup]);
        const hashesBefore = await hashPhoneContents(phone);
        phone.phoneDeleter.setDialogResult(dialogResult);
        phone.phoneDeleter.onDialogOpen = () => applyChanges(duringDialog);

        await phone.removeItems(phone.listPhoneAssetIds());

        const hashesAfter = await hashPhoneContents(phone);
        const deletedHashes = hashesBefore.filter((hash) => !hashesAfter.includes(hash));
        expect(await hashCloudContents(phone)).toEqual(expect.arrayContaining(deletedHashes));
        deletedResourceCount += deletedHashes.length;
      }
    }

    const rounds = fc.array(roundArbitrary, { minLength: 2, maxLength: 4 });
    await fc.assert(fc.asyncProperty(rounds, checkRounds), {
      seed: PROPERTY_SEED,
      numRuns: 8,
      endOnFailure: true,
    });

    expect(deletedResourceCount).toBeGreaterThan(0);
  });
});
