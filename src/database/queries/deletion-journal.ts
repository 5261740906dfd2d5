import type { CleanupItem } from './cleanup-items';
import type { SqlExecutor } from '../database';

interface JournalEntry extends Pick<CleanupItem, 'id' | 'kind'> {
  sha256: string;
}

export async function insertJournalEntries(
  database: SqlExecutor,
  entries: readonly JournalEntry[],
): Promise<void> {
  await database.runStatement(
    `INSERT OR IGNORE INTO deletion_journal (item_id, kind, sha256)
     SELECT value ->> 'id', value ->> 'kind', value ->> 'sha256' FROM json_each(?)`,
    [JSON.stringify(entries)],
  );
}

export function selectJournalEntries(
  database: SqlExecutor,
  limit: number,
): Promise<JournalEntry[]> {
  return database.selectRows('SELECT item_id AS id, kind, sha256 FROM deletion_journal LIMIT ?', [
    limit,
  ]);
}

export async function deleteJournalEntries(
  database: SqlExecutor,
  entries: readonly JournalEntry[],
): Promise<void> {
  await database.runStatement(
    `DELETE FROM deletion_journal
     WHERE (item_id, sha256) IN (SELECT value ->> 'id', value ->> 'sha256' FROM json_each(?))`,
    [JSON.stringify(entries)],
  );
}
