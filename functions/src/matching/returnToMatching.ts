import {
  canReturnToMatching,
  DomainError,
  excludeDriver,
  isActiveState,
  summarizeStops,
  updateAlerts,
  type CallableOutput,
  type Job,
  type OrderEvent,
} from '@oriole/domain';
import {
  awaitReads,
  runInTransaction,
  runStaffAction,
  type CallableRequest,
  type ServerContext,
  type TransactionContext,
} from '../core';
import { readDriver, releaseDriver } from '../jobs/driverAssignment';
import { notifyUser } from '../notifications/notifyUser';
import { isActionRecorded, readJob, recordEvent, saveStop, updateOrder } from '../orders/orderStore';
import { resumeMatching } from './advanceMatching';
import { requireMatchingState, saveMatchingState } from './matchingStore';

/** Starts a new matching attempt without the current driver, whose id it returns. */
async function returnToMatching(
  context: TransactionContext,
  { order, stops }: Job,
  event: Pick<OrderEvent, 'id' | 'type' | 'actorId' | 'releaseReason'>,
): Promise<string> {
  const { driverId } = order;
  if (!isActiveState(order.state)) {
    throw new DomainError('order_ended', `order ${order.id} has state ${order.state}`);
  }
  if (driverId === null) {
    throw new DomainError('job_not_assigned', `order ${order.id} has no driver`);
  }
  if (!canReturnToMatching(order.state)) {
    throw new DomainError('job_already_picked_up', `order ${order.id} has state ${order.state}`);
  }
  const [state, driver] = await awaitReads([requireMatchingState(context, order.id), readDriver(context, driverId)]);
  const now = context.clock.now();

  const resetStops = stops.map((stop) => (stop.kind === 'pickup' ? { ...stop, leg: null, arrivedAt: null } : stop));
  resetStops.filter(({ kind }) => kind === 'pickup').forEach((pickup) => saveStop(context, pickup));
  updateOrder(context, order, {
    state: 'matching',
    driverId: null,
    driver: null,
    driverEarning: null,
    assignedAt: null,
    matchingAttempt: order.matchingAttempt + 1,
    matchingStartedAt: now,
    stopSummaries: summarizeStops(resetStops),
    alerts: updateAlerts(order.alerts, { late: false, stale_location: false, driver_suspended: false }),
  });
  saveMatchingState(context, excludeDriver(state, driverId, now));
  releaseDriver(context, driver);
  recordEvent(context, order.id, { ...event, receivedAt: now });
  notifyUser(context, order.customerId, { type: 'order_rematching', order, createdAt: now });
  return driverId;
}

export async function releaseJob(
  context: ServerContext,
  { input, user }: CallableRequest<'releaseJob'>,
): Promise<CallableOutput<'releaseJob'>> {
  await runInTransaction(context, async (context) => {
    const [isReplay, job] = await awaitReads([isActionRecorded(context, input, user), readJob(context, input.orderId)]);
    if (isReplay) {
      return;
    }
    if (job.order.driverId !== user.id) {
      throw new DomainError('job_not_assigned', `order ${input.orderId} is not assigned to driver ${user.id}`);
    }
    const event = { id: input.actionId, type: 'released', actorId: user.id, releaseReason: input.reason } as const;
    await returnToMatching(context, job, event);
  });
  await resumeMatching(context, input.orderId);
  return null;
}

export async function rematchOrder(
  context: ServerContext,
  request: CallableRequest<'rematchOrder'>,
): Promise<CallableOutput<'rematchOrder'>> {
  const { input, user } = request;
  await runStaffAction(context, request, async (context) => {
    const job = await readJob(context, input.orderId);
    const event = { id: input.actionId, type: 'rematched', actorId: user.id } as const;
    const driverId = await returnToMatching(context, job, event);
    notifyUser(context, driverId, { type: 'job_removed', order: job.order, createdAt: context.clock.now() });
    return { targetPath: context.collections.orders.doc(input.orderId).path, details: { driverId } };
  });
  await resumeMatching(context, input.orderId);
  return null;
}
