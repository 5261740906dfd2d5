import { spawnSync } from 'node:child_process';

import { copyPrebuildInputs, PROJECT_DIRECTORY } from './project-files';

interface CommandOptions {
  directory?: string;
  environment?: Record<string, string>;
}

/** Returns the command's standard output. Throws with its whole output if it fails. */
export function runCommand(command: string, args: string[], options: CommandOptions = {}): string {
  const { error, status, stdout, stderr } = spawnSync(command, args, {
    cwd: options.directory ?? PROJECT_DIRECTORY,
    env: { ...process.env, ...options.environment },
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  if (error) throw new Error(`Cannot run ${command}; check that it is on PATH`, { cause: error });
  if (status !== 0) {
    throw new Error(`${command} ${args.join(' ')} exited with ${status}:\n${stdout}${stderr}`);
  }
  return stdout;
}

export function runExpo(args: string[], options: CommandOptions = {}): string {
  const environment = {
    CI: '1',
    EXPO_NO_DOTENV: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_OFFLINE: '1',
    EXPO_PUBLIC_API_URL: 'https://api.tuckaway.test',
    // Expo would keep the NODE_ENV that jest sets.
    NODE_ENV: 'production',
    ...options.environment,
  };
  return runCommand('npx', ['--no', '--', 'expo', ...args], { ...options, environment });
}

/** Prebuild replaces ios/ and android/ and edits package.json, so it runs on a copy of the app. */
export function generateNativeProject(platform: 'android' | 'ios', outputDirectory: string): void {
  copyPrebuildInputs(outputDirectory);
  runExpo(['prebuild', '--no-install', '--platform', platform], { directory: outputDirectory });
}
