import { SECOND_MS } from '@oriole/domain';
import { sweepDocuments, type ServerContext } from '../core';
import { advanceMatching } from './advanceMatching';
import { getMatchingStates } from './matchingStore';

/** A task that is only this late is probably still on its way. */
const TASK_GRACE_MS = 5 * SECOND_MS;
const MAX_RECOVERY_COUNT = 500;

/** Does the work of lost and late tasks, the longest overdue first. */
export async function recoverOverdueOrders(context: ServerContext): Promise<void> {
  const overdueStates = await getMatchingStates(context)
    .where('dueAt', '<=', context.clock.now() - TASK_GRACE_MS)
    .orderBy('dueAt')
    .limit(MAX_RECOVERY_COUNT)
    .get();
  await sweepDocuments(overdueStates.docs, ({ id }) => advanceMatching(context, { orderId: id }));
}
