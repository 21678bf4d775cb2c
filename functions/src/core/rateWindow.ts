import { SECOND_MS, type EpochMs } from '@oriole/domain';

/** The end of the fixed window that holds `now`. Windows count from the Unix epoch. */
export function getWindowEndAt(now: EpochMs, windowMs: number): EpochMs {
  return (Math.floor(now / windowMs) + 1) * windowMs;
}

export function getRetryAfterS(retryAt: EpochMs, now: EpochMs): number {
  return Math.ceil((retryAt - now) / SECOND_MS);
}
