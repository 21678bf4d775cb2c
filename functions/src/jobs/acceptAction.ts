import {
  applyJobAction,
  convertActionImages,
  findCurrentStop,
  getJobActionMovements,
  isImplausibleTimestamp,
  isJobLate,
  SECOND_MS,
  updateAlerts,
  type EpochMs,
  type ImagePath,
  type Job,
  type JobAction,
  type NotificationType,
  type OrderAlert,
  type OrderEventType,
  type Stop,
} from '@oriole/domain';
import type { TransactionContext } from '../core';
import { notifyUser } from '../notifications/notifyUser';
import { postMovements } from '../orders/orderMoney';
import { recordEvent, saveStop, updateOrder } from '../orders/orderStore';
import { completeOrder, readPayee } from './completeOrder';
import { storeActionImage, type JobSubmission } from './jobSubmission';

const EVENT_TYPES: Record<JobAction['type'], OrderEventType> = {
  arrive: 'arrived',
  pick_up: 'picked_up',
  complete_stop: 'stop_completed',
  fail_stop: 'stop_failed',
};

function getNotificationType(action: JobAction<unknown>, isLastAction: boolean): NotificationType | null {
  switch (action.type) {
    case 'arrive':
      return action.stopSeq === 0 ? 'driver_at_pickup' : null;
    case 'pick_up':
      return 'picked_up';
    case 'complete_stop':
      return isLastAction ? 'order_completed' : 'stop_completed';
    case 'fail_stop':
      return 'stop_failed';
  }
}

function storeProof(context: TransactionContext, stop: Stop, action: JobAction<ImagePath>, capturedAt: EpochMs): void {
  if (action.type !== 'complete_stop' || !(action.signature || action.photo || action.signerName)) {
    return;
  }
  context.transaction.create(context.collections.proofs(stop.orderId).doc(stop.id), {
    id: stop.id,
    stopId: stop.id,
    signerName: action.signerName,
    signatureUrl: action.signature,
    photoUrl: action.photo,
    capturedAt,
    lat: action.position?.lat ?? null,
    lng: action.position?.lng ?? null,
  });
}

function routeReturnStop({ marketDatasets }: TransactionContext, { order, stops }: Job, returnStop: Stop): Stop {
  const [leg = null] = marketDatasets.getDataset(order.marketId).planApproaches(stops.slice(-1), returnStop);
  return { ...returnStop, leg, plannedArrivalAt: returnStop.plannedArrivalAt + (leg?.durationS ?? 0) * SECOND_MS };
}

function getAlertsAfterAction(
  job: Job,
  nextStop: Stop | null,
  { occurredAt, receivedAt }: JobSubmission,
): OrderAlert[] {
  const { order, stops } = job;
  const stepTimes = stops.flatMap(({ arrivedAt, doneAt }) => [arrivedAt ?? 0, doneAt ?? 0]);
  const previousStepAt = Math.max(order.assignedAt ?? 0, ...stepTimes);
  return updateAlerts(order.alerts, {
    late: nextStop !== null && isJobLate(order, nextStop, receivedAt),
    ...(isImplausibleTimestamp(occurredAt, previousStepAt, receivedAt) && { implausible_timestamp: true }),
  });
}

/** Stores an action that no rule refuses, with its proof, money, event and notification. `stop` is the current one. */
export async function acceptAction(
  context: TransactionContext,
  submission: JobSubmission,
  job: Job,
  stop: Stop,
): Promise<void> {
  const { actionId, driverId, occurredAt, receivedAt } = submission;
  const { order } = job;
  const isLastAction = submission.action.type === 'complete_stop' && stop === job.stops.at(-1);
  const payee = isLastAction ? await readPayee(context, driverId, order) : null;

  const action = await convertActionImages(submission.action, ({ image }, role) => {
    if (!image) {
      throw new Error(`action ${actionId} was accepted with an invalid ${role}`);
    }
    return storeActionImage(context, submission, order, image);
  });
  const applied = applyJobAction(job, action, occurredAt);
  const stops = applied.stops.map((appliedStop) =>
    appliedStop.seq < job.stops.length ? appliedStop : routeReturnStop(context, job, appliedStop),
  );
  const nextStop = findCurrentStop(stops);

  stops.filter((newStop) => !job.stops.includes(newStop)).forEach((changedStop) => saveStop(context, changedStop));
  storeProof(context, stop, action, occurredAt);
  const movements = getJobActionMovements(order, stop, action);
  const updatedOrder = {
    ...applied.order,
    ...postMovements(context, order, movements, { eventId: actionId, createdAt: receivedAt }),
    alerts: getAlertsAfterAction(job, nextStop, submission),
  };
  const completion = payee ? completeOrder(context, submission, updatedOrder, payee) : {};
  updateOrder(context, order, { ...updatedOrder, ...completion });

  const event = { id: actionId, type: EVENT_TYPES[action.type], actorId: driverId, stopSeq: stop.seq };
  recordEvent(context, order.id, { ...event, occurredAt, receivedAt });
  const type = getNotificationType(action, isLastAction);
  if (type) {
    notifyUser(context, order.customerId, { type, order, stopSeq: stop.seq, createdAt: receivedAt });
  }
}
