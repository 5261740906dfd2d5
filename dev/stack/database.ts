import { randomBytes } from 'node:crypto';

import { createPythonCommand } from './commands';
import { runCommand } from './processes';

export function createTemporaryDatabaseUrl(postgresUrl: string): string {
  const url = new URL(postgresUrl);
  url.pathname = `/tuckaway_stack_${randomBytes(6).toString('hex')}`;
  return url.href;
}

/** Runs `python -m ...args` on the database at `databaseUrl`. */
export async function runDatabaseCommand(databaseUrl: string, args: string[]): Promise<void> {
  await runCommand(createPythonCommand(args, { DATABASE_URL: databaseUrl }));
}

/** Creates the database if it is missing. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  await runDatabaseCommand(databaseUrl, ['dev_server.database', 'create']);
  await runDatabaseCommand(databaseUrl, ['alembic', 'upgrade', 'head']);
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return runDatabaseCommand(databaseUrl, ['dev_server.database', 'drop']);
}
