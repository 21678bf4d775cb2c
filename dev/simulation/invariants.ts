import { isActiveState, type OrderEventType } from '@oriole/domain';
import type { FinalData } from './finalData';
import { findMoneyViolations } from './moneyInvariants';
import { SIMULATION_PROMOS } from './orderPlans';

const JOB_ENDING_EVENT_TYPES: OrderEventType[] = ['released', 'rematched', 'cancelled', 'completed'];

// The last `stop_completed` shares its commit with `completed`, so that type has no defined position.
const DRIVER_STEP_EVENT_TYPES: OrderEventType[] = ['arrived', 'picked_up', 'stop_failed'];

function* checkOrdersEnded(
  { orders, offers, drivers, matchingPaths }: FinalData,
  orderCount: number,
): Generator<string> {
  if (orders.length !== orderCount) {
    yield `${orders.length} orders are stored, expected ${orderCount}`;
  }
  yield* orders.filter(({ state }) => isActiveState(state)).map(({ id, state }) => `order ${id} is still ${state}`);
  yield* offers.filter(({ result }) => result === 'pending').map(({ id }) => `offer ${id} is still pending`);
  yield* drivers.filter(({ activeOrderId }) => activeOrderId).map(({ userId }) => `driver ${userId} still has a job`);
  yield* matchingPaths.map((path) => `${path} still exists`);
}

/** Replays all events in commit order, tracking who holds which order. */
function* checkAssignments({ events }: FinalData): Generator<string> {
  const driverIdsByOrderId = new Map<string, string | null>();
  for (const { parentId: orderId, type, actorId } of events) {
    const holderId = driverIdsByOrderId.get(orderId);
    if (type === 'assigned') {
      if (holderId) {
        yield `order ${orderId} had two drivers, ${holderId} and ${actorId}`;
      }
      if ([...driverIdsByOrderId.values()].includes(actorId)) {
        yield `driver ${actorId} accepted order ${orderId} while holding another`;
      }
      driverIdsByOrderId.set(orderId, actorId);
    } else if (JOB_ENDING_EVENT_TYPES.includes(type)) {
      driverIdsByOrderId.delete(orderId);
    } else if (DRIVER_STEP_EVENT_TYPES.includes(type) && holderId !== actorId) {
      yield `driver ${actorId} recorded ${type} on order ${orderId} without holding it`;
    }
  }
}

function* checkPromoCounts({ orders, promos }: FinalData): Generator<string> {
  for (const { code, usesLeft: initialUses, perUserLimit } of SIMULATION_PROMOS) {
    const promo = promos.find((candidate) => candidate.code === code);
    const userIds = orders
      .filter(({ promoCode, state }) => promoCode === code && state === 'completed')
      .map(({ customerId }) => customerId);
    if (promo?.useCount !== userIds.length || promo.usesLeft !== initialUses - userIds.length || promo.usesLeft < 0) {
      yield `promo ${code} has useCount ${promo?.useCount} and usesLeft ${promo?.usesLeft} after ${userIds.length} uses`;
    }
    for (const userId of new Set(userIds)) {
      if (userIds.filter((id) => id === userId).length > perUserLimit) {
        yield `user ${userId} used promo ${code} more than ${perUserLimit} times`;
      }
    }
  }
}

function* checkProofs({ orders, stops, proofs, imagePaths }: FinalData): Generator<string> {
  const orderIdsWithProof = new Set(orders.filter(({ podRequired }) => podRequired).map(({ id }) => id));
  const signaturePaths = new Map(proofs.map(({ stopId, signatureUrl }) => [stopId, signatureUrl]));
  for (const { id, orderId, kind, doneAt, failure } of stops) {
    const needsSignature = orderIdsWithProof.has(orderId) && kind !== 'pickup' && doneAt !== null && !failure;
    if (needsSignature && !imagePaths.has(signaturePaths.get(id) ?? '')) {
      yield `stop ${id} was completed without a stored signature`;
    }
    if (failure && !imagePaths.has(failure.photoUrl ?? '')) {
      yield `stop ${id} failed without a stored photo`;
    }
  }
}

export function findViolations(data: FinalData, orderCount: number): string[] {
  return [
    ...checkOrdersEnded(data, orderCount),
    ...checkAssignments(data),
    ...findMoneyViolations(data),
    ...checkPromoCounts(data),
    ...checkProofs(data),
  ];
}
