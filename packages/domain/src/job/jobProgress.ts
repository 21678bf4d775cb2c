import { STOP_HANDLING_MS } from '../booking/schedule';
import type { Refusal } from '../common/errors';
import type { EpochMs } from '../common/time';
import type { Order, Stop } from '../order/order';
import { isActiveState, type OrderState } from '../order/orderState';
import { findCurrentStop, getStopId, summarizeStops } from '../order/stops';
import type { JobAction } from './jobAction';

/** An order with its stops, sorted by `seq`. */
export interface Job {
  order: Order;
  stops: Stop[];
}

/** What the driver does next. */
export interface JobStep {
  type: 'arrive' | 'pick_up' | 'complete_stop';
  stop: Stop;
}

export function getNextJobStep({ order, stops }: Job): JobStep | null {
  const stop = findCurrentStop(stops);
  if (!stop || !isActiveState(order.state)) {
    return null;
  }
  if (stop.arrivedAt === null) {
    return { type: 'arrive', stop };
  }
  return { type: stop.kind === 'pickup' ? 'pick_up' : 'complete_stop', stop };
}

/** The cash fare at the pickup, or the cash on delivery at a drop-off. */
export function getCashDue(order: Pick<Order, 'paymentMethod' | 'total'>, stop: Stop): number {
  if (stop.kind === 'pickup') {
    return order.paymentMethod === 'cash' ? order.total : 0;
  }
  return stop.codAmount ?? 0;
}

export function isSignatureRequired(order: Pick<Order, 'podRequired'>, stop: Stop): boolean {
  return order.podRequired && stop.kind !== 'pickup';
}

function matchesStep(action: JobAction<unknown>, step: JobStep): boolean {
  if (action.type === 'pick_up') {
    return step.type === 'pick_up';
  }
  if (action.stopSeq !== step.stop.seq) {
    return false;
  }
  if (action.type === 'fail_stop') {
    return step.type === 'complete_stop' && step.stop.kind === 'dropoff';
  }
  return action.type === step.type;
}

export function findPurchaseRefusal({ purchaseRequest }: Order, purchase: { cost: number } | null): Refusal | null {
  if (purchaseRequest && !purchase) {
    return { code: 'purchase_required', message: 'purchase is required for an order with help_buy' };
  }
  const budget = purchaseRequest?.budget ?? 0;
  if (purchase && purchase.cost > budget) {
    return {
      code: 'purchase_exceeds_budget',
      message: `purchase.cost must be at most ${budget}, received ${purchase.cost}`,
      details: { limit: budget },
    };
  }
  return null;
}

export function findJobActionRefusal(job: Job, action: JobAction<unknown>): Refusal | null {
  const step = getNextJobStep(job);
  if (!step) {
    return { code: 'order_ended', message: `order ${job.order.id} has state ${job.order.state}` };
  }
  if (!matchesStep(action, step)) {
    return {
      code: 'action_out_of_sequence',
      message: `expected ${step.type} at stop ${step.stop.seq}, received ${action.type}`,
    };
  }
  if (action.type === 'arrive' || action.type === 'fail_stop') {
    return null;
  }
  if (action.type === 'complete_stop' && isSignatureRequired(job.order, step.stop) && action.signature === null) {
    return { code: 'signature_required', message: `stop ${step.stop.seq} requires a signature` };
  }
  if (getCashDue(job.order, step.stop) > 0 && !action.isCashCollected) {
    return { code: 'cash_confirmation_required', message: `stop ${step.stop.seq} requires isCashCollected` };
  }
  return action.type === 'pick_up' ? findPurchaseRefusal(job.order, action.purchase) : null;
}

function updateStop(stop: Stop, action: JobAction<string>, occurredAt: EpochMs): Stop {
  if (action.type === 'arrive') {
    return { ...stop, arrivedAt: occurredAt };
  }
  const failure =
    action.type === 'fail_stop' ? { reason: action.reason, note: action.note, photoUrl: action.photo } : null;
  return { ...stop, doneAt: occurredAt, failure };
}

/** The new stop has no `leg`: routing needs the server. */
function addReturnStop(stops: Stop[]): Stop[] {
  const [pickup] = stops;
  const lastStop = stops.at(-1);
  if (!pickup || !lastStop || lastStop.kind === 'return') {
    return stops;
  }
  const returnStop: Stop = {
    ...pickup,
    id: getStopId(pickup.orderId, stops.length),
    seq: stops.length,
    kind: 'return',
    leg: null,
    plannedArrivalAt: lastStop.plannedArrivalAt + STOP_HANDLING_MS,
    arrivedAt: null,
    doneAt: null,
  };
  return [...stops, returnStop];
}

function deriveOrderState(stops: readonly Stop[]): OrderState {
  const currentStop = findCurrentStop(stops);
  if (!currentStop) {
    return 'completed';
  }
  if (currentStop.kind !== 'pickup') {
    return 'in_transit';
  }
  return currentStop.arrivedAt === null ? 'assigned' : 'at_pickup';
}

/**
 * Returns the job after an action for which `findJobActionRefusal` returned null.
 * The server stores the result; the phone applies its unsent actions to the last known job.
 */
export function applyJobAction(job: Job, action: JobAction<string>, occurredAt: EpochMs): Job {
  const currentStop = findCurrentStop(job.stops);
  const updatedStops = job.stops.map((stop) => (stop === currentStop ? updateStop(stop, action, occurredAt) : stop));
  const stops = action.type === 'fail_stop' ? addReturnStop(updatedStops) : updatedStops;
  const state = deriveOrderState(stops);
  const order: Order = {
    ...job.order,
    state,
    stopSummaries: summarizeStops(stops),
    endedAt: state === 'completed' ? occurredAt : null,
  };
  if (action.type === 'pick_up') {
    order.pickedUpAt = occurredAt;
    order.purchase = action.purchase && { cost: action.purchase.cost, receiptUrl: action.purchase.receipt };
  }
  return { order, stops };
}
