import { DAY_MS, DomainError, HOUR_MS } from '@oriole/domain';
import { Timestamp } from 'firebase-admin/firestore';
import {
  getCollection,
  getRetryAfterS,
  getWindowEndAt,
  hashWithSecret,
  type Expiring,
  type TransactionContext,
} from '../core';

export const SMS_QUOTAS = {
  phone: { limit: 10, windowMs: HOUR_MS },
  // A mobile carrier shares one address among many subscribers.
  ipAddress: { limit: 300, windowMs: HOUR_MS },
  total: { limit: 20_000, windowMs: DAY_MS },
} as const;

type QuotaScope = keyof typeof SMS_QUOTAS;

/** Counts one sign-in SMS against every quota, or refuses with `rate_limited`. It reads, then writes. */
export async function consumeSmsQuotas(
  context: TransactionContext,
  { phone, ipAddress }: { phone: string; ipAddress: string },
): Promise<void> {
  const now = context.clock.now();
  const counters = getCollection<Expiring<{ count: number }>>(context.firestore, 'rateLimits');
  const subjects: [QuotaScope, string][] = [
    ['phone', phone],
    ['ipAddress', ipAddress],
    ['total', ''],
  ];
  const usages = await Promise.all(
    subjects.map(async ([scope, subject]) => {
      const windowEndsAt = getWindowEndAt(now, SMS_QUOTAS[scope].windowMs);
      const reference = counters.doc(hashWithSecret(context, `sms:${scope}:${subject}:${windowEndsAt}`));
      const count = (await context.transaction.get(reference)).data()?.count ?? 0;
      return { scope, reference, count, windowEndsAt };
    }),
  );
  for (const { scope, reference, count, windowEndsAt } of usages) {
    if (count >= SMS_QUOTAS[scope].limit) {
      throw new DomainError('rate_limited', `the ${scope} quota of ${SMS_QUOTAS[scope].limit} codes is used up`, {
        retryAfterS: getRetryAfterS(windowEndsAt, now),
      });
    }
    context.transaction.set(reference, { count: count + 1, deleteAt: Timestamp.fromMillis(windowEndsAt) });
  }
}
