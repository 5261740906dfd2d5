import { setMaxListeners } from 'node:events';
import { copyFile, mkdir } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { startFaultEnvironment } from './fault-environment';
import { Scenario, type ScenarioOptions } from './scenario';
import { PROJECT_DIRECTORY } from '../stack/paths';
import { runScript } from '../stack/run-script';

function parseOptions(): ScenarioOptions {
  const { values } = parseArgs({
    options: { seed: { type: 'string', default: '1' }, faults: { type: 'string', default: '200' } },
  });
  const faultCount = Number(values.faults);
  if (!Number.isInteger(faultCount) || faultCount < 1) {
    throw new Error(`--faults must be a positive integer, got ${values.faults}`);
  }
  return { seed: values.seed, faultCount };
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
  try {
    const violations = await new Scenario(environment).findViolations(options);
    if (violations.length > 0) {
      const logPath = await saveServerLog(environment.stack.logPath, options.seed);
      throw new Error(
        [...violations, `Seed ${options.seed} failed. Server log: ${logPath}`].join('\n'),
      );
    }
    console.log(`Seed ${options.seed}: every invariant held`);
  } finally {
    await environment.stop();
  }
});
