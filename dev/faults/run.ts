import { setMaxListeners } from 'node:events';
import { copyFile, mkdir } from 'node:fs/promises';
import path from 'node:path';
import { inspect, parseArgs } from 'node:util';

import { type FaultEnvironment, startFaultEnvironment } from './fault-environment';
import { injectFaults } from './faults';
import { ACCOUNT_EMAILS } from './file-actions';
import {
  checkAccount,
  checkCoverage,
  checkQueuesDrain,
  checkStagedParts,
  checkUnreferencedObjects,
} from './invariants';
import { Ledger } from './ledger';
import { cleanUpLibrary, prepareLibrary } from './photo-actions';
import { SeededRandom } from './seeded-random';
import { SimulatedPhone } from './simulated-phone';
import { runWorkload } from './workload';
import { PROJECT_DIRECTORY } from '../stack/paths';
import { runScript } from '../stack/run-script';

interface RunOptions {
  seed: string;
  faultCount: number;
}

function parseOptions(): RunOptions {
  const { values } = parseArgs({
    options: { seed: { type: 'string', default: '1' }, faults: { type: 'string', default: '200' } },
  });
  const faultCount = Number(values.faults);
  if (!Number.isInteger(faultCount) || faultCount < 1) {
    throw new Error(`--faults must be a positive integer, got ${values.faults}`);
  }
  return { seed: values.seed, faultCount };
}

/** The first account has two of the five phones. */
function createPhones(apiUrl: string, ledger: Ledger): SimulatedPhone[] {
  return [...ACCOUNT_EMAILS.slice(0, 1), ...ACCOUNT_EMAILS].map((email, index) => {
    const platform = index % 2 === 0 ? 'ios' : 'android';
    return new SimulatedPhone({ name: `${platform}${index}`, email, platform, apiUrl, ledger });
  });
}

/** Returns the violations. */
async function runScenario(
  environment: FaultEnvironment,
  { phones, ledger }: { phones: SimulatedPhone[]; ledger: Ledger },
  { seed, faultCount }: RunOptions,
): Promise<string[]> {
  const { stack } = environment;
  const violations: string[] = [];
  const recordError = (error: unknown) => violations.push(`Unhandled error: ${inspect(error)}`);
  process.on('unhandledRejection', recordError);
  for (const phone of phones) await phone.signIn(stack.mailbox);
  await Promise.all(phones.map(prepareLibrary));

  const random = new SeededRandom(seed);
  const controller = new AbortController();
  const { signal } = controller;
  process.once('SIGINT', () => controller.abort());
  const workloads = phones.map((phone) =>
    runWorkload(phone, random.forkGenerator(), signal).catch(recordError),
  );
  try {
    console.log('Faults:', await injectFaults(environment, { random, faultCount, signal }));
  } finally {
    controller.abort();
    await Promise.all(workloads);
  }

  violations.push(...(await checkQueuesDrain(stack, phones)));
  violations.push(...(await checkStagedParts(stack)));
  for (const phone of phones) await phone.recordVerifiedAssets();
  console.log('Files before the final cleanup:', ledger.countClaims());
  await Promise.all(phones.map((phone) => cleanUpLibrary(phone).catch(recordError)));
  console.log('Files after it:', ledger.countClaims());
  violations.push(...checkCoverage(ledger));

  const phonesByEmail = new Map(phones.map((phone) => [phone.email, phone]));
  const checks = [
    checkUnreferencedObjects(stack),
    ...[...phonesByEmail.values()].map(checkAccount),
  ];
  violations.push(...(await Promise.all(checks)).flat());

  const internalErrorCount = await environment.countResponses(500);
  if (internalErrorCount > 0) violations.push(`${internalErrorCount} responses had status 500`);
  return violations;
}

async function saveServerLog(logPath: string, seed: string): Promise<string> {
  const savedPath = path.join(PROJECT_DIRECTORY, `.data/faults-${encodeURIComponent(seed)}.log`);
  await mkdir(path.dirname(savedPath), { recursive: true });
  await copyFile(logPath, savedPath);
  return savedPath;
}

runScript(async () => {
  const options = parseOptions();
  // Node warns at 10 listeners, and all uploads of a backup run listen to one signal.
  setMaxListeners(100);
  const environment = await startFaultEnvironment();
  const ledger = new Ledger();
  const phones = createPhones(environment.proxiedApiUrl, ledger);
  try {
    const violations = await runScenario(environment, { phones, ledger }, options);
    if (violations.length > 0) {
      const logPath = await saveServerLog(environment.stack.logPath, options.seed);
      throw new Error(
        [...violations, `Seed ${options.seed} failed. Server log: ${logPath}`].join('\n'),
      );
    }
    console.log(`Seed ${options.seed}: every invariant held after ${options.faultCount} faults`);
  } finally {
    await Promise.all(phones.map((phone) => phone.stopApp()));
    await environment.stop();
  }
});
