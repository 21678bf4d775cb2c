import type { CallableOutput } from '@oriole/domain';
import { listData, logError, type CallableRequest, type ServerContext } from '../core';
import { continueAccountErasure } from './accountErasure';
import { closeAccount } from './closeAccount';
import { readOpenAccountItems } from './openAccountItems';

export async function getDeletionSummary(
  context: ServerContext,
  { user }: CallableRequest<'getDeletionSummary'>,
): Promise<CallableOutput<'getDeletionSummary'>> {
  const { hasActiveOrder, openBalances } = await context.firestore.runTransaction(
    (transaction) => readOpenAccountItems({ ...context, transaction }, user),
    { readOnly: true },
  );
  return { hasActiveOrder, openBalances };
}

export async function deleteAccount(
  context: ServerContext,
  { user: { id: userId } }: CallableRequest<'deleteAccount'>,
): Promise<CallableOutput<'deleteAccount'>> {
  await closeAccount(context, userId);
  // The account is closed and resumeAccountErasures finishes the rest, so a failure here is not the user's to retry.
  await continueAccountErasure(context, { userId }).catch((error: unknown) =>
    logError('Account erasure failed', error, { userId }),
  );
  const [settlement] = listData(await context.collections.accountSettlements.where('userId', '==', userId).get());
  return { settlementReference: settlement?.reference ?? null };
}
