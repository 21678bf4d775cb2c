import { sumAmounts, type CallableOutput, type WalletTransaction } from '@oriole/domain';
import { listData, requireData, type CallableRequest, type ServerContext } from '../core';

const RECENT_PAYOUT_LIMIT = 200;

interface DriverPayout {
  driverId: string;
  amount: number;
}

async function listRecentDriverPayouts(
  { collections }: ServerContext,
  { userId, currency }: WalletTransaction,
): Promise<DriverPayout[]> {
  const payouts = await collections.walletTransactions
    .where('userId', '==', userId)
    .where('currency', '==', currency)
    .where('type', '==', 'cod_payout')
    .orderBy('createdAt', 'desc')
    .limit(RECENT_PAYOUT_LIMIT)
    .get()
    .then(listData);
  const orderIds = [...new Set(payouts.flatMap(({ orderId }) => orderId ?? []))];
  const orders = await Promise.all(orderIds.map((orderId) => collections.orders.doc(orderId).get().then(requireData)));
  return payouts.flatMap(({ orderId, amount }) => {
    const driverId = orders.find(({ id }) => id === orderId)?.driverId;
    return driverId ? { driverId, amount } : [];
  });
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
