import { epochMsSchema, uuidSchema, type EpochMs, type MatchingState } from '@oriole/domain';
import { z } from 'zod';
import { declareTask, listData, logError, readMarket, requireData, type ServerContext } from '../core';
import { expireOffers, isOrderTimedOut, startScheduledMatching, timeOutMatching } from './matchingDeadlines';
import { runMatchingRound } from './matchingRound';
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
    const [market, stops] = await Promise.all([
      readMarket(context, order.marketId),
      context.collections.stops(orderId).orderBy('seq').get(),
    ]);
    return runMatchingRound(context, { order, stops: listData(stops), market, state }, now);
  }
  return fetchMatchingState(context, orderId);
}

/**
 * Does everything that the order's stored deadlines make due, then schedules a task for the next deadline.
 * It trusts no caller about what is due, so a repeated, late or obsolete task is harmless.
 * A task passes its `dueAt`, because the queue's clock may be slightly ahead of this instance's.
 */
export async function advanceMatching(
  context: ServerContext,
  { orderId, dueAt = 0 }: { orderId: string; dueAt?: EpochMs },
): Promise<void> {
  let state = await fetchMatchingState(context, orderId);
  for (let stepCount = 0; state && state.dueAt !== null; stepCount += 1) {
    const now = Math.max(context.clock.now(), dueAt);
    if (state.dueAt > now || stepCount === MAX_STEP_COUNT) {
      const options = { id: `${orderId}-${state.dueAt}`, runAt: state.dueAt };
      return context.taskScheduler.schedule(advanceMatchingTask, { orderId, dueAt: state.dueAt }, options);
    }
    state = await runDueStep(context, state, now);
  }
}

/** For a callable whose own change has committed: a failure here is left to `recoverOverdueOrders`. */
export async function resumeMatching(context: ServerContext, orderId: string): Promise<void> {
  try {
    await advanceMatching(context, { orderId });
  } catch (error) {
    logError('Inline matching failed', error, { orderId });
  }
}
