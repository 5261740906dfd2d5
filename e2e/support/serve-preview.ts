import path from 'node:path';

import { createExpoCommand, createPythonCommand } from '../../dev/stack/commands';
import { DEV_DIRECTORY } from '../../dev/stack/paths';
import { findFreePort, LOOPBACK_HOST } from '../../dev/stack/ports';
import { ManagedProcess, runCommand } from '../../dev/stack/processes';
import { DATABASE_URL, requirePrerequisites } from '../../dev/stack/start-server';

const OUTPUT_DIRECTORY = path.join(DEV_DIRECTORY, 'dist');

/** Builds and serves the preview, unless PREVIEW_URL names one that is already running. */
export default async function servePreview() {
  if (process.env.PREVIEW_URL) return undefined;

  await requirePrerequisites(DATABASE_URL);
  await runCommand(createPythonCommand(['sample_data']));
  await runCommand(createExpoCommand(['export', '--platform=web']));

  const port = String(await findFreePort());
  const staticServer = new ManagedProcess(
    createPythonCommand(['http.server', port, '-b', LOOPBACK_HOST, '-d', OUTPUT_DIRECTORY]),
    path.join(OUTPUT_DIRECTORY, 'requests.log'),
  );
  process.env.PREVIEW_URL = `http://${LOOPBACK_HOST}:${port}`;
  await staticServer.waitUntilServing(process.env.PREVIEW_URL);
  return () => staticServer.stop();
}
