import { createJobFixture } from '../../../../test/fixtures/orders';
import { applyJobAction, findJobActionRefusal, getNextJobStep } from './jobProgress';

const arrive = (stopSeq) => ({ type: 'arrive', stopSeq });
const pickUp = (overrides = {}) => ({ type: 'pick_up', isCashCollected: false, purchase: null, ...overrides });
const failStop = (stopSeq) => ({
  type: 'fail_stop',
  stopSeq,
  reason: 'recipient_absent',
  note: '',
  photo: 'images/door',
});
const completeStop = (stopSeq) => ({
  type: 'complete_stop',
  stopSeq,
  isCashCollected: false,
  signerName: '',
  signature: null,
  photo: null,
  position: null,
});
const applyActions = (job, actions) =>
  actions.reduce((current, action, index) => applyJobAction(current, action, index + 1), job);
const ACTIONS_TO_FIRST_DROPOFF = [arrive(0), pickUp(), arrive(1)];

test.each([
  [1, 'at_pickup'],
  [2, 'in_transit'],
  [3, 'in_transit'],
  [4, 'completed'],
])('after %d actions the order is %s', (actionCount, expectedState) => {
  const actions = [...ACTIONS_TO_FIRST_DROPOFF, completeStop(1)].slice(0, actionCount);

  expect(applyActions(createJobFixture(), actions).order.state).toBe(expectedState);
});

test('records occurredAt as the pickup time', () => {
  const job = applyActions(createJobFixture(), [arrive(0)]);

  expect(applyJobAction(job, pickUp(), 12_345).order.pickedUpAt).toBe(12_345);
});

test.each([
  ['a pickup before the arrival', [], pickUp()],
  ['a repeated arrival', [arrive(0)], arrive(0)],
  ['a skipped stop', [arrive(0), pickUp()], arrive(2)],
  ['a failed pickup', [arrive(0)], failStop(0)],
])('refuses %s as out of sequence', (_title, previousActions, action) => {
  const job = applyActions(createJobFixture({}, [{}, {}]), previousActions);

  expect(findJobActionRefusal(job, action)?.code).toBe('action_out_of_sequence');
});

test('refuses any action on a cancelled order', () => {
  expect(findJobActionRefusal(createJobFixture({ state: 'cancelled' }), arrive(0))?.code).toBe('order_ended');
});

test('refuses a drop-off without a signature when podRequired is set', () => {
  const job = applyActions(createJobFixture({ podRequired: true }), ACTIONS_TO_FIRST_DROPOFF);

  expect(findJobActionRefusal(job, completeStop(1))?.code).toBe('signature_required');
});

test('refuses a cash-on-delivery stop without the cash confirmation', () => {
  const job = applyActions(createJobFixture({}, [{ codAmount: 500 }]), ACTIONS_TO_FIRST_DROPOFF);

  expect(findJobActionRefusal(job, completeStop(1))?.code).toBe('cash_confirmation_required');
});

test('refuses a cash-fare pickup without the cash confirmation', () => {
  const job = applyActions(createJobFixture({ paymentMethod: 'cash' }), [arrive(0)]);

  expect(findJobActionRefusal(job, pickUp())?.code).toBe('cash_confirmation_required');
});

test('refuses a purchase above the budget', () => {
  const job = applyActions(createJobFixture({ purchaseRequest: { items: 'Rice', budget: 1000 } }), [arrive(0)]);

  expect(findJobActionRefusal(job, pickUp({ purchase: { cost: 1001, receipt: 'images/receipt' } }))?.code).toBe(
    'purchase_exceeds_budget',
  );
});

test('adds one return stop however many drop-offs fail', () => {
  const job = applyActions(createJobFixture({}, [{}, {}]), [
    ...ACTIONS_TO_FIRST_DROPOFF,
    failStop(1),
    arrive(2),
    failStop(2),
  ]);

  expect(job.stops.map(({ kind }) => kind)).toEqual(['pickup', 'dropoff', 'dropoff', 'return']);
});

test('sends the driver back to the pickup address after a failed last drop-off', () => {
  const job = applyActions(createJobFixture(), [...ACTIONS_TO_FIRST_DROPOFF, failStop(1)]);

  expect(getNextJobStep(job)).toMatchObject({ type: 'arrive', stop: { kind: 'return', title: 'Building 0' } });
});
