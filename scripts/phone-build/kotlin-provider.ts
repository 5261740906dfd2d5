import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

import { runCommand } from './commands';
import { listNativeSources } from './project-files';

/** The default is where Debian's libgoogle-gson-java installs it. */
const GSON_JAR = process.env.GSON_JAR ?? '/usr/share/java/gson.jar';
const SOURCE_DIRECTORY =
  'modules/file-provider/android/src/main/java/app/tuckaway/fileprovider/cloud';

interface ProviderOptions {
  jarPath: string;
  apiUrl: string;
  token: string;
  cacheDirectory: string;
  pageSize?: number;
  capacityBytes?: number;
}

/** The class path has no Android classes, so an Android import fails the compilation. */
export function compileProvider(jarPath: string): void {
  if (!existsSync(GSON_JAR)) throw new Error(`${GSON_JAR} does not exist; set GSON_JAR`);
  const sources = [
    ...listNativeSources('.kt', [SOURCE_DIRECTORY]),
    'scripts/phone-build/kotlin/ProviderCommand.kt',
  ];
  const flags = ['-Werror', '-include-runtime', '-classpath', GSON_JAR, '-d', jarPath];
  runCommand('kotlinc', [...sources, ...flags]);
}

/**
 * Runs kotlin/ProviderCommand.kt in a new process and returns its parsed output. It must not block
 * the event loop, or `fetch` reuses a connection that the server has closed in the meantime.
 */
export async function runProviderCommand(
  command: string,
  documentId: string,
  { jarPath, ...options }: ProviderOptions,
): Promise<unknown> {
  const classPath = [jarPath, GSON_JAR].join(path.delimiter);
  const optionsJson = JSON.stringify({ pageSize: 100, capacityBytes: 100_000_000, ...options });
  const args = ['-classpath', classPath, 'ProviderCommandKt', command, documentId, optionsJson];
  const { stdout } = await promisify(execFile)('java', args, { maxBuffer: Infinity });
  return JSON.parse(stdout);
}
