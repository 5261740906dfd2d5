import { Database } from './database';
import { applyMigrations, MIGRATIONS } from './migrations';
import type { Sqlite } from '../interfaces/sqlite';

// A power cut can undo the last commits under NORMAL, which costs a repeated hash or lookup.
// Without secure_delete, the name of a file that was locked would stay in the file's free pages.
const CONNECTION_PRAGMAS = `
  PRAGMA secure_delete = ON;
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = NORMAL;
  PRAGMA foreign_keys = ON;
`;

/** Each account has its own file, so no query can return another account's rows. */
export async function openAccountDatabase(sqlite: Sqlite, accountId: string): Promise<Database> {
  const database = new Database(await sqlite.openDatabase(getDatabaseName(accountId)));
  await database.executeScript(CONNECTION_PRAGMAS);
  await applyMigrations(database, MIGRATIONS);
  return database;
}

/** The database must be closed. */
export async function deleteAccountDatabase(sqlite: Sqlite, accountId: string): Promise<void> {
  // expo-sqlite rejects the deletion of a missing database, and opening one creates it.
  const connection = await sqlite.openDatabase(getDatabaseName(accountId));
  await connection.close();
  await sqlite.deleteDatabase(getDatabaseName(accountId));
}

function getDatabaseName(accountId: string): string {
  return `account-${accountId}.db`;
}
