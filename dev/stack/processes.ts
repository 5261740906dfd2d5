import { type ChildProcess, spawn, spawnSync, type StdioOptions } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, openSync, readFileSync } from 'node:fs';

import type { Command } from './commands';
import { pollUntil } from '../poll-until';

const SHUTDOWN_TIMEOUT_MS = 15_000;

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

  /** Escalates to SIGKILL after `SHUTDOWN_TIMEOUT_MS`. */
  async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<void> {
    if (this.hasExited) return;
    this.sendSignal(signal);
    const timer = setTimeout(() => this.sendSignal('SIGKILL'), SHUTDOWN_TIMEOUT_MS);
    await this.waitForExit();
    clearTimeout(timer);
  }

  async restart(signal?: NodeJS.Signals): Promise<void> {
    await this.stop(signal);
    this.child = this.spawnChild();
  }

  private sendSignal(signal: NodeJS.Signals): void {
    // A killed process cannot stop its own children, such as Celery's scheduler.
    if (signal === 'SIGKILL') spawnSync('pkill', ['-KILL', '-P', String(this.child.pid)]);
    this.child.kill(signal);
  }

  private spawnChild(): ChildProcess {
    if (!this.logPath) return spawnCommand(this.command, ['ignore', 'inherit', 'inherit']);
    const logDescriptor = openSync(this.logPath, 'a');
    const child = spawnCommand(this.command, ['ignore', logDescriptor, logDescriptor]);
    closeSync(logDescriptor);
    return child;
  }
}
