import { setTimeout as sleep } from 'node:timers/promises';

import type { FaultEnvironment } from './fault-environment';
import type { SeededRandom } from './seeded-random';
import { runDatabaseCommand } from '../stack/database';

/** Longer than the 7 s over which the app retries one request. */
const LONG_OUTAGE_MS = 10_000;
/** Twice the app's longest retry delay. */
const EFFECT_TIMEOUT_MS = 120_000;

/** Resolves when the fault is over, to whether it affected a process, a connection or a write. */
type Fault = (environment: FaultEnvironment, outageMs: number) => Promise<boolean>;

const killApi: Fault = async ({ stack }) => {
  await stack.restartApi('SIGKILL');
  return true;
};

const killWorker: Fault = async ({ stack }) => {
  await stack.restartWorker('SIGKILL');
  return true;
};

const cutHttp: Fault = ({ proxies }, outageMs) => proxies.http.cutConnections(outageMs);

const cutPostgres: Fault = ({ proxies }, outageMs) => proxies.postgres.cutConnections(outageMs);

const cutRedis: Fault = ({ proxies }, outageMs) => proxies.redis.cutConnections(outageMs);

const fillDisk: Fault = async ({ countResponses, setDiskFull }, outageMs) => {
  const previousCount = await countResponses(507);
  await setDiskFull(true);
  await sleep(outageMs);
  await setDiskFull(false);
  return (await countResponses(507)) > previousCount;
};

/** The server carries out a request that matches `marker`, and the phone sees a lost connection. */
function dropHttpReply({ proxies }: FaultEnvironment, marker: RegExp): Promise<boolean> {
  return proxies.http.dropReply({ marker, reply: /^HTTP\/1\.1 2/ });
}

const dropReadReply: Fault = (environment) => dropHttpReply(environment, /^GET \//);

const dropWriteReply: Fault = (environment) =>
  dropHttpReply(environment, /^(POST|PUT|PATCH|DELETE) \//);

const dropUploadReply: Fault = (environment) =>
  dropHttpReply(environment, /^POST \/uploads\/(direct|\S+\/complete)/);

/**
 * PostgreSQL commits a transaction, and the API or the worker sees a lost connection. `marker`
 * selects the transaction by a notice of dev/fault_injection/announce_writes.py.
 */
function dropCommitReply({ proxies }: FaultEnvironment, marker: RegExp): Promise<boolean> {
  return proxies.postgres.dropReply({ marker, reply: /COMMIT/ });
}

const dropWriteCommitReply: Fault = (environment) => dropCommitReply(environment, /wrote /);

const dropFileCommitReply: Fault = (environment) =>
  dropCommitReply(environment, /wrote INSERT (file_items|file_versions|locked_items)/);

const dropPurgeCommitReply: Fault = (environment) =>
  dropCommitReply(environment, /wrote DELETE file_items/);

/** The weights add up to 25, so every 25 faults include each kind. */
const WEIGHTED_FAULTS: [Fault, number][] = [
  [killApi, 1],
  [killWorker, 1],
  [cutHttp, 2],
  [cutPostgres, 2],
  [cutRedis, 1],
  [fillDisk, 3],
  [dropReadReply, 1],
  [dropWriteReply, 3],
  [dropUploadReply, 3],
  [dropWriteCommitReply, 3],
  [dropFileCommitReply, 4],
  [dropPurgeCommitReply, 1],
];

/** Injects faults without end, each until it has an effect, and then yields its name. */
export async function* injectFaults(
  environment: FaultEnvironment,
  random: SeededRandom,
  signal: AbortSignal,
): AsyncGenerator<string> {
  await runDatabaseCommand(environment.stack.databaseUrl, ['fault_injection.announce_writes']);
  for (const injectFault of random.cycleWeighted(WEIGHTED_FAULTS)) {
    const delayMs = random.drawInteger(0, 500);
    const isLongOutage = random.drawInteger(1, 12) === 1;
    const outageMs = isLongOutage ? LONG_OUTAGE_MS : random.drawInteger(100, 1_000);
    const deadline = Date.now() + EFFECT_TIMEOUT_MS;
    do {
      if (Date.now() > deadline) {
        throw new Error(`${injectFault.name} had no effect within ${EFFECT_TIMEOUT_MS} ms`);
      }
      await sleep(delayMs, undefined, { signal });
    } while (!(await injectFault(environment, outageMs)));
    yield injectFault.name;
  }
}
