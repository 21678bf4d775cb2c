import { randomUUID } from 'node:crypto';
import { collectionPaths, getNextJobStep, getWalletId, type Booking, type Driver, type Order } from '@oriole/domain';
import { doc, serverTimestamp, setDoc } from 'firebase/firestore';
import { createJobAction } from '../../../../dev/simulators/jobActions';
import {
  connectClientApp,
  getAdminContext,
  getServerTime,
  listData,
  offsetPosition,
  placeOrder,
  requireData,
  SAMPLE_MARKET,
  SAMPLE_PLACES,
  type SignedInUser,
} from '../../../../test/harness';
import { readMarket } from '../../core';

export const NEAR_PICKUP = offsetPosition(SAMPLE_PLACES.pickup, 400, 45);
export const BANK_ACCOUNT = { bankName: 'Harbour Bank', accountName: 'Zelda Quill', accountNumber: '5550001234' };

const { collections } = getAdminContext();

export async function readOrder(orderId: string): Promise<Order> {
  return requireData(await collections.orders.doc(orderId).get());
}

export async function readDriver({ id }: SignedInUser): Promise<Driver> {
  return requireData(await collections.drivers.doc(id).get());
}

export async function readBalance({ id }: SignedInUser): Promise<number> {
  return (await collections.wallets.doc(getWalletId(id, SAMPLE_MARKET.currency)).get()).data()?.balance ?? 0;
}

export async function listNotificationTypes({ id }: SignedInUser): Promise<string[]> {
  return listData(await collections.notifications(id).orderBy('createdAt').get()).map(({ type }) => type);
}

export async function listOfferResults({ id }: SignedInUser): Promise<string[]> {
  return listData(await collections.offers.where('driverId', '==', id).get()).map(({ result }) => result);
}

/** `driver` must be online near the pickup. Returns the order's id. */
export async function assignOrder(customer: SignedInUser, driver: SignedInUser, booking: Partial<Booking> = {}) {
  const orderId = await placeOrder(customer, booking);
  const offers = await collections.offers.where('orderId', '==', orderId).where('driverId', '==', driver.id).get();
  await driver.api.acceptOffer({ offerId: offers.docs[0].id });
  return orderId;
}

export async function finishJob(driver: SignedInUser, orderId: string): Promise<void> {
  const order = await readOrder(orderId);
  const step = getNextJobStep({ order, stops: listData(await collections.stops(orderId).orderBy('seq').get()) });
  if (step) {
    const action = createJobAction(step, order, await readMarket({ collections }, order.marketId));
    await driver.api.submitJobAction({ actionId: randomUUID(), orderId, occurredAt: getServerTime(), action });
    await finishJob(driver, orderId);
  }
}

export async function completeOrder(customer: SignedInUser, driver: SignedInUser, booking: Partial<Booking> = {}) {
  const orderId = await assignOrder(customer, driver, booking);
  await finishJob(driver, orderId);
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
  const { driverId } = await readOrder(orderId);
  const id = randomUUID();
  const message = { id, orderId, senderId: sender.id, driverId, text, sentAt: serverTimestamp() };
  await setDoc(doc(firestore, collectionPaths.messages(orderId), id), message);
}
