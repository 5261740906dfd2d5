import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { Sqlite, SqliteConnection } from '../interfaces/sqlite';

export function createSqlite(): Sqlite {
  return { openDatabase, deleteDatabase: (name) => deleteDatabaseAsync(name) };
}

async function openDatabase(name: string): Promise<SqliteConnection> {
  const database = await openDatabaseAsync(name);
  return {
    executeScript: (sql) => database.execAsync(sql),
    async runStatement(sql, parameters) {
      const { changes } = await database.runAsync(sql, [...parameters]);
      return { changedRowCount: changes };
    },
    selectRows: (sql, parameters) => database.getAllAsync(sql, [...parameters]),
    close: () => database.closeAsync(),
  };
}
