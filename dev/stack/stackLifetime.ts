import { constants } from 'node:os';

type Cleanup = () => void | Promise<void>;

const cleanups: Cleanup[] = [];
let isExiting = false;

export function addCleanup(cleanup: Cleanup): void {
  cleanups.push(cleanup);
}

async function cleanUpAndExit(exitCode: number | string | undefined): Promise<void> {
  if (isExiting) {
    return;
  }
  isExiting = true;
  for (const cleanup of cleanups.toReversed()) {
    await Promise.allSettled([cleanup()]);
  }
  process.exit(exitCode);
}

function handleFailure(error: unknown): void {
  if (!isExiting) {
    console.error(error instanceof Error ? error.message : error);
  }
  void cleanUpAndExit(1);
}

/** Runs `main`, then the cleanups in reverse order, then exits. A failure or a signal leads to the same end. */
export function runWithCleanup(main: () => Promise<void>): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
    process.on(signal, () => void cleanUpAndExit(128 + constants.signals[signal]));
  }
  process.on('uncaughtException', (error) => handleFailure(error.stack));
  main().then(() => cleanUpAndExit(process.exitCode ?? 0), handleFailure);
}

/** Never resolves, so that `main` runs until Ctrl-C. */
export function waitForInterrupt(): Promise<never> {
  return new Promise(() => undefined);
}
