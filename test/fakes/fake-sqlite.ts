import initSqlJs, { type Database } from 'sql.js';

import type { Sqlite, SqliteConnection, SqlValue } from '../../src/interfaces/sqlite';

/** Real SQLite in memory, for Node. A database keeps its rows when it is closed and reopened. */
export class FakeSqlite implements Sqlite {
  private readonly databases = new Map<string, Database>();

  listDatabaseNames(): string[] {
    return [...this.databases.keys()];
  }

  async openDatabase(name: string): Promise<SqliteConnection> {
    const sqlJs = await initSqlJs();
    const database = this.databases.get(name) ?? new sqlJs.Database();
    this.databases.set(name, database);
    return new FakeSqliteConnection(database);
  }

  async deleteDatabase(name: string): Promise<void> {
    this.databases.get(name)?.close();
    this.databases.delete(name);
  }
}

class FakeSqliteConnection implements SqliteConnection {
  constructor(private database: Database | null) {}

  async executeScript(sql: string): Promise<void> {
    this.requireDatabase().exec(sql);
  }

  async runStatement(
    sql: string,
    parameters: readonly SqlValue[],
  ): Promise<{ changedRowCount: number }> {
    const database = this.requireDatabase().run(sql, [...parameters]);
    return { changedRowCount: database.getRowsModified() };
  }

  async selectRows<Row>(sql: string, parameters: readonly SqlValue[]): Promise<Row[]> {
    const statement = this.requireDatabase().prepare(sql, [...parameters]);
    try {
      const rows: Row[] = [];
      while (statement.step()) rows.push(statement.getAsObject() as Row);
      return rows;
    } finally {
      statement.free();
    }
  }

  async close(): Promise<void> {
    this.database = null;
  }

  private requireDatabase(): Database {
    if (!this.database) throw new Error('SQLite connection is closed');
    return this.database;
  }
}
