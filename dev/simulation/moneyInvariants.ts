import { sumAmounts, type Order } from '@oriole/domain';
import type { FinalData } from './finalData';
import { STAFF_CANCELLATION_TERMS } from './orderPlans';

const sumPostings = (postings: { amount: number }[]): number => sumAmounts(postings.map(({ amount }) => amount));

function* checkWallets({ wallets, walletTransactions }: FinalData): Generator<string> {
  for (const { userId, balance } of wallets) {
    let runningBalance = 0;
    for (const { id, amount } of walletTransactions.filter((transaction) => transaction.userId === userId)) {
      runningBalance += amount;
      if (runningBalance < 0) {
        yield `the wallet of user ${userId} fell to ${runningBalance} with transaction ${id}`;
      }
    }
    if (runningBalance !== balance) {
      yield `the wallet of user ${userId} has balance ${balance}, and its transactions sum to ${runningBalance}`;
    }
  }
}

function* checkDriverBalances({ drivers, ledgerEntries, dailyEarnings }: FinalData): Generator<string> {
  for (const { userId, balance } of drivers) {
    const entries = ledgerEntries.filter(({ parentId }) => parentId === userId);
    if (sumPostings(entries) !== balance) {
      yield `driver ${userId} has balance ${balance}, and the ledger sums to ${sumPostings(entries)}`;
    }
    const earned = sumPostings(entries.filter(({ type }) => type === 'earning' || type === 'cancellation_pay'));
    const days = dailyEarnings.filter(({ parentId }) => parentId === userId);
    if (sumAmounts(days.map(({ earning }) => earning)) !== earned) {
      yield `the daily earnings of driver ${userId} do not sum to ${earned}`;
    }
  }
}

/**
 * What the order should have done to the wallet and the ledger in total, before any terms of a staff cancellation.
 * It does not use the domain's ledger rules, so that a fault in them shows as a difference.
 */
function calculateExpectedSums(order: Order, { stops }: FinalData): { walletSum: number; ledgerSum: number } {
  if (order.pickedUpAt === null) {
    return { walletSum: 0, ledgerSum: 0 };
  }
  const deliveredStops = stops.filter(({ orderId, doneAt, failure }) => orderId === order.id && doneAt && !failure);
  const collectedCod = sumAmounts(deliveredStops.map(({ codAmount }) => codAmount ?? 0));
  const purchaseCost = order.purchase?.cost ?? 0;
  const cashFare = order.paymentMethod === 'cash' ? order.total : 0;
  const earning = order.state === 'completed' ? (order.driverEarning ?? 0) : 0;
  return {
    walletSum: collectedCod - purchaseCost - (order.total - cashFare),
    ledgerSum: earning + purchaseCost - collectedCod - cashFare,
  };
}

function* checkOrderMoney(data: FinalData): Generator<string> {
  for (const order of data.orders) {
    const { walletSum, ledgerSum } = calculateExpectedSums(order, data);
    const terms = order.pickedUpAt !== null && order.state === 'cancelled' ? STAFF_CANCELLATION_TERMS : null;
    const expectedSums = [walletSum + (terms?.refundAmount ?? 0), ledgerSum + (terms?.driverPay ?? 0)];
    const storedSums = [data.walletTransactions, data.ledgerEntries].map((postings) =>
      sumPostings(postings.filter(({ orderId }) => orderId === order.id)),
    );
    if (storedSums.join() !== expectedSums.join()) {
      yield `${order.state} order ${order.id} has wallet and ledger sums ${storedSums}, expected ${expectedSums}`;
    }
  }
}

export function findMoneyViolations(data: FinalData): string[] {
  return [...checkWallets(data), ...checkDriverBalances(data), ...checkOrderMoney(data)];
}
