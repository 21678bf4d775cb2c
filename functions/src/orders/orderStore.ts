import {
  canTransition,
  DomainError,
  getStopId,
  type Job,
  type Order,
  type OrderEvent,
  type Stop,
  type User,
} from '@oriole/domain';
import type { DocumentReference } from 'firebase-admin/firestore';
import { requireData, type ServerContext, type TransactionContext } from '../core';

/** An order ends once, so the event that ends it has a fixed id. */
export const ENDED_EVENT_ID = 'ended';

export async function readOrder({ transaction, collections }: TransactionContext, orderId: string): Promise<Order> {
  return requireData(await transaction.get(collections.orders.doc(orderId)));
}

function listStopReferences({ collections }: ServerContext, { id, stopSummaries }: Order): DocumentReference<Stop>[] {
  return stopSummaries.map((_, seq) => collections.stops(id).doc(getStopId(id, seq)));
}

export async function fetchStops(context: ServerContext, order: Order): Promise<Stop[]> {
  const snapshots = await context.firestore.getAll(...listStopReferences(context, order));
  return snapshots.map((snapshot) => requireData(snapshot) as Stop);
}

/** Reads the stops by id, which locks only those documents. A query would lock an index range. */
export async function readJob(context: TransactionContext, orderId: string): Promise<Job> {
  const order = await readOrder(context, orderId);
  return { order, stops: (await context.transaction.getAll(...listStopReferences(context, order))).map(requireData) };
}

/** True once the customer's account deletion has erased the order's personal data. */
export function isCustomerErased({ pickupPosition }: Order): boolean {
  return pickupPosition === null;
}

export function requireCustomer(order: Order, user: User): void {
  if (order.customerId !== user.id) {
    throw new DomainError('permission_denied', `order ${order.id} does not belong to user ${user.id}`);
  }
}

/** The only way to change a stored order, so that no handler can make a transition that the domain forbids. */
export function updateOrder(
  { transaction, collections }: TransactionContext,
  order: Order,
  changes: Partial<Order>,
): Order {
  const updatedOrder = { ...order, ...changes };
  if (updatedOrder.state !== order.state && !canTransition(order.state, updatedOrder.state)) {
    throw new Error(`order ${order.id} cannot go from state ${order.state} to ${updatedOrder.state}`);
  }
  transaction.set(collections.orders.doc(order.id), changes, { mergeFields: Object.keys(changes) });
  return updatedOrder;
}

export function saveStop({ transaction, collections }: TransactionContext, stop: Stop): void {
  transaction.set(collections.stops(stop.orderId).doc(stop.id), stop);
}

/** A repeated event id fails the commit. */
export function recordEvent(
  { transaction, collections }: TransactionContext,
  orderId: string,
  event: Pick<OrderEvent, 'id' | 'type' | 'receivedAt'> & Partial<OrderEvent>,
): void {
  const defaults = { actorId: null, stopSeq: null, occurredAt: event.receivedAt };
  transaction.create(collections.orderEvents(orderId).doc(event.id), { ...defaults, ...event });
}

/** True when the user's action is already among the order's events. Refuses another user's action id. */
export async function isActionRecorded(
  { transaction, collections }: TransactionContext,
  { orderId, actionId }: { orderId: string; actionId: string },
  user: User,
): Promise<boolean> {
  const event = (await transaction.get(collections.orderEvents(orderId).doc(actionId))).data();
  if (event && event.actorId !== user.id) {
    throw new DomainError('permission_denied', `actionId ${actionId} belongs to another user`);
  }
  return event !== undefined;
}
