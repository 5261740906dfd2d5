import { spawnSync } from 'node:child_process';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium(): string {
  const matches = spawnSync('which', EXECUTABLE_NAMES, { encoding: 'utf8' }).stdout.split('\n');
  const executablePath = process.env.CHROMIUM_PATH ?? matches[0];
  if (!executablePath)
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return executablePath;
}
