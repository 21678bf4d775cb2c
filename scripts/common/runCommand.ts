import { spawnSync } from 'node:child_process';
import { ROOT_DIRECTORY } from './rootDirectory';

interface CommandOptions {
  cwd?: string;
  env?: Record<string, string>;
}

/** Runs a command with the terminal's output, and throws when it fails. */
export function runCommand(command: string, args: string[], { cwd = ROOT_DIRECTORY, env }: CommandOptions = {}): void {
  const { status } = spawnSync(command, args, { cwd, env: { ...process.env, ...env }, stdio: 'inherit' });
  if (status !== 0) {
    throw new Error(`${command} ${args.join(' ')} exited with status ${status}`);
  }
}
