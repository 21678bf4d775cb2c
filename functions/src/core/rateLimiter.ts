import { DomainError, MINUTE_MS, SECOND_MS } from '@oriole/domain';
import type { Clock } from '../services/clock';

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
    const windowEndsAt = (Math.floor(now / MINUTE_MS) + 1) * MINUTE_MS;
    if (windowEndsAt !== this.windowEndsAt) {
      this.windowEndsAt = windowEndsAt;
      this.callCounts.clear();
    }
    const callCount = (this.callCounts.get(key) ?? 0) + 1;
    if (callCount > callsPerMinute) {
      throw new DomainError('rate_limited', `the limit is ${callsPerMinute} calls per minute`, {
        retryAfterS: Math.ceil((windowEndsAt - now) / SECOND_MS),
      });
    }
    this.callCounts.set(key, callCount);
  }
}
