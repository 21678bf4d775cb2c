import { floorToMultiple, type JobAction, type JobStep, type Market, type Order } from '@oriole/domain';
import { SAMPLE_IMAGES } from '../seed/sampleImages';

const SPENT_BUDGET_RATIO = 0.8;

/** The action with which a careful driver finishes `step`: cash collected, purchase made, signature taken. */
export function createJobAction({ type, stop }: JobStep, order: Order, { roundingUnit }: Market): JobAction {
  switch (type) {
    case 'arrive':
      return { type, stopSeq: stop.seq };
    case 'pick_up': {
      const purchase = order.purchaseRequest && {
        cost: floorToMultiple(order.purchaseRequest.budget * SPENT_BUDGET_RATIO, roundingUnit),
        receipt: SAMPLE_IMAGES.receipt,
      };
      return { type, isCashCollected: true, purchase };
    }
    case 'complete_stop':
      return {
        type,
        stopSeq: stop.seq,
        isCashCollected: true,
        signerName: order.podRequired ? stop.contactName : '',
        signature: order.podRequired ? SAMPLE_IMAGES.signature : null,
        photo: order.podRequired ? SAMPLE_IMAGES.photo : null,
        position: { lat: stop.lat, lng: stop.lng },
      };
  }
}
