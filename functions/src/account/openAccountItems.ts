import {
  ACTIVE_ORDER_STATES,
  sumAmounts,
  type Driver,
  type OpenBalance,
  type User,
  type WalletTransaction,
} from '@oriole/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { listData, readMarket, requireData, type ServerContext } from '../core';

/** What is unfinished between a user and the platform. */
export interface OpenAccountItems {
  hasActiveOrder: boolean;
  openBalances: OpenBalance[];
  pendingTopUps: WalletTransaction[];
  pendingWithdrawals: WalletTransaction[];
  /** Null for a customer. */
  driver: Driver | null;
}

function sumInCurrency(walletTransactions: WalletTransaction[], currency: string): number {
  return sumAmounts(
    walletTransactions.filter((item) => item.currency === currency).map(({ amount }) => Math.abs(amount)),
  );
}

async function readCustomerItems(
  { collections }: ServerContext,
  transaction: Transaction,
  userId: string,
): Promise<OpenAccountItems> {
  const walletTransactions = collections.walletTransactions.where('userId', '==', userId);
  const activeOrders = collections.orders.where('customerId', '==', userId).where('state', 'in', ACTIVE_ORDER_STATES);
  const [activeOrderSnapshot, wallets, pendingTopUps, pendingWithdrawals] = await Promise.all([
    transaction.get(activeOrders.limit(1)),
    transaction.get(collections.wallets.where('userId', '==', userId)).then(listData),
    transaction.get(walletTransactions.where('status', '==', 'pending')).then(listData),
    transaction.get(walletTransactions.where('payoutStatus', '==', 'requested')).then(listData),
  ]);
  const currencies = new Set([...wallets, ...pendingTopUps].map(({ currency }) => currency));
  const openBalances = [...currencies]
    .map((currency) => ({
      currency,
      balance: wallets.find((wallet) => wallet.currency === currency)?.balance ?? 0,
      pendingTopUpAmount: sumInCurrency(pendingTopUps, currency),
      pendingWithdrawalAmount: sumInCurrency(pendingWithdrawals, currency),
    }))
    .filter((open) => open.balance > 0 || open.pendingTopUpAmount > 0 || open.pendingWithdrawalAmount > 0);
  return { hasActiveOrder: !activeOrderSnapshot.empty, openBalances, pendingTopUps, pendingWithdrawals, driver: null };
}

async function readDriverItems(
  context: ServerContext,
  transaction: Transaction,
  userId: string,
): Promise<OpenAccountItems> {
  const driver = requireData(await transaction.get(context.collections.drivers.doc(userId)));
  const { currency } = await readMarket(context, driver.marketId);
  const { balance } = driver;
  return {
    hasActiveOrder: driver.activeOrderId !== null,
    openBalances: balance === 0 ? [] : [{ currency, balance, pendingTopUpAmount: 0, pendingWithdrawalAmount: 0 }],
    pendingTopUps: [],
    pendingWithdrawals: [],
    driver,
  };
}

export function readOpenAccountItems(
  context: ServerContext,
  transaction: Transaction,
  { id, role }: User,
): Promise<OpenAccountItems> {
  return role === 'driver' ? readDriverItems(context, transaction, id) : readCustomerItems(context, transaction, id);
}
