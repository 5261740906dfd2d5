import { type Database, selectSingleRow } from './database';
import { BACKUP_SCHEMA } from './schema/backup';
import { CLEANUP_SCHEMA } from './schema/cleanup';
import { LIBRARY_SCHEMA } from './schema/library';
import { PHOTOS_SCHEMA } from './schema/photos';
import { SAVE_COUNTS_SCHEMA } from './schema/save-counts';
import { TRANSFERS_SCHEMA } from './schema/transfers';

/** Append only: `user_version` is the number of these scripts that a database has applied. */
export const MIGRATIONS: readonly string[] = [
  LIBRARY_SCHEMA,
  BACKUP_SCHEMA,
  PHOTOS_SCHEMA,
  CLEANUP_SCHEMA,
  TRANSFERS_SCHEMA,
  SAVE_COUNTS_SCHEMA,
];

export function applyMigrations(database: Database, migrations: readonly string[]): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const row = await selectSingleRow<{ user_version: number }>(transaction, 'PRAGMA user_version');
    const appliedCount = row.user_version;
    if (appliedCount > migrations.length) {
      throw new Error(
        `Database user_version ${appliedCount} is newer than the supported ${migrations.length}`,
      );
    }
    for (const script of migrations.slice(appliedCount)) {
      await transaction.executeScript(script);
    }
    await transaction.executeScript(`PRAGMA user_version = ${migrations.length}`);
  });
}
