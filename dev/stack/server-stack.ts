import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createPythonCommand } from './commands';
import { runCommand } from './processes';
import {
  DATABASE_URL,
  requirePrerequisites,
  type RunningServer,
  type ServerOptions,
  startServer,
} from './start-server';
import type { Session } from '../../src/services/session/session-storage';
import { createSession } from '../accounts/sign-in';

interface ServerStackOptions extends Pick<ServerOptions, 'environment' | 'uvicornArgs'> {
  /** The PostgreSQL server on which the temporary database is created. */
  postgresUrl?: string;
}

export interface ServerStack extends RunningServer {
  databaseUrl: string;
  storageDirectory: string;
  /** The output of the API and the worker. */
  logPath: string;
  signIn(email: string): Promise<Session>;
  waitForSignInCode(email: string): Promise<string>;
}

/** Starts the real server on free ports, with a database and storage that `stop` deletes. */
export async function startServerStack({
  postgresUrl = DATABASE_URL,
  ...options
}: ServerStackOptions = {}): Promise<ServerStack> {
  await requirePrerequisites(postgresUrl);
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'tuckaway-'));
  const locations = {
    databaseUrl: createTemporaryDatabaseUrl(postgresUrl),
    storageDirectory: path.join(temporaryDirectory, 'objects'),
    logPath: path.join(temporaryDirectory, 'server.log'),
  };

  async function deleteData(): Promise<void> {
    const environment = { DATABASE_URL: locations.databaseUrl };
    await runCommand(createPythonCommand(['dev_server.database', 'drop'], environment));
    await rm(temporaryDirectory, { recursive: true });
  }

  const server = await startServer({ ...options, ...locations }).catch(async (error: unknown) => {
    await deleteData();
    throw error;
  });
  return {
    ...server,
    ...locations,
    signIn: (email) => createSession(server, email),
    waitForSignInCode: (email) => server.mailbox.waitForSignInCode(email),
    async stop() {
      await server.stop();
      await deleteData();
    },
  };
}

function createTemporaryDatabaseUrl(postgresUrl: string): string {
  const url = new URL(postgresUrl);
  url.pathname = `/tuckaway_stack_${randomBytes(6).toString('hex')}`;
  return url.href;
}
