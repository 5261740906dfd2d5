import { spawnSync } from 'node:child_process';
import path from 'node:path';

const [outputDirectory, ...playwrightArgs] = process.argv.slice(2);
if (!outputDirectory) {
  console.error('Usage: npm run screenshots -- DIRECTORY [SPEC_NAME] [PLAYWRIGHT_OPTIONS]');
  process.exit(2);
}

const { status } = spawnSync(
  'playwright',
  [
    'test',
    '--config=e2e/screenshots',
    `--output=${path.resolve(outputDirectory, '.test-results')}`,
    ...playwrightArgs,
  ],
  {
    stdio: 'inherit',
    env: { ...process.env, SCREENSHOT_DIRECTORY: path.resolve(outputDirectory) },
  },
);
process.exitCode = status ?? 1;
