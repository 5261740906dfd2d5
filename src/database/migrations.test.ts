import { Database, selectValues } from './database';
import { applyMigrations, MIGRATIONS } from './migrations';
import { insertQueuedPhotos, selectSaveCounts } from './queries/save-queue';
import { SAVE_COUNTS_SCHEMA } from './schema/save-counts';
import { FakeSqlite } from '../../test/fakes/fake-sqlite';

const CREATE_NOTES = 'CREATE TABLE notes (id TEXT)';
const CREATE_TAGS = 'CREATE TABLE tags (id TEXT)';

const createDatabase = async () => new Database(await new FakeSqlite().openDatabase('test.db'));
const selectTableNames = (database) =>
  selectValues(database, 'SELECT name AS value FROM sqlite_schema');

it('applies only the migrations that a database lacks', async () => {
  const database = await createDatabase();
  await applyMigrations(database, [CREATE_NOTES]);

  await applyMigrations(database, [CREATE_NOTES, CREATE_TAGS]);

  expect(await selectTableNames(database)).toEqual(['notes', 'tags']);
});

it('applies nothing if one migration fails', async () => {
  const database = await createDatabase();

  await expect(applyMigrations(database, [CREATE_NOTES, 'INVALID'])).rejects.toThrow(
    'syntax error',
  );

  expect(await selectTableNames(database)).toEqual([]);
});

it('refuses a database from a newer version of the app', async () => {
  const database = await createDatabase();
  await applyMigrations(database, [CREATE_NOTES, CREATE_TAGS]);

  await expect(applyMigrations(database, [CREATE_NOTES])).rejects.toThrow('user_version 2');
});

it('counts the photos that were queued before save_counts existed', async () => {
  const database = await createDatabase();
  await applyMigrations(database, MIGRATIONS.slice(0, MIGRATIONS.indexOf(SAVE_COUNTS_SCHEMA)));
  await insertQueuedPhotos(database, [{ file: { sha256: 'a' } }, { file: { sha256: 'b' } }]);

  await applyMigrations(database, MIGRATIONS);

  expect(await selectSaveCounts(database)).toMatchObject({ queued: 2, saved: 0 });
});
