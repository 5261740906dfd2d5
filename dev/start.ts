import { spawnSync } from 'node:child_process';
import path from 'node:path';

import { createExpoCommand, createPythonCommand } from './stack/commands';
import { PROJECT_DIRECTORY } from './stack/paths';
import { findFreePort } from './stack/ports';
import { ManagedProcess, runCommand } from './stack/processes';
import { runScript } from './stack/run-script';
import { DATABASE_URL, requirePrerequisites, startServer } from './stack/start-server';

// Port 8081 stays free for the bundler of a development build on a phone.
const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '8090';
const API_PORT = process.env.API_PORT ?? '8000';
const MAIL_PORT = process.env.MAIL_PORT ?? '8025';

async function requireFreePort(variableName: string, port: string): Promise<number> {
  return findFreePort(Number(port)).catch(() => {
    throw new Error(`Port ${port} is not available. Stop its program, or set ${variableName}.`);
  });
}

async function runDevelopmentServers(): Promise<void> {
  await requirePrerequisites(DATABASE_URL);
  const apiPort = await requireFreePort('API_PORT', API_PORT);
  const mailPort = await requireFreePort('MAIL_PORT', MAIL_PORT);
  const previewPort = await requireFreePort('PREVIEW_PORT', PREVIEW_PORT);
  if (process.platform !== 'linux') {
    console.warn('Office previews and document conversion are off. They need a Linux server.');
  } else if (spawnSync('which', ['soffice']).status !== 0) {
    console.warn('soffice is not on PATH. Install LibreOffice to convert documents.');
  }

  console.log('Preparing the sample photos and the database...');
  await runCommand(createPythonCommand(['sample_data']));

  const stopSignal = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  const server = await startServer({
    databaseUrl: DATABASE_URL,
    storageDirectory: path.join(PROJECT_DIRECTORY, '.data/objects'),
    apiPort,
    mailPort,
    uvicornArgs: ['--reload', '--reload-dir=app'],
  });
  const preview = new ManagedProcess(
    createExpoCommand(['start', '--web', '--localhost', `--port=${previewPort}`], {
      EXPO_PUBLIC_API_URL: server.apiUrl,
      EXPO_PUBLIC_MAIL_URL: server.mailbox.url,
    }),
  );

  try {
    const previewUrl = `http://localhost:${previewPort}`;
    await preview.waitUntilServing(previewUrl);
    console.log(
      `\nTuckaway is at ${previewUrl} and its API at ${server.apiUrl}. Ctrl-C stops it.\n`,
    );
    await Promise.race([stopSignal, preview.waitForExit()]);
  } finally {
    await Promise.all([preview.stop(), server.stop()]);
  }
}

runScript(runDevelopmentServers);
