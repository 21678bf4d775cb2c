import { randomUUID } from 'node:crypto';
import { getErrorCode, getNextJobStep, type Booking, type BookingStop, type JobAction } from '@oriole/domain';
import type { DriverOptions } from '../../dev/seed/drivers';
import { createJobAction } from '../../dev/simulators/jobActions';
import {
  createBookingFixture,
  createCustomer,
  createDriver,
  createStopFixture,
  estimateTotal,
  getAdminContext,
  getServerTime,
  offsetPosition,
  placeOrder,
  SAMPLE_MARKET,
  SAMPLE_PLACES,
  type SignedInUser,
} from '../harness';
import { readMarket } from '../../functions/src/core';
import { getOrder, getPendingOffer, listStops } from './storedData';

export const INITIAL_BALANCE = 100_000;

export interface JobFixture {
  customer: SignedInUser;
  driver: SignedInUser;
  orderId: string;
}

export function createFundedCustomer() {
  return createCustomer({ balance: INITIAL_BALANCE });
}

/** An online van driver `distanceM` west of the default pickup. */
export function createDriverAt(distanceM: number, options: DriverOptions = {}) {
  return createDriver({ position: offsetPosition(SAMPLE_PLACES.pickup, distanceM, 270), ...options });
}

/** The default pickup, then one drop-off for each entry of `dropoffs`, at most two. */
export function createStops(...dropoffs: Partial<BookingStop>[]) {
  const places = [SAMPLE_PLACES.firstDropoff, SAMPLE_PLACES.secondDropoff];
  const dropoffStops = dropoffs.map((overrides, index) => createStopFixture(places[index % 2]!, overrides));
  return [createStopFixture(SAMPLE_PLACES.pickup), ...dropoffStops];
}

export async function createOrderInput(overrides: Partial<Booking> = {}) {
  const booking = createBookingFixture(overrides);
  return { orderId: randomUUID(), booking, expectedTotal: await estimateTotal(booking) };
}

export async function acceptPendingOffer(driver: SignedInUser) {
  return driver.api.acceptOffer({ offerId: (await getPendingOffer(driver)).id });
}

export async function declinePendingOffer(driver: SignedInUser) {
  return driver.api.declineOffer({ offerId: (await getPendingOffer(driver)).id });
}

/** An order in `matching`, with a pending offer to `driver`. */
export async function createOfferedOrder(overrides: Partial<Booking> = {}): Promise<JobFixture> {
  const [customer, driver] = await Promise.all([createFundedCustomer(), createDriverAt(300)]);
  return { customer, driver, orderId: await placeOrder(customer, overrides) };
}

/** An order in `assigned`, after `stepCount` steps of its driver. */
export async function startJob(overrides: Partial<Booking> = {}, stepCount = 0): Promise<JobFixture> {
  const job = await createOfferedOrder(overrides);
  await acceptPendingOffer(job.driver);
  await performSteps(job, stepCount);
  return job;
}

/** The `stepCount` that brings a job to each point. */
export const STEP_COUNTS = { assigned: 0, atPickup: 1, pickedUp: 2, atFirstDropoff: 3, completed: Infinity };

export function createActionInput({ orderId }: JobFixture, action: JobAction, occurredAt = getServerTime()) {
  return { actionId: randomUUID(), orderId, occurredAt, action };
}

export function submitAction(job: JobFixture, action: JobAction, occurredAt?: number) {
  return job.driver.api.submitJobAction(createActionInput(job, action, occurredAt));
}

/** Takes the job's next steps as a careful driver would, and stops early when the order ends. */
export async function performSteps(job: JobFixture, stepCount: number): Promise<void> {
  const market = await readMarket(getAdminContext(), SAMPLE_MARKET.id);
  for (let stepIndex = 0; stepIndex < stepCount; stepIndex += 1) {
    const [order, stops] = await Promise.all([getOrder(job.orderId), listStops(job.orderId)]);
    const step = getNextJobStep({ order, stops });
    if (!step) {
      return;
    }
    await submitAction(job, createJobAction(step, order, market));
  }
}

type CompleteStopAction = Extract<JobAction, { type: 'complete_stop' }>;

/** Completes a drop-off with no proof and no cash, unless `overrides` has them. */
export function createCompleteStop(stopSeq: number, overrides: Partial<CompleteStopAction> = {}): CompleteStopAction {
  const emptyProof = { signerName: '', signature: null, photo: null, position: null };
  return { type: 'complete_stop', stopSeq, isCashCollected: false, ...emptyProof, ...overrides };
}

export function cancelAsStaff(staff: SignedInUser, orderId: string, terms = { refundAmount: 0, driverPay: 0 }) {
  return staff.api.cancelOrderAsStaff({ actionId: randomUUID(), orderId, reason: 'Sender asked by phone', ...terms });
}

/** Waits for concurrent calls, and returns `succeeded` or the error code of each. */
export async function listOutcomes(calls: Promise<unknown>[]) {
  const results = await Promise.allSettled(calls);
  return results.map((result) => (result.status === 'fulfilled' ? 'succeeded' : getErrorCode(result.reason)));
}
