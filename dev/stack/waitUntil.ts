import { setTimeout as sleep } from 'node:timers/promises';

interface WaitOptions {
  timeoutMs?: number;
  intervalMs?: number;
  /** Completes the sentence "timed out waiting for". */
  description?: string;
}

/** Polls `getValue` until it returns a truthy value, and returns that value. */
export async function waitUntil<Value>(
  getValue: () => Value | Promise<Value>,
  { timeoutMs = 20_000, intervalMs = 50, description = getValue.toString() }: WaitOptions = {},
): Promise<Exclude<NonNullable<Value>, false>> {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const value = await getValue();
    if (value) {
      return value as Exclude<NonNullable<Value>, false>;
    }
    await sleep(intervalMs);
  }
  throw new Error(`timed out after ${timeoutMs} ms waiting for ${description}`);
}
