import { Database, selectValues } from './database';
import { FakeSqlite } from '../../test/fakes/fake-sqlite';

async function createDatabase() {
  const database = new Database(await new FakeSqlite().openDatabase('test.db'));
  await database.executeScript('CREATE TABLE notes (value TEXT)');
  return database;
}

const insertNote = (executor, text) =>
  executor.runStatement('INSERT INTO notes VALUES (?)', [text]);
const selectNotes = (database) => selectValues(database, 'SELECT value FROM notes');

async function insertNoteAndFail(transaction) {
  await insertNote(transaction, 'rolled back');
  throw new Error('Injected failure');
}

it('commits a transaction', async () => {
  const database = await createDatabase();

  await database.runTransaction((transaction) => insertNote(transaction, 'committed'));

  expect(await selectNotes(database)).toEqual(['committed']);
});

it('rolls back a transaction that throws', async () => {
  const database = await createDatabase();

  await expect(database.runTransaction(insertNoteAndFail)).rejects.toThrow('Injected failure');

  expect(await selectNotes(database)).toEqual([]);
});

it("keeps a statement issued during another caller's failed transaction", async () => {
  const database = await createDatabase();

  await Promise.allSettled([
    database.runTransaction(insertNoteAndFail),
    insertNote(database, 'kept'),
  ]);

  expect(await selectNotes(database)).toEqual(['kept']);
});

it('reports a full disk, after which SQLite has rolled back by itself', async () => {
  const database = await createDatabase();
  await database.executeScript('PRAGMA max_page_count = 2');

  const result = database.runTransaction((transaction) =>
    insertNote(transaction, 'x'.repeat(100_000)),
  );

  await expect(result).rejects.toThrow('disk is full');
});

it('runs a statement before the waiting ones of a low-priority view', async () => {
  const database = await createDatabase();
  const view = database.createPriorityView('low');

  await Promise.all([
    insertNote(view, 'first'),
    insertNote(view, 'low'),
    insertNote(database, 'normal'),
  ]);

  expect(await selectNotes(database)).toEqual(['first', 'normal', 'low']);
});

it('closes after the waiting statements of a low-priority view', async () => {
  const database = await createDatabase();
  const view = database.createPriorityView('low');
  const insertions = Promise.all([insertNote(view, 'first'), insertNote(view, 'second')]);

  await database.close();

  await expect(insertions).resolves.toEqual([1, 1]);
});
