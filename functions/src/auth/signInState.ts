import { DAY_MS, DomainError, type EpochMs } from '@oriole/domain';
import { Timestamp, type DocumentReference } from 'firebase-admin/firestore';
import { getCollection, getRetryAfterS, hashPhone, hashWithSecret, type Expiring, type ServerContext } from '../core';

/** `signInCodes/{phoneHash}`. It holds neither the phone number nor the code. */
export interface SignInState {
  /** Null once a lockout has voided the code. */
  codeHash: string | null;
  expiresAt: EpochMs;
  resendAt: EpochMs;
  /** Failures since the last sign-in or lockout. A new code does not reset it. */
  failureCount: number;
  lockedUntil: EpochMs | null;
  /** The keyed hash of the `requestId` that used the code. Absent while the code is unused. */
  requestIdHash?: string;
}

export function getSignInStateReference(
  context: ServerContext,
  phone: string,
): DocumentReference<Expiring<SignInState>, Expiring<SignInState>> {
  return getCollection<Expiring<SignInState>>(context.firestore, 'signInCodes').doc(hashPhone(context, phone));
}

export function getSignInDeleteAt(now: EpochMs): Timestamp {
  return Timestamp.fromMillis(now + DAY_MS);
}

export function hashSignInCode(context: ServerContext, phone: string, code: string): string {
  return hashWithSecret(context, `code:${phone}:${code}`);
}

export function createLockoutError(lockedUntil: EpochMs, now: EpochMs): DomainError {
  return new DomainError('sign_in_locked', `sign-in is locked until ${lockedUntil}`, {
    retryAfterS: getRetryAfterS(lockedUntil, now),
  });
}

export function throwIfLocked(state: SignInState | undefined, now: EpochMs): void {
  if (state?.lockedUntil && now < state.lockedUntil) {
    throw createLockoutError(state.lockedUntil, now);
  }
}
