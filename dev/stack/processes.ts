import { type ChildProcess, spawn, type StdioOptions } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, openSync, readFileSync } from 'node:fs';

import type { Command } from './commands';
import { pollUntil } from '../poll-until';

function spawnCommand(command: Command, stdio: StdioOptions): ChildProcess {
  const env = { ...process.env, ...command.environment };
  return spawn(command.executable, command.args, { cwd: command.workingDirectory, env, stdio });
}

/** On failure, the error's message is the command's standard error. */
export async function runCommand(command: Command): Promise<void> {
  const child = spawnCommand(command, ['ignore', 'ignore', 'pipe']);
  let errorOutput = '';
  child.stderr?.on('data', (chunk) => (errorOutput += chunk));
  const [exitCode] = await once(child, 'close');
  if (exitCode !== 0) {
    throw new Error(errorOutput.trim() || `${command.args.join(' ')} exited with ${exitCode}`);
  }
}

/** A long-running child process. Its output goes to `logPath`, or else to the terminal. */
export class ManagedProcess {
  private child: ChildProcess;

  constructor(
    private readonly command: Command,
    private readonly logPath?: string,
  ) {
    this.child = this.spawnChild();
  }

  private get hasExited(): boolean {
    return this.child.exitCode !== null || this.child.signalCode !== null;
  }

  async waitUntilServing(url: string): Promise<void> {
    await pollUntil(url, () => {
      if (this.hasExited) {
        const log = this.logPath ? readFileSync(this.logPath, 'utf8') : '';
        throw new Error(`The process for ${url} exited during start-up\n${log}`.trim());
      }
      return fetch(url).then(
        (response) => response.ok,
        () => false,
      );
    });
  }

  async waitForExit(): Promise<void> {
    if (!this.hasExited) await once(this.child, 'exit');
  }

  async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<void> {
    this.child.kill(signal);
    await this.waitForExit();
  }

  async restart(signal?: NodeJS.Signals): Promise<void> {
    await this.stop(signal);
    this.child = this.spawnChild();
  }

  private spawnChild(): ChildProcess {
    if (!this.logPath) return spawnCommand(this.command, ['ignore', 'inherit', 'inherit']);
    const logDescriptor = openSync(this.logPath, 'a');
    const child = spawnCommand(this.command, ['ignore', logDescriptor, logDescriptor]);
    closeSync(logDescriptor);
    return child;
  }
}
