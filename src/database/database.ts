import type { SqliteConnection, SqlValue } from '../interfaces/sqlite';
import { type Priority, Semaphore } from '../lib/semaphore';

/** What a query needs: the database itself, or one of its open transactions. */
export interface SqlExecutor {
  executeScript(sql: string): Promise<void>;
  /** Resolves to the number of changed rows. */
  runStatement(sql: string, parameters?: readonly SqlValue[]): Promise<number>;
  selectRows<Row>(sql: string, parameters?: readonly SqlValue[]): Promise<Row[]>;
}

/**
 * Runs statements and transactions one at a time. They share one connection, where a statement
 * issued during another caller's transaction would otherwise join it and be rolled back with it.
 */
export class Database implements SqlExecutor {
  private readonly executor: SqlExecutor;

  constructor(
    private readonly connection: SqliteConnection,
    private readonly lock = new Semaphore(1),
    private readonly priority: Priority = 'normal',
  ) {
    this.executor = {
      executeScript: (sql) => connection.executeScript(sql),
      runStatement: async (sql, parameters = []) =>
        (await connection.runStatement(sql, parameters)).changedRowCount,
      selectRows: (sql, parameters = []) => connection.selectRows(sql, parameters),
    };
  }

  executeScript(sql: string): Promise<void> {
    return this.enqueueOperation(() => this.executor.executeScript(sql));
  }

  runStatement(sql: string, parameters?: readonly SqlValue[]): Promise<number> {
    return this.enqueueOperation(() => this.executor.runStatement(sql, parameters));
  }

  selectRows<Row>(sql: string, parameters?: readonly SqlValue[]): Promise<Row[]> {
    return this.enqueueOperation(() => this.executor.selectRows<Row>(sql, parameters));
  }

  /** `operation` must query through `transaction`: a call on the database itself would deadlock. */
  runTransaction<Result>(
    operation: (transaction: SqlExecutor) => Promise<Result>,
  ): Promise<Result> {
    return this.enqueueOperation(async () => {
      await this.executor.executeScript('BEGIN IMMEDIATE');
      try {
        const result = await operation(this.executor);
        await this.executor.executeScript('COMMIT');
        return result;
      } catch (error) {
        // On a full disk SQLite has rolled back already, and ROLLBACK's error would hide the cause.
        await Promise.allSettled([this.executor.executeScript('ROLLBACK')]);
        throw error;
      }
    });
  }

  /** Returns a view of the same connection, whose operations wait for it with `priority`. */
  createPriorityView(priority: Priority): Database {
    return new Database(this.connection, this.lock, priority);
  }

  /** Waits for the pending operations of every view. */
  close(): Promise<void> {
    return this.lock.runTask(() => this.connection.close(), { priority: 'low' });
  }

  private enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    return this.lock.runTask(operation, { priority: this.priority });
  }
}

/** For a statement that always returns a row, such as an aggregate without GROUP BY. */
export async function selectSingleRow<Row>(
  database: SqlExecutor,
  sql: string,
  parameters?: readonly SqlValue[],
): Promise<Row> {
  const [row] = await database.selectRows<Row>(sql, parameters);
  if (row === undefined) throw new Error(`Expected one row from: ${sql}`);
  return row;
}

/** For rows with arrays or booleans: parses the `json` column, built with `json_object()`. */
export async function selectJsonRows<Row>(
  database: SqlExecutor,
  sql: string,
  parameters?: readonly SqlValue[],
): Promise<Row[]> {
  const rows = await database.selectRows<{ json: string }>(sql, parameters);
  return rows.map((row) => JSON.parse(row.json) as Row);
}

/**
 * For a list as long as the library: parses the `json` column, built with `json_group_array()`.
 * One array holds the JavaScript thread for far less time than a row for each element.
 */
export async function selectJsonArray<Element>(
  database: SqlExecutor,
  sql: string,
  parameters?: readonly SqlValue[],
): Promise<Element[]> {
  const { json } = await selectSingleRow<{ json: string }>(database, sql, parameters);
  return JSON.parse(json) as Element[];
}

export async function hasRows(
  database: SqlExecutor,
  sql: string,
  parameters?: readonly SqlValue[],
): Promise<boolean> {
  return (await database.selectRows(`${sql} LIMIT 1`, parameters)).length > 0;
}

/** For a list of ids or hashes: returns the `value` column. */
export async function selectValues(
  database: SqlExecutor,
  sql: string,
  parameters?: readonly SqlValue[],
): Promise<string[]> {
  const rows = await database.selectRows<{ value: string }>(sql, parameters);
  return rows.map((row) => row.value);
}
