import { epochMsSchema, uuidSchema, type EpochMs, type MatchingState } from '@oriole/domain';
import { z } from 'zod';
import { declareTask, logError, readMarket, requireData, type ServerContext } from '../core';
import { fetchStops } from '../orders/orderStore';
import { expireOffers, isOrderTimedOut, startScheduledMatching, timeOutMatching } from './matchingDeadlines';
import { runMatchingRound, type MatchingRound } from './matchingRound';
import { getMatchingStates } from './matchingStore';

/** Bounds the work of one call under contention. `recoverOverdueOrders` resumes whatever is still due. */
const MAX_STEP_COUNT = 8;

export const advanceMatchingTask = declareTask(
  'advanceMatching',
  z.object({ orderId: uuidSchema, dueAt: epochMsSchema }),
);

async function fetchMatchingState(context: ServerContext, orderId: string): Promise<MatchingState | null> {
  return (await getMatchingStates(context).doc(orderId).get()).data() ?? null;
}

/** Does the first thing that is due, and returns the stored state afterwards. */
async function runDueStep(context: ServerContext, state: MatchingState, now: EpochMs): Promise<MatchingState | null> {
  const { orderId } = state;
  if (state.pendingOffers.some(({ expiresAt }) => expiresAt <= now)) {
    return expireOffers(context, orderId, now);
  }
  const order = requireData(await context.collections.orders.doc(orderId).get());
  if (order.state === 'draft') {
    await startScheduledMatching(context, orderId, now);
  } else if (isOrderTimedOut(order, now)) {
    await timeOutMatching(context, orderId, now);
  } else if (order.state === 'matching') {
    const [market, stops] = await Promise.all([readMarket(context, order.marketId), fetchStops(context, order)]);
    return runMatchingRound(context, { order, stops, market, state }, now);
  }
  return fetchMatchingState(context, orderId);
}

/** Does everything that `initialState` makes due, then schedules a task for the next deadline. */
async function runDueSteps(context: ServerContext, initialState: MatchingState | null, notBefore = 0): Promise<void> {
  let state = initialState;
  for (let stepCount = 0; state && state.dueAt !== null; stepCount += 1) {
    const { orderId, dueAt } = state;
    const now = Math.max(context.clock.now(), notBefore);
    if (dueAt > now || stepCount === MAX_STEP_COUNT) {
      const options = { id: `${orderId}-${dueAt}`, runAt: dueAt };
      return context.taskScheduler.schedule(advanceMatchingTask, { orderId, dueAt }, options);
    }
    state = await runDueStep(context, state, now);
  }
}

/**
 * Acts on the order's stored deadlines only, so a repeated, late or obsolete task is harmless.
 * A task passes its `dueAt`, because the queue's clock may be slightly ahead of this instance's.
 */
export async function advanceMatching(
  context: ServerContext,
  { orderId, dueAt }: { orderId: string; dueAt?: EpochMs },
): Promise<void> {
  await runDueSteps(context, await fetchMatchingState(context, orderId), dueAt);
}

/**
 * For a callable whose own change has committed: a failure here is left to `recoverOverdueOrders`.
 * Placement passes the documents that it has just written as `firstRound`, which saves reading them back.
 */
export async function resumeMatching(
  context: ServerContext,
  orderId: string,
  firstRound?: MatchingRound,
): Promise<void> {
  try {
    const state = firstRound
      ? await runMatchingRound(context, firstRound, context.clock.now())
      : await fetchMatchingState(context, orderId);
    await runDueSteps(context, state);
  } catch (error) {
    logError('Inline matching failed', error, { orderId });
  }
}
