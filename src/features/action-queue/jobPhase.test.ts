import { createJobFixture } from '../../../test/fixtures/orders';
import { getJobPhase } from './jobPhase';
import { EMPTY_QUEUE_STATE, withoutClosedJob, withRefusedAction, withServerJob, type QueuedAction } from './queueState';

const job = createJobFixture();
const orderId = job.order.id;
const activeState = withServerJob(EMPTY_QUEUE_STATE, job);
const arrival: QueuedAction = {
  id: 'arrival',
  orderId,
  orderReference: job.order.reference,
  stopTitle: 'Building 0',
  occurredAt: 1,
  action: { type: 'arrive', stopSeq: 0 },
};

test('is loading until the accepted job arrives', () => {
  expect(getJobPhase(EMPTY_QUEUE_STATE, orderId).kind).toBe('loading');
});

test('opens the stored job although the cached driver has none', () => {
  expect(getJobPhase(activeState, null).kind).toBe('active');
});

test('does not reopen a closed job from a stale cache', () => {
  const state = withServerJob({ ...EMPTY_QUEUE_STATE, closedOrderId: orderId }, job);

  expect(getJobPhase(state, orderId).kind).toBe('idle');
});

test('keeps a cancellation when a stale cache reports the job as active', () => {
  const cancelledState = withServerJob(activeState, createJobFixture({ state: 'cancelled' }));

  expect(getJobPhase(withServerJob(cancelledState, job), orderId)).toMatchObject({ outcome: 'cancelled' });
});

test('reports completion when the stops arrive before the order', () => {
  const stops = job.stops.map((stop) => ({ ...stop, arrivedAt: 1, doneAt: 2 }));

  expect(getJobPhase(withServerJob(activeState, { ...job, stops }), orderId)).toMatchObject({ outcome: 'completed' });
});

test('reopens a closed job when one of its actions is refused', () => {
  const closedState = { ...activeState, closedOrderId: orderId, unsentActions: [arrival] };

  expect(getJobPhase(withRefusedAction(closedState, arrival, 'invalid_input'), orderId).kind).toBe('active');
});

test('erases the contact details of a closed job with nothing left to send', () => {
  expect(withoutClosedJob({ ...activeState, closedOrderId: orderId }).serverJob).toBeNull();
});
