import { randomUUID } from 'node:crypto';
import { collectionPaths, type Booking } from '@oriole/domain';
import { doc, serverTimestamp, setDoc } from 'firebase/firestore';
import {
  connectClientApp,
  getAdminContext,
  offsetPosition,
  placeOrder,
  SAMPLE_MARKET,
  SAMPLE_PLACES,
  type SignedInUser,
} from '../harness';
import { acceptPendingOffer, performSteps, STEP_COUNTS, type JobFixture } from './orderScenarios';
import { getOrder } from './storedData';

export const NEAR_PICKUP = offsetPosition(SAMPLE_PLACES.pickup, 400, 45);
export const BANK_ACCOUNT = { bankName: 'Harbour Bank', accountName: 'Zelda Quill', accountNumber: '5550001234' };

const { collections } = getAdminContext();

/** `driver` must be online near the pickup. Returns the order's id. */
export async function assignOrder(customer: SignedInUser, driver: SignedInUser, booking: Partial<Booking> = {}) {
  const orderId = await placeOrder(customer, booking);
  await acceptPendingOffer(driver);
  return orderId;
}

export function finishJob(job: JobFixture): Promise<void> {
  return performSteps(job, STEP_COUNTS.completed);
}

export async function completeOrder(customer: SignedInUser, driver: SignedInUser, booking: Partial<Booking> = {}) {
  const orderId = await assignOrder(customer, driver, booking);
  await finishJob({ customer, driver, orderId });
  return orderId;
}

export function requestWithdrawal({ api }: SignedInUser, amount: number, transactionId: string = randomUUID()) {
  return api.requestWithdrawal({ transactionId, marketId: SAMPLE_MARKET.id, amount, bankAccount: BANK_ACCOUNT });
}

export function startBankTransfer({ api }: SignedInUser, amount: number) {
  return api.createTopUp({ transactionId: randomUUID(), marketId: SAMPLE_MARKET.id, amount, method: 'bank_transfer' });
}

/** Gives the sample market a rounding unit of whole currency units, as Taipei has. */
export async function roundToWholeUnits(): Promise<void> {
  await collections.markets.doc(SAMPLE_MARKET.id).update({ roundingUnit: 100 });
}

/** Writes a chat message as the sender's app does, under the security rules. */
export async function sendChatMessage(sender: SignedInUser, orderId: string, text: string): Promise<void> {
  const { firestore } = await connectClientApp(sender);
  const { driverId } = await getOrder(orderId);
  const id = randomUUID();
  const message = { id, orderId, senderId: sender.id, driverId, text, sentAt: serverTimestamp() };
  await setDoc(doc(firestore, collectionPaths.messages(orderId), id), message);
}
