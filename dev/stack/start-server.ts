import { existsSync, mkdirSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { createPythonCommand, type Environment } from './commands';
import { migrateDatabase } from './database';
import { startMailCatcher } from './mail-catcher';
import { SERVER_DIRECTORY } from './paths';
import { findFreePort, LOOPBACK_HOST } from './ports';
import { ManagedProcess, runCommand } from './processes';
import type { Mailbox } from '../accounts/mailbox';

export const DATABASE_URL = process.env.DATABASE_URL ?? 'postgresql:///tuckaway_dev';
export const REDIS_URL = process.env.REDIS_URL ?? 'redis://127.0.0.1:6379/0';
const SECRET_KEY = 'development-only-5f0c9a7e3b1d48c6a2e49b7d0f83c615';

export interface ServerOptions {
  databaseUrl: string;
  storageDirectory: string;
  apiPort?: number;
  mailPort?: number;
  /** Without it, the API and the worker log to the terminal. */
  logPath?: string;
  /** Overrides settings of the API and the worker, such as `REDIS_URL`. */
  environment?: Environment;
  uvicornArgs?: string[];
  /** A Python module that receives the module and arguments of the API or the worker, and runs it. */
  launcherModule?: string;
}

export interface RunningServer {
  apiUrl: string;
  mailbox: Mailbox;
  restartApi(signal?: NodeJS.Signals): Promise<void>;
  restartWorker(signal?: NodeJS.Signals): Promise<void>;
  stop(): Promise<void>;
}

/** Rejects with one line that says what to install or start. */
export async function requirePrerequisites(databaseUrl: string): Promise<void> {
  if (!existsSync(path.join(SERVER_DIRECTORY, '.venv/bin/uvicorn'))) {
    throw new Error(
      "The server's packages are missing. Run: python3 -m venv server/.venv && " +
        'server/.venv/bin/pip install -r server/requirements-dev.txt',
    );
  }
  const environment = { DATABASE_URL: databaseUrl, REDIS_URL };
  await runCommand(createPythonCommand(['dev_server.prerequisites'], environment));
}

/** Creates and migrates the database, then starts the mail catcher, the API and the worker. */
export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { databaseUrl, storageDirectory, logPath, launcherModule, uvicornArgs = [] } = options;
  await migrateDatabase(databaseUrl);
  mkdirSync(storageDirectory, { recursive: true });

  const mailCatcher = await startMailCatcher(options.mailPort);
  const environment = {
    DATABASE_URL: databaseUrl,
    REDIS_URL,
    SECRET_KEY,
    SMTP_URL: mailCatcher.smtpUrl,
    STORAGE_URL: pathToFileURL(storageDirectory).href,
    WORKER_CONCURRENCY: '2',
    ...options.environment,
  };
  const apiPort = options.apiPort ?? (await findFreePort());
  const apiUrl = `http://${LOOPBACK_HOST}:${apiPort}`;
  const apiArgs = ['uvicorn', 'dev_server.api:app', `--port=${apiPort}`, ...uvicornArgs];
  const launcherArgs = launcherModule ? [launcherModule] : [];
  const startProcess = (args: string[]) =>
    new ManagedProcess(createPythonCommand([...launcherArgs, ...args], environment), logPath);
  const api = startProcess(apiArgs);
  const worker = startProcess(['app.worker']);

  const server: RunningServer = {
    apiUrl,
    mailbox: mailCatcher.mailbox,
    async restartApi(signal) {
      await api.restart(signal);
      await api.waitUntilServing(`${apiUrl}/health`);
    },
    restartWorker: (signal) => worker.restart(signal),
    async stop() {
      await Promise.all([api.stop(), worker.stop()]);
      await mailCatcher.stop();
    },
  };
  try {
    await api.waitUntilServing(`${apiUrl}/health`);
    return server;
  } catch (error) {
    await server.stop();
    throw error;
  }
}
