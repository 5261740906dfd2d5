import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createTemporaryDatabaseUrl, dropDatabase, runDatabaseCommand } from './database';
import {
  DATABASE_URL,
  requirePrerequisites,
  type RunningServer,
  type ServerOptions,
  startServer,
} from './start-server';
import type { Session } from '../../src/services/session/session-storage';
import { createSession } from '../accounts/sign-in';

interface ServerStackOptions extends Pick<
  ServerOptions,
  'environment' | 'launcherModule' | 'uvicornArgs'
> {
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
  /** Overwrites the account's usage counter, to reach the quota without uploading. */
  setUsedBytes(email: string, usedBytes: number): Promise<void>;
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
    await dropDatabase(locations.databaseUrl);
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
    setUsedBytes: (email, usedBytes) =>
      runDatabaseCommand(locations.databaseUrl, [
        'dev_server.set_used_bytes',
        email,
        `${usedBytes}`,
      ]),
    async stop() {
      await server.stop();
      await deleteData();
    },
  };
}
