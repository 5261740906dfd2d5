import { type ChildProcess, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, openSync, readFileSync } from 'node:fs';
import { text } from 'node:stream/consumers';

import type { Command } from './commands';
import { pollUntil } from '../poll-until';

const SHUTDOWN_TIMEOUT_MS = 15_000;

function getSpawnOptions(command: Command): { cwd: string; env: NodeJS.ProcessEnv } {
  return { cwd: command.workingDirectory, env: { ...process.env, ...command.environment } };
}

/** Returns the standard output. On failure, the error's message is all of the output. */
export async function runCommand(command: Command): Promise<string> {
  const child = spawn(command.executable, command.args, getSpawnOptions(command));
  const [output, errorOutput, [exitCode]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'close'),
  ]);
  if (exitCode === 0) return output;
  throw new Error((output + errorOutput).trim() || `${command.args[0]} exited with ${exitCode}`);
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
    const output = this.logPath ? openSync(this.logPath, 'a') : 'inherit';
    const child = spawn(this.command.executable, this.command.args, {
      ...getSpawnOptions(this.command),
      stdio: ['ignore', output, output],
    });
    if (output !== 'inherit') closeSync(output);
    return child;
  }
}
