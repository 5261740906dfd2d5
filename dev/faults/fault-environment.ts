import { randomUUID } from 'node:crypto';
import { readFile, rm, writeFile } from 'node:fs/promises';
import type { NetConnectOpts } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { FaultProxy } from './fault-proxy';
import { createPythonCommand } from '../stack/commands';
import { runCommand } from '../stack/processes';
import { type ServerStack, startServerStack } from '../stack/server-stack';
import { DATABASE_URL, REDIS_URL, requirePrerequisites } from '../stack/start-server';

const DEFAULT_REDIS_PORT = 6379;

/** A real server whose HTTP, PostgreSQL and Redis connections each pass through a proxy. */
export interface FaultEnvironment {
  stack: ServerStack;
  /** The phones use this address. `stack.apiUrl` bypasses the proxy. */
  proxiedApiUrl: string;
  proxies: Record<'http' | 'postgres' | 'redis', FaultProxy>;
  setDiskFull(isFull: boolean): Promise<void>;
  /** Counts the responses with `statusCode` in the server's log. */
  countResponses(statusCode: number): Promise<number>;
  stop(): Promise<void>;
}

interface QueryResults {
  address: NetConnectOpts;
  backlog: string[];
  'object-keys': string[];
}

export async function queryDatabase<Name extends keyof QueryResults>(
  databaseUrl: string,
  queryName: Name,
): Promise<QueryResults[Name]> {
  const args = ['fault_injection.database', queryName];
  return JSON.parse(await runCommand(createPythonCommand(args, { DATABASE_URL: databaseUrl })));
}

export async function startFaultEnvironment(): Promise<FaultEnvironment> {
  await requirePrerequisites(DATABASE_URL);
  // The development database may not exist yet.
  const maintenanceUrl = new URL(DATABASE_URL);
  maintenanceUrl.pathname = '/postgres';
  const postgres = new FaultProxy(await queryDatabase(maintenanceUrl.href, 'address'));
  const postgresUrl = await postgres.startListening(DATABASE_URL);
  // The proxy has to read the replies to find that of a COMMIT.
  postgresUrl.search = 'sslmode=disable';

  const { hostname, port } = new URL(REDIS_URL);
  const redis = new FaultProxy({ host: hostname, port: Number(port || DEFAULT_REDIS_PORT) });
  const redisUrl = await redis.startListening(REDIS_URL);

  const flagPath = path.join(tmpdir(), `tuckaway-disk-full-${randomUUID()}`);
  const stack = await startServerStack({
    postgresUrl: postgresUrl.href,
    launcherModule: 'fault_injection.full_disk',
    environment: { DISK_FULL_FLAG_PATH: flagPath, REDIS_URL: redisUrl.href },
  }).catch(async (error: unknown) => {
    await Promise.all([postgres.stop(), redis.stop()]);
    throw error;
  });

  const apiUrl = new URL(stack.apiUrl);
  const http = new FaultProxy({ host: apiUrl.hostname, port: Number(apiUrl.port) });
  return {
    stack,
    proxiedApiUrl: (await http.startListening(stack.apiUrl)).origin,
    proxies: { http, postgres, redis },
    setDiskFull: (isFull) => (isFull ? writeFile(flagPath, '') : rm(flagPath)),
    async countResponses(statusCode) {
      const log = await readFile(stack.logPath, 'utf8');
      return log.match(new RegExp(`"status_code": ?${statusCode}`, 'g'))?.length ?? 0;
    },
    async stop() {
      await http.stop();
      await stack.stop();
      await Promise.all([postgres.stop(), redis.stop()]);
    },
  };
}
