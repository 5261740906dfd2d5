import path from 'node:path';

import { DEV_DIRECTORY, PROJECT_DIRECTORY, SERVER_DIRECTORY } from './paths';

export type Environment = Record<string, string>;

export interface Command {
  executable: string;
  args: string[];
  workingDirectory: string;
  /** Added to the environment of this process. */
  environment: Environment;
}

/** Runs `python -m ...args` where both the server's `app` and the packages of dev/ are importable. */
export function createPythonCommand(args: string[], environment: Environment = {}): Command {
  return {
    executable: path.join(SERVER_DIRECTORY, '.venv/bin/python'),
    args: ['-m', ...args],
    workingDirectory: SERVER_DIRECTORY,
    environment: { PYTHONPATH: DEV_DIRECTORY, PYTHONUNBUFFERED: '1', ...environment },
  };
}

/** Runs Expo CLI on the preview, with no request to Expo's services. */
export function createExpoCommand(args: string[], environment: Environment = {}): Command {
  return {
    executable: path.join(PROJECT_DIRECTORY, 'node_modules/.bin/expo'),
    args,
    workingDirectory: DEV_DIRECTORY,
    environment: {
      BROWSER: 'none',
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      EXPO_UNSTABLE_BONJOUR: '0',
      EXPO_UNSTABLE_HEADLESS: '1',
      ...environment,
    },
  };
}
