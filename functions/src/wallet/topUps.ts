import {
  DomainError,
  findTopUpAmountRefusal,
  throwIfRefused,
  type CallableOutput,
  type WalletTransaction,
} from '@oriole/domain';
import { assertAccountActive } from '../account/assertAccountActive';
import {
  readMarket,
  requireData,
  runInTransaction,
  runStaffAction,
  type CallableRequest,
  type ServerContext,
  type TransactionContext,
} from '../core';
import { notifyUser } from '../notifications/notifyUser';
import { readReplayedTransaction } from './readReplayedTransaction';
import type { TopUpResult } from './TopUpProvider';
import { addToWalletBalance, buildWalletTransaction } from './walletLedger';

export async function listTopUpMethods(
  context: ServerContext,
  { input }: CallableRequest<'listTopUpMethods'>,
): Promise<CallableOutput<'listTopUpMethods'>> {
  const { currency } = await readMarket(context, input.marketId);
  return { methods: context.topUpProvider.listMethods(currency) };
}

/** The only write that credits a top-up. `topUp` was read as pending in `transaction`. */
function applyTopUpResult(
  context: TransactionContext,
  topUp: WalletTransaction,
  result: TopUpResult | Pick<TopUpResult, 'status'>,
): WalletTransaction {
  const updatedTopUp = { ...topUp, ...result };
  context.transaction.set(context.collections.walletTransactions.doc(topUp.id), updatedTopUp);
  if (result.status === 'succeeded') {
    addToWalletBalance(context, topUp, topUp.amount);
  }
  return updatedTopUp;
}

/** The record precedes the provider call, so money that the provider takes is never without one. */
function recordPendingTopUp(
  context: ServerContext,
  { input: { transactionId: id, marketId, amount, method }, user }: CallableRequest<'createTopUp'>,
): Promise<WalletTransaction> {
  return runInTransaction(context, async (context) => {
    const replayedTopUp = await readReplayedTransaction(context, { id, userId: user.id, type: 'topup' });
    if (replayedTopUp) {
      return replayedTopUp;
    }
    await assertAccountActive(context, user.id);
    const market = await readMarket(context, marketId);
    throwIfRefused(findTopUpAmountRefusal(amount, market));
    if (!context.topUpProvider.listMethods(market.currency).includes(method)) {
      throw new DomainError('top_up_method_unavailable', `method ${method} is not offered in ${market.currency}`);
    }
    const topUp: WalletTransaction = {
      ...buildWalletTransaction(
        { userId: user.id, currency: market.currency },
        { id, type: 'topup', amount, topUpMethod: method, order: null, createdAt: context.clock.now() },
      ),
      status: 'pending',
    };
    context.transaction.create(context.collections.walletTransactions.doc(id), topUp);
    return topUp;
  });
}

function isAwaitingProvider({ status, providerRef }: WalletTransaction): boolean {
  return status === 'pending' && providerRef === null;
}

export async function createTopUp(
  context: ServerContext,
  request: CallableRequest<'createTopUp'>,
): Promise<CallableOutput<'createTopUp'>> {
  const topUp = await recordPendingTopUp(context, request);
  if (!isAwaitingProvider(topUp)) {
    return topUp;
  }
  const { id: transactionId, userId, amount, currency } = topUp;
  const method = topUp.topUpMethod ?? request.input.method;
  const result = await context.topUpProvider.startTopUp({ transactionId, userId, method, amount, currency });
  return runInTransaction(context, async (context) => {
    const current = requireData(
      await context.transaction.get(context.collections.walletTransactions.doc(transactionId)),
    );
    return isAwaitingProvider(current) ? applyTopUpResult(context, current, result) : current;
  });
}

export async function resolveTopUp(context: ServerContext, request: CallableRequest<'resolveTopUp'>): Promise<null> {
  const { transactionId, outcome } = request.input;
  const reference = context.collections.walletTransactions.doc(transactionId);
  await runStaffAction(context, request, async (context) => {
    const topUp = requireData(await context.transaction.get(reference));
    if (topUp.type !== 'topup') {
      throw new DomainError('not_found', `transaction ${transactionId} has type ${topUp.type}, expected topup`);
    }
    if (topUp.status !== 'pending') {
      throw new DomainError('transaction_already_resolved', `top-up ${transactionId} has status ${topUp.status}`);
    }
    applyTopUpResult(context, topUp, { status: outcome });
    notifyUser(context, topUp.userId, { type: `top_up_${outcome}`, createdAt: context.clock.now() });
    return { targetPath: reference.path, details: { outcome, amount: topUp.amount, currency: topUp.currency } };
  });
  return null;
}
