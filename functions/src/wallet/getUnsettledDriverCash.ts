import { sumAmounts, type CallableOutput, type WalletTransaction } from '@oriole/domain';
import { listData, requireData, type CallableRequest, type ServerContext } from '../core';
import { getPostingId } from '../orders/orderMoney';

const RECENT_PAYOUT_LIMIT = 200;

interface DriverPayout {
  driverId: string;
  amount: number;
}

/** `payouts` belong to the order `orderId`. */
async function findPayoutDrivers(
  { collections }: ServerContext,
  orderId: string,
  payouts: WalletTransaction[],
): Promise<DriverPayout[]> {
  const order = requireData(await collections.orders.doc(orderId).get());
  // After a rematch, the cash of a refused action is with an earlier driver than the order's.
  const refusedActions =
    order.matchingAttempt > 1 ? listData(await collections.refusedActions.where('orderId', '==', orderId).get()) : [];
  return payouts.flatMap(({ id, type, amount }) => {
    const { driverId } = refusedActions.find((action) => getPostingId(orderId, action.id, type) === id) ?? order;
    return driverId === null ? [] : { driverId, amount };
  });
}

async function listRecentDriverPayouts(
  context: ServerContext,
  { userId, currency }: WalletTransaction,
): Promise<DriverPayout[]> {
  const payouts = await context.collections.walletTransactions
    .where('userId', '==', userId)
    .where('currency', '==', currency)
    .where('type', '==', 'cod_payout')
    .orderBy('createdAt', 'desc')
    .limit(RECENT_PAYOUT_LIMIT)
    .get()
    .then(listData);
  const orderIds = [...new Set(payouts.flatMap(({ orderId }) => orderId ?? []))];
  const driverPayouts = await Promise.all(
    orderIds.map((orderId) => {
      const orderPayouts = payouts.filter((payout) => payout.orderId === orderId);
      return findPayoutDrivers(context, orderId, orderPayouts);
    }),
  );
  return driverPayouts.flat();
}

/**
 * A settlement does not name the cash that it covers, so each amount is an upper bound:
 * the smaller of what the driver collected for this customer and what the driver still owes.
 */
export async function getUnsettledDriverCash(
  context: ServerContext,
  { input }: CallableRequest<'getUnsettledDriverCash'>,
): Promise<CallableOutput<'getUnsettledDriverCash'>> {
  const { collections } = context;
  const withdrawal = requireData(await collections.walletTransactions.doc(input.transactionId).get());
  const payouts = await listRecentDriverPayouts(context, withdrawal);
  const drivers = await Promise.all(
    [...new Set(payouts.map(({ driverId }) => driverId))].map(async (driverId) => {
      const [{ balance }, { name }] = await Promise.all([
        collections.drivers.doc(driverId).get().then(requireData),
        collections.users.doc(driverId).get().then(requireData),
      ]);
      const collectedAmounts = payouts.filter((payout) => payout.driverId === driverId).map(({ amount }) => amount);
      return { driverId, name, amount: Math.min(sumAmounts(collectedAmounts), -balance) };
    }),
  );
  return { drivers: drivers.filter(({ amount }) => amount > 0).sort((first, second) => second.amount - first.amount) };
}
