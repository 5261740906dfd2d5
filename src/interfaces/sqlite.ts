export type SqlValue = string | number | null;

export interface SqliteConnection {
  /** Runs several statements that take no parameters. */
  executeScript(sql: string): Promise<void>;
  runStatement(sql: string, parameters: readonly SqlValue[]): Promise<{ changedRowCount: number }>;
  selectRows<Row>(sql: string, parameters: readonly SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

export interface Sqlite {
  openDatabase(name: string): Promise<SqliteConnection>;
  /** The database must be closed. */
  deleteDatabase(name: string): Promise<void>;
}
