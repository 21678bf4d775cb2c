import { DomainError, MINUTE_MS } from '@oriole/domain';
import type { Clock } from '../services/clock';
import { getRetryAfterS, getWindowEndAt } from './rateWindow';

/**
 * Counts calls per key in one-minute windows, in the memory of one function instance, so that a call
 * costs no Firestore write. The sign-in limits must hold across instances, and are stored instead.
 */
export class RateLimiter {
  private readonly callCounts = new Map<string, number>();
  private windowEndsAt = 0;

  constructor(private readonly clock: Clock) {}

  /** Counts one call, and refuses with `rate_limited` when it exceeds `callsPerMinute`. */
  countCall(key: string, callsPerMinute: number): void {
    const now = this.clock.now();
    const windowEndsAt = getWindowEndAt(now, MINUTE_MS);
    if (windowEndsAt !== this.windowEndsAt) {
      this.windowEndsAt = windowEndsAt;
      this.callCounts.clear();
    }
    const callCount = (this.callCounts.get(key) ?? 0) + 1;
    if (callCount > callsPerMinute) {
      throw new DomainError('rate_limited', `the limit is ${callsPerMinute} calls per minute`, {
        retryAfterS: getRetryAfterS(windowEndsAt, now),
      });
    }
    this.callCounts.set(key, callCount);
  }
}
