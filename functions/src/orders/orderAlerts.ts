import {
  DISMISSIBLE_ORDER_ALERTS,
  getStopId,
  isJobLate,
  JOB_STATES,
  STALE_LOCATION_ALERT_MS,
  UNMATCHED_ALERT_LIFETIME_MS,
  updateAlerts,
  type CallableOutput,
  type Order,
} from '@oriole/domain';
import { FieldValue } from 'firebase-admin/firestore';
import {
  requireData,
  runInTransaction,
  runStaffAction,
  sweepDocuments,
  type CallableRequest,
  type ServerContext,
} from '../core';
import { readOrder, updateOrder } from './orderStore';

function getCurrentStopSeq({ stopSummaries }: Order): number {
  return stopSummaries.findIndex(({ status }) => status === 'pending' || status === 'arrived');
}

async function refreshJobAlerts(context: ServerContext, order: Order): Promise<void> {
  const { collections, clock } = context;
  const { driverId } = order;
  if (driverId === null) {
    return;
  }
  const stopSeq = getCurrentStopSeq(order);
  const [stopSnapshot, locationSnapshot] = await Promise.all([
    collections.stops(order.id).doc(getStopId(order.id, stopSeq)).get(),
    collections.driverLocations.doc(driverId).get(),
  ]);
  const now = clock.now();
  const lastSeenAt = locationSnapshot.data()?.lastSeenAt?.toMillis() ?? 0;
  const conditions = {
    late: isJobLate(order, requireData(stopSnapshot), now),
    stale_location: now - lastSeenAt > STALE_LOCATION_ALERT_MS,
  };
  if (
    conditions.late === order.alerts.includes('late') &&
    conditions.stale_location === order.alerts.includes('stale_location')
  ) {
    return;
  }
  await runInTransaction(context, async (context) => {
    const latestOrder = await readOrder(context, order.id);
    const isSameStep =
      latestOrder.endedAt === null && latestOrder.driverId === driverId && getCurrentStopSeq(latestOrder) === stopSeq;
    if (isSameStep) {
      updateOrder(context, latestOrder, { alerts: updateAlerts(latestOrder.alerts, conditions) });
    }
  });
}

/** Raises and clears `late` and `stale_location` on every running job, and retires old `unmatched` alerts. */
export async function refreshOrderAlerts(context: ServerContext): Promise<void> {
  const { orders } = context.collections;
  const [jobs, oldUnmatchedOrders] = await Promise.all([
    orders.where('state', 'in', JOB_STATES).get(),
    orders
      .where('alerts', 'array-contains', 'unmatched')
      .where('endedAt', '<=', context.clock.now() - UNMATCHED_ALERT_LIFETIME_MS)
      .get(),
  ]);
  await sweepDocuments(jobs.docs, (snapshot) => refreshJobAlerts(context, snapshot.data()));
  await sweepDocuments(oldUnmatchedOrders.docs, ({ ref }) =>
    ref.update({ alerts: FieldValue.arrayRemove('unmatched') }),
  );
}

export async function dismissOrderAlerts(
  context: ServerContext,
  request: CallableRequest<'dismissOrderAlerts'>,
): Promise<CallableOutput<'dismissOrderAlerts'>> {
  await runStaffAction(context, request, async (context) => {
    const order = await readOrder(context, request.input.orderId);
    const dismissedAlerts = order.alerts.filter((alert) => DISMISSIBLE_ORDER_ALERTS.includes(alert));
    updateOrder(context, order, {
      alerts: order.alerts.filter((alert) => !dismissedAlerts.includes(alert)),
    });
    return { targetPath: context.collections.orders.doc(order.id).path, details: { alerts: dismissedAlerts.join() } };
  });
  return null;
}
