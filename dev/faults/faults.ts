import { setTimeout as sleep } from 'node:timers/promises';

import type { FaultEnvironment } from './fault-environment';
import type { SeededRandom } from './seeded-random';

/** Longer than the 7 s over which the app retries one request. */
const LONG_OUTAGE_MS = 10_000;
const MAX_ATTEMPTS_PER_FAULT = 3;

/** Resolves when the fault is over, to whether it affected a process, a connection or a write. */
type Fault = (environment: FaultEnvironment, random: SeededRandom) => Promise<boolean>;

function drawOutageMs(random: SeededRandom): number {
  return random.drawInteger(1, 12) === 1 ? LONG_OUTAGE_MS : random.drawInteger(100, 1_000);
}

const killApi: Fault = async ({ stack }) => {
  await stack.restartApi('SIGKILL');
  return true;
};

const killWorker: Fault = async ({ stack }) => {
  await stack.restartWorker('SIGKILL');
  return true;
};

const cutHttp: Fault = ({ proxies }, random) => proxies.http.cutConnections(drawOutageMs(random));

const cutPostgres: Fault = ({ proxies }, random) =>
  proxies.postgres.cutConnections(drawOutageMs(random));

const cutRedis: Fault = ({ proxies }, random) => proxies.redis.cutConnections(drawOutageMs(random));

const dropHttpReply: Fault = ({ proxies }, random) =>
  proxies.http.dropReply(/^HTTP\/1\.1 2/, random.drawInteger(0, 3));

/** The transaction is committed, and the server sees a lost connection. */
const dropCommitReply: Fault = ({ proxies }, random) =>
  proxies.postgres.dropReply(/COMMIT/, random.drawInteger(0, 5));

const fillDisk: Fault = async ({ countResponses, setDiskFull }, random) => {
  const previousCount = await countResponses(507);
  await setDiskFull(true);
  await sleep(drawOutageMs(random));
  await setDiskFull(false);
  return (await countResponses(507)) > previousCount;
};

const WEIGHTED_FAULTS: [Fault, number][] = [
  [killApi, 1],
  [killWorker, 1],
  [cutHttp, 2],
  [cutPostgres, 2],
  [cutRedis, 1],
  [dropHttpReply, 8],
  [dropCommitReply, 7],
  [fillDisk, 3],
];

/** Injects faults until `faultCount` have had an effect, and returns their number by name. */
export async function injectFaults(
  environment: FaultEnvironment,
  { random, faultCount, signal }: { random: SeededRandom; faultCount: number; signal: AbortSignal },
): Promise<Record<string, number>> {
  const countsByName: Record<string, number> = {};
  let effectiveCount = 0;
  let attemptCount = 0;
  for (const injectFault of random.cycleWeighted(WEIGHTED_FAULTS)) {
    if (effectiveCount === faultCount) break;
    if (++attemptCount > faultCount * MAX_ATTEMPTS_PER_FAULT) {
      throw new Error(`Only ${effectiveCount} of ${attemptCount} faults had an effect`);
    }
    await sleep(random.drawInteger(0, 500), undefined, { signal });
    if (await injectFault(environment, random.forkGenerator())) {
      effectiveCount += 1;
      countsByName[injectFault.name] = (countsByName[injectFault.name] ?? 0) + 1;
      console.log(`Fault ${effectiveCount}/${faultCount}: ${injectFault.name}`);
    }
  }
  return countsByName;
}
