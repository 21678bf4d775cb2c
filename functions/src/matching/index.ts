import { createTaskHandler, type FunctionArea } from '../core';
import { acceptOffer } from './acceptOffer';
import { advanceMatching, advanceMatchingTask } from './advanceMatching';
import { declineOffer } from './declineOffer';
import { recoverOverdueOrders } from './recoverOverdueOrders';
import { releaseJob, rematchOrder } from './returnToMatching';
import { clearStaleAvailability, restoreAvailability } from './staleAvailability';

export const matchingArea = {
  callables: { acceptOffer, declineOffer, releaseJob, rematchOrder },
  tasks: [createTaskHandler(advanceMatchingTask, advanceMatching)],
  schedules: [
    { name: 'recoverOverdueOrders', intervalMinutes: 1, run: recoverOverdueOrders },
    { name: 'clearStaleAvailability', intervalMinutes: 10, run: clearStaleAvailability },
    { name: 'restoreAvailability', intervalMinutes: 1, run: restoreAvailability },
  ],
} satisfies FunctionArea;
