import { freeOfferSlot } from '@oriole/domain';
import { runInTransaction, type ServerContext } from '../core';
import { resumeMatching } from './advanceMatching';
import { closeOffers, getOfferLocks, readDriverOffer, requireMatchingState, saveMatchingState } from './matchingStore';

/** Passes the pending offer of a driver who went offline or was suspended to the next driver. */
export async function withdrawDriverOffers(context: ServerContext, driverId: string): Promise<void> {
  const orderId = await runInTransaction(context, async (context) => {
    const lock = (await context.transaction.get(getOfferLocks(context).doc(driverId))).data();
    if (!lock) {
      return null;
    }
    const offer = await readDriverOffer(context, lock.offerId, driverId);
    const state = await requireMatchingState(context, offer.orderId);
    closeOffers(context, [{ offerId: offer.id, driverId }], 'withdrawn');
    saveMatchingState(context, freeOfferSlot(state, driverId, context.clock.now()));
    return offer.orderId;
  });
  if (orderId !== null) {
    await resumeMatching(context, orderId);
  }
}
