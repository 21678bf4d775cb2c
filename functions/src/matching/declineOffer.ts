import { excludeDriver, type CallableOutput } from '@oriole/domain';
import { runInTransaction, type CallableRequest, type ServerContext } from '../core';
import { resumeMatching } from './advanceMatching';
import { closeOffers, readDriverOffer, requireMatchingState, saveMatchingState } from './matchingStore';

/** Declining an offer that already has a result succeeds and changes nothing. */
export async function declineOffer(
  context: ServerContext,
  { input: { offerId }, user }: CallableRequest<'declineOffer'>,
): Promise<CallableOutput<'declineOffer'>> {
  const orderId = await runInTransaction(context, async (context) => {
    const offer = await readDriverOffer(context, offerId, user.id);
    if (offer.result === 'pending') {
      const state = await requireMatchingState(context, offer.orderId);
      closeOffers(context, [{ offerId, driverId: user.id }], 'declined');
      saveMatchingState(context, excludeDriver(state, user.id, context.clock.now()));
    }
    return offer.orderId;
  });
  await resumeMatching(context, orderId);
  return null;
}
