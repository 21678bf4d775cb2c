import {
  findCancellationTermsRefusal,
  getCompletionMovements,
  getFullRefundMovements,
  getJobActionMovements,
  getPlacementMovements,
  getStaffCancellationMovements,
} from './moneyMovements';

const NO_MOVEMENTS = { wallet: [], ledger: [] };
const walletOrder = { paymentMethod: 'wallet', total: 1500, purchaseRequest: null } as const;
const cashOrder = { ...walletOrder, paymentMethod: 'cash' } as const;
const purchaseOrder = { ...walletOrder, purchaseRequest: { items: 'Rice', budget: 4000 } };
const pickup = { kind: 'pickup', codAmount: null } as const;
const codDropoff = { kind: 'dropoff', codAmount: 2500 } as const;

const pickUp = (cost: number | null) =>
  ({ type: 'pick_up', isCashCollected: true, purchase: cost === null ? null : { cost, receipt: '' } }) as const;

test('placement charges the total and the purchase budget', () => {
  expect(getPlacementMovements(purchaseOrder).wallet).toEqual([{ type: 'charge', amount: -5500 }]);
});

test('placement of a cash order moves no money', () => {
  expect(getPlacementMovements(cashOrder)).toEqual(NO_MOVEMENTS);
});

test('a full refund returns the total and the purchase budget', () => {
  expect(getFullRefundMovements(purchaseOrder).wallet).toEqual([{ type: 'refund', amount: 5500 }]);
});

test('picking up a cash order debits the total from the driver', () => {
  expect(getJobActionMovements(cashOrder, pickup, pickUp(null))).toEqual({
    wallet: [],
    ledger: [{ type: 'cash_fare', amount: -1500 }],
  });
});

test('a purchase refunds the unspent budget and credits the cost to the driver', () => {
  expect(getJobActionMovements(purchaseOrder, pickup, pickUp(3200))).toEqual({
    wallet: [{ type: 'refund', amount: 800 }],
    ledger: [{ type: 'purchase', amount: 3200 }],
  });
});

test('a purchase of the whole budget writes no refund', () => {
  expect(getJobActionMovements(purchaseOrder, pickup, pickUp(4000)).wallet).toEqual([]);
});

test('a failed drop-off pays no cash on delivery', () => {
  const action = { type: 'fail_stop', stopSeq: 1, reason: 'cash_unpaid', note: '', photo: '' } as const;

  expect(getJobActionMovements(walletOrder, codDropoff, action)).toEqual(NO_MOVEMENTS);
});

test('completion credits the earning to the driver', () => {
  expect(getCompletionMovements({ driverEarning: 1275 }).ledger).toEqual([{ type: 'earning', amount: 1275 }]);
});

describe('cancellation by staff', () => {
  const pickedUpOrder = { ...walletOrder, pickedUpAt: 1, driverEarning: 1200 };

  test('ignores the terms before pickup', () => {
    const order = { ...pickedUpOrder, pickedUpAt: null };

    expect(getStaffCancellationMovements(order, { refundAmount: 1, driverPay: 1 })).toEqual(
      getFullRefundMovements(order),
    );
  });

  test('allows the whole total and the whole earning', () => {
    const terms = { refundAmount: 1500, driverPay: 1200 };

    expect(findCancellationTermsRefusal(pickedUpOrder, terms, { roundingUnit: 100 })).toBeNull();
  });

  test.each([
    [{ refundAmount: 1600, driverPay: 0 }, 'amount_out_of_range'],
    [{ refundAmount: 0, driverPay: 1300 }, 'amount_out_of_range'],
    [{ refundAmount: 150, driverPay: 0 }, 'amount_not_rounded'],
    [{ refundAmount: 0, driverPay: 150 }, 'amount_not_rounded'],
  ])('refuses %j as %s', (terms, code) => {
    expect(findCancellationTermsRefusal(pickedUpOrder, terms, { roundingUnit: 100 })?.code).toBe(code);
  });
});
