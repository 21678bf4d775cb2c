import { spawn, type ChildProcess } from 'node:child_process';
import { closeSync, mkdirSync, openSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { getStackConfig } from './stackConfig';
import { waitUntil } from './waitUntil';

const START_TIMEOUT_MS = 300_000;
const STOP_TIMEOUT_MS = 15_000;

const OFFLINE_ENVIRONMENT = {
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  FORCE_COLOR: '0',
};

interface ProcessOptions {
  name: string;
  command: string;
  args: string[];
  cwd: string;
  env?: Record<string, string>;
}

export function getLogPath(name: string): string {
  return path.join(getStackConfig().directory, `${name}.log`);
}

/** A server in its own process group, with its output in `<name>.log` of the stack's directory. */
export class BackgroundProcess {
  private readonly name: string;
  private readonly child: ChildProcess;
  private hasExited = false;

  constructor({ name, command, args, cwd, env }: ProcessOptions) {
    this.name = name;
    mkdirSync(getStackConfig().directory, { recursive: true });
    const logFile = openSync(getLogPath(name), 'w');
    this.child = spawn(command, args, {
      cwd,
      env: { ...process.env, ...OFFLINE_ENVIRONMENT, ...env },
      stdio: ['ignore', logFile, logFile],
      detached: true,
    });
    closeSync(logFile);
    this.child.once('exit', () => (this.hasExited = true));
    this.child.once('error', () => (this.hasExited = true));
  }

  readLog(): string {
    return readFileSync(getLogPath(this.name), 'utf8');
  }

  /** Rejects as soon as the process exits. */
  async waitUntilReady(isReady: () => boolean | Promise<boolean>): Promise<void> {
    const description = `${this.name} to start; see ${getLogPath(this.name)}`;
    await waitUntil(async () => this.hasExited || isReady(), {
      timeoutMs: START_TIMEOUT_MS,
      intervalMs: 250,
      description,
    });
    if (this.hasExited) {
      throw new Error(`${this.name} exited during start-up; see ${getLogPath(this.name)}`);
    }
  }

  /** Asks the process to stop its own children, then ends whatever is left of its group. */
  async stop(): Promise<void> {
    this.child.kill('SIGTERM');
    await Promise.allSettled([waitUntil(() => this.hasExited, { timeoutMs: STOP_TIMEOUT_MS })]);
    if (this.child.pid === undefined) {
      return;
    }
    try {
      process.kill(-this.child.pid, 'SIGKILL');
    } catch {
      // The group is already empty.
    }
  }
}
