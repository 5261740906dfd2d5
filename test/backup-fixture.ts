import { createFakeAdapters } from './fakes/create-fake-adapters';
import { CAMERA_ROLL_ALBUM_ID } from './fakes/fake-asset';
import { FakeSqlite } from './fakes/fake-sqlite';
import { createTestApi } from './test-api';
import { EMAIL } from './upload-fixture';
import { createInMemoryServer } from '../dev/in-memory-server/server';
import { openAccountDatabase } from '../src/database/account-database';
import { startBackupScheduler } from '../src/services/backup/backup-scheduler';
import { createBackupService } from '../src/services/backup/backup-service';
import { LibraryService } from '../src/services/library/library-service';
import { createUploader } from '../src/services/uploads/uploader';

const disposers = [];

async function disposeServices() {
  while (disposers.length > 0) await disposers.pop()();
}

afterEach(disposeServices);

/** A fake phone with backup on for its camera roll, signed in to an in-memory server. */
export async function createBackupFixture({ platform = 'ios', settings = {}, ...options } = {}) {
  const server = createInMemoryServer();
  const adapters = createFakeAdapters({ platform, fetch: server.fetch });
  const fixture = await launchServices({ server, adapters, ...options });
  await fixture.backup.updateSettings({
    isEnabled: true,
    albumIds: [CAMERA_ROLL_ALBUM_ID],
    ...settings,
  });
  return fixture;
}

async function launchServices({ server, adapters, email = EMAIL }) {
  const { fileSystem, httpClient, mediaLibrary } = adapters;
  const { token, user } = server.signIn(email);
  const api = createTestApi({ baseUrl: server.baseUrl, httpClient, token });
  const database = await openAccountDatabase(adapters.sqlite, user.id);
  const uploader = createUploader({ api, fileSystem, retryDelaysMs: [0, 0, 0] });
  const library = new LibraryService({ api, database, mediaLibrary });
  const backup = await createBackupService({ adapters, api, database, library, uploader });
  disposers.push(
    () => database.close(),
    () => library.dispose(),
    backup.dispose,
  );

  async function relaunch(overrides = {}) {
    await disposeServices();
    return launchServices({ server, adapters, ...overrides });
  }

  return {
    ...adapters,
    api,
    backup,
    database,
    library,
    server,
    relaunch,
    getStatus: () => backup.statusStore.getState(),
    listItems: (listName) => backup.listItems(listName, 10_000),
    listCloudFiles: () => server.listFiles(email),
    listCloudNames: () =>
      server
        .listFiles(email)
        .map((file) => file.name)
        .sort(),

    async scanAndBackUp(options = {}) {
      await library.scan();
      return backup.runBackup(options);
    },

    startScheduler() {
      const scheduler = startBackupScheduler({ adapters, backup, library });
      disposers.push(scheduler.stop);
      return scheduler;
    },

    async reinstall() {
      const fixture = await relaunch({ adapters: { ...adapters, sqlite: new FakeSqlite() } });
      await fixture.backup.updateSettings(backup.settingsStore.getState());
      return fixture;
    },

    /** Changes a file on the server without telling the phone, and returns its hash. */
    setCloudState(fileName, state) {
      const { sha256 } = server.listFiles(email).find((file) => file.name === fileName);
      server.setHashState(email, sha256, state);
      return sha256;
    },

    setQuota: (quotaBytes) => server.setQuota(email, quotaBytes),
  };
}
