import { createBackupFixture } from './backup-fixture';
import { createFakeAdapters } from './fakes/create-fake-adapters';
import { createVerifyingServer } from './hash-verification';
import { createInMemoryServer } from '../dev/in-memory-server/server';
import { CleanupService } from '../src/services/cleanup/cleanup-service';
import { createUploader } from '../src/services/uploads/uploader';

const openServices = [];

afterEach(() => Promise.all(openServices.splice(0).map((cleanup) => cleanup.dispose())));

/** A backup fixture with the cleanup service, on a server that can verify hashes. */
export async function createCleanupFixture({ platform = 'ios' } = {}) {
  const server = createInMemoryServer();
  const { fetch, damageObject } = createVerifyingServer(server);
  const adapters = createFakeAdapters({ platform, fetch });
  return { ...addCleanupService(await createBackupFixture({ server, adapters })), damageObject };
}

export function addCleanupService(fixture) {
  const { api, fileSystem, library, mediaLibrary } = fixture;
  const retryDelaysMs = [0];
  const flushMutations = jest.fn(async () => undefined);
  const uploader = createUploader({ api, fileSystem, retryDelaysMs });
  const cleanup = new CleanupService({
    ...fixture,
    adapters: fixture,
    uploader,
    flushMutations,
    retryDelaysMs,
  });
  openServices.push(cleanup);

  return {
    ...fixture,
    cleanup,
    flushMutations,
    listPhoneAssetIds: () => mediaLibrary.listAllAssets().map(({ id }) => id),

    removeItems: (itemIds, signal = new AbortController().signal) =>
      cleanup.removeFromPhone(itemIds, { signal }),

    /** Scans as the Cleanup screen does. */
    async scanPhone() {
      await library.scan();
      await cleanup.scanner.setBackupCheckEnabled(true);
    },

    async listCandidateIds(category, minAgeDays = 0) {
      return (await cleanup.listCandidates(category, minAgeDays)).map(({ id }) => id);
    },
  };
}

export function listSkipReasons(result) {
  return result.skippedItems.map(({ reason }) => reason);
}
