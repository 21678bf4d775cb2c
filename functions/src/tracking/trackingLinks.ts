import { DAY_MS, DomainError, isActiveState, MAX_SCHEDULE_LEAD_MS, type CallableOutput } from '@oriole/domain';
import { Timestamp } from 'firebase-admin/firestore';
import { randomBytes } from 'node:crypto';
import {
  getCollection,
  requireData,
  type CallableRequest,
  type Collection,
  type Expiring,
  type ServerContext,
} from '../core';
import { requireCustomer } from '../orders/orderStore';

const TOKEN_BYTE_COUNT = 16;
const LINK_RETENTION_MS = MAX_SCHEDULE_LEAD_MS + 30 * DAY_MS;

/** `trackingLinks/{token}`. No client can read it. */
export interface TrackingLink {
  orderId: string;
  stopSeq: number;
}

export function getTrackingLinks({ firestore }: ServerContext): Collection<Expiring<TrackingLink>> {
  return getCollection(firestore, 'trackingLinks');
}

/** Returns the drop-off's existing link when it has one. */
export async function createTrackingLink(
  context: ServerContext,
  { input: { orderId, stopSeq }, user }: CallableRequest<'createTrackingLink'>,
): Promise<CallableOutput<'createTrackingLink'>> {
  const links = getTrackingLinks(context);
  const [orderSnapshot, existingLinks] = await Promise.all([
    context.collections.orders.doc(orderId).get(),
    links.where('orderId', '==', orderId).get(),
  ]);
  const order = requireData(orderSnapshot);
  requireCustomer(order, user);
  if (order.stopSummaries[stopSeq]?.kind !== 'dropoff') {
    throw new DomainError('not_found', `order ${orderId} has no drop-off with stopSeq ${stopSeq}`);
  }
  if (!isActiveState(order.state)) {
    throw new DomainError('order_ended', `order ${orderId} has state ${order.state}`);
  }
  const existingLink = existingLinks.docs.find((link) => link.data().stopSeq === stopSeq);
  if (existingLink) {
    return { token: existingLink.id };
  }
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('hex');
  const deleteAt = Timestamp.fromMillis(context.clock.now() + LINK_RETENTION_MS);
  await links.doc(token).create({ orderId, stopSeq, deleteAt });
  return { token };
}
