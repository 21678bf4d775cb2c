import {
  createMatchingState,
  DomainError,
  findBookingRefusal,
  getPlacementMovements,
  getWalletId,
  throwIfRefused,
  type CallableOutput,
  type Order,
} from '@oriole/domain';
import {
  readDocuments,
  readMarketCatalog,
  runInTransaction,
  type CallableRequest,
  type ServerContext,
  type TransactionContext,
} from '../core';
import { resumeMatching } from '../matching/advanceMatching';
import type { MatchingRound } from '../matching/matchingRound';
import { saveMatchingState } from '../matching/matchingStore';
import { debitWallet } from '../wallet/walletLedger';
import { buildOrder, getFirstRoundAt, type Placement } from './buildOrder';
import { recordEvent, requireCustomer, saveStop } from './orderStore';
import { readUsablePromo, reservePromoUse } from './promoUses';

interface PlacedOrder {
  order: Order;
  /** Absent for a scheduled order and for a replay. */
  firstRound?: MatchingRound;
}

/** Returns the new order, or the stored one when a concurrent request with the same id committed first. */
async function placeOrder(
  context: TransactionContext,
  placement: Placement,
  expectedTotal: number,
): Promise<PlacedOrder> {
  const { transaction, collections } = context;
  const { orderId, booking, customer, catalog, now } = placement;
  const { currency } = catalog.market;
  const [storedOrder, storedCustomer, storedWallet] = await readDocuments(
    context,
    collections.orders.doc(orderId),
    // Account deletion requires that no order is active, so the two transactions must conflict.
    collections.users.doc(customer.id),
    collections.wallets.doc(getWalletId(customer.id, currency)),
  );
  if (storedOrder) {
    return { order: storedOrder };
  }
  if (storedCustomer?.status !== 'active') {
    throw new DomainError('account_deleted', `user ${customer.id} is deleted`);
  }
  const promoUser = booking.promoCode
    ? { marketId: booking.marketId, code: booking.promoCode, phone: customer.phone }
    : null;
  const { order, stops } = buildOrder(placement, promoUser && (await readUsablePromo(context, promoUser, transaction)));
  if (order.total !== expectedTotal) {
    throw new DomainError('price_changed', `total is ${order.total}, expectedTotal is ${expectedTotal}`, {
      total: order.total,
    });
  }

  const wallet = storedWallet ?? { userId: customer.id, currency, balance: 0 };
  for (const { type, amount } of getPlacementMovements(order).wallet) {
    debitWallet(context, wallet, { id: `${orderId}-${type}`, type, amount: -amount, order, createdAt: now });
  }
  if (promoUser) {
    reservePromoUse(context, promoUser);
  }
  transaction.create(collections.orders.doc(orderId), order);
  stops.forEach((stop) => saveStop(context, stop));
  const state = saveMatchingState(context, createMatchingState(orderId, getFirstRoundAt(placement)));
  recordEvent(context, orderId, { id: 'placed', type: 'placed', actorId: customer.id, receivedAt: now });
  return order.state === 'matching'
    ? { order, firstRound: { order, stops, market: catalog.market, state } }
    : { order };
}

async function findOrPlaceOrder(
  context: ServerContext,
  { input, user }: CallableRequest<'createOrder'>,
): Promise<PlacedOrder> {
  const { orderId, booking, expectedTotal } = input;
  const [orderSnapshot, catalog] = await Promise.all([
    context.collections.orders.doc(orderId).get(),
    readMarketCatalog(context, booking.marketId),
  ]);
  // A replay skips the checks: the price, the promo or the earliest pickup time may have changed since.
  const storedOrder = orderSnapshot.data();
  if (storedOrder) {
    return { order: storedOrder };
  }
  const route = context.marketDatasets.getDataset(booking.marketId).planRoute(booking.stops);
  const now = context.clock.now();
  throwIfRefused(findBookingRefusal(booking, catalog, route, now));
  const placement = { orderId, booking, customer: user, catalog, route, now };
  return runInTransaction(context, (context) => placeOrder(context, placement, expectedTotal));
}

export async function createOrder(
  context: ServerContext,
  request: CallableRequest<'createOrder'>,
): Promise<CallableOutput<'createOrder'>> {
  const { order, firstRound } = await findOrPlaceOrder(context, request);
  requireCustomer(order, request.user);
  await resumeMatching(context, order.id, firstRound);
  return { orderId: order.id, reference: order.reference };
}
