import { getPromoId, getWalletId } from '@oriole/domain';
import { getAdminContext, listData, requireData, SAMPLE_MARKET } from '../harness';

interface Identified {
  id: string;
}

const { collections } = getAdminContext();

export async function getOrder(orderId: string) {
  return requireData(await collections.orders.doc(orderId).get());
}

export async function listOrders() {
  return listData(await collections.orders.get());
}

export async function listStops(orderId: string) {
  return listData(await collections.stops(orderId).orderBy('seq').get());
}

export async function listProofs(orderId: string) {
  return listData(await collections.proofs(orderId).get());
}

export async function listEvents(orderId: string) {
  return listData(await collections.orderEvents(orderId).orderBy('receivedAt').get());
}

export async function getDriver({ id }: Identified) {
  return requireData(await collections.drivers.doc(id).get());
}

export async function getLocation({ id }: Identified) {
  return requireData(await collections.driverLocations.doc(id).get());
}

export async function getPromo(code = 'SAVE20') {
  return requireData(await collections.promos.doc(getPromoId(SAMPLE_MARKET.id, code)).get());
}

export async function getBalance({ id }: Identified) {
  return (await collections.wallets.doc(getWalletId(id, SAMPLE_MARKET.currency)).get()).data()?.balance ?? 0;
}

function listAmounts(postings: { type: string; amount: number; createdAt: number }[]) {
  return postings
    .toSorted((first, second) => first.createdAt - second.createdAt)
    .map(({ type, amount }) => [type, amount]);
}

/** `[type, amount]` of each wallet transaction of the order, oldest first. */
export async function listWalletPostings(orderId: string) {
  return listAmounts(listData(await collections.walletTransactions.where('orderId', '==', orderId).get()));
}

/** `[type, amount]` of each ledger entry of the driver, oldest first. */
export async function listLedgerPostings({ id }: Identified) {
  return listAmounts(listData(await collections.driverLedgerEntries(id).get()));
}

export async function listNotificationTypes({ id }: Identified) {
  return listData(await collections.notifications(id).orderBy('createdAt').get()).map(({ type }) => type);
}

/** Every offer that the driver ever got, oldest first. */
export async function listOffers({ id }: Identified) {
  const offers = listData(await collections.offers.where('driverId', '==', id).get());
  return offers.toSorted((first, second) => first.sentAt - second.sentAt);
}

export async function listOfferResults(driver: Identified) {
  return (await listOffers(driver)).map(({ result }) => result);
}

export async function getPendingOffer(driver: Identified) {
  const offer = (await listOffers(driver)).find(({ result }) => result === 'pending');
  if (!offer) {
    throw new Error(`driver ${driver.id} has no pending offer`);
  }
  return offer;
}
