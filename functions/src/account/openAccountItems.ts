import {
  ACTIVE_ORDER_STATES,
  sumAmounts,
  type Driver,
  type OpenBalance,
  type User,
  type WalletTransaction,
} from '@oriole/domain';
import { listData, readMarket, requireData, type TransactionContext } from '../core';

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
  { transaction, collections }: TransactionContext,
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

async function readDriverItems(context: TransactionContext, userId: string): Promise<OpenAccountItems> {
  const driver = requireData(await context.transaction.get(context.collections.drivers.doc(userId)));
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

export function readOpenAccountItems(context: TransactionContext, { id, role }: User): Promise<OpenAccountItems> {
  return role === 'driver' ? readDriverItems(context, id) : readCustomerItems(context, id);
}
