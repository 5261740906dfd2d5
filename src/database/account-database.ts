import { Database } from './database';
import { applyMigrations, MIGRATIONS } from './migrations';
import type { Sqlite } from '../interfaces/sqlite';

// A power cut can undo the last commits under NORMAL, which costs a repeated hash or lookup.
const CONNECTION_PRAGMAS = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = NORMAL;
  PRAGMA foreign_keys = ON;
`;

/** Each account has its own file, so no query can return another account's rows. */
export async function openAccountDatabase(sqlite: Sqlite, accountId: string): Promise<Database> {
  const database = new Database(await sqlite.openDatabase(`account-${accountId}.db`));
  await database.executeScript(CONNECTION_PRAGMAS);
  await applyMigrations(database, MIGRATIONS);
  return database;
}
