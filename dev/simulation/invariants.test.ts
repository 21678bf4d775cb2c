import { findViolations } from './invariants';
import { SIMULATION_PROMOS } from './orderPlans';

const completedOrder = {
  id: 'order',
  customerId: 'customer',
  state: 'completed',
  paymentMethod: 'wallet',
  total: 900,
  driverEarning: 765,
  pickedUpAt: 1,
  podRequired: true,
  promoCode: null,
  purchase: null,
};
const topUp = { id: 'top-up', userId: 'customer', orderId: null, amount: 1000 };
const charge = { id: 'charge', userId: 'customer', orderId: 'order', amount: -900 };
const assignment = { parentId: 'order', type: 'assigned', actorId: 'driver' };

const consistentData = {
  orders: [completedOrder],
  stops: [{ id: 'stop', orderId: 'order', kind: 'dropoff', doneAt: 2, failure: null, codAmount: null }],
  proofs: [{ stopId: 'stop', signatureUrl: 'images/signature' }],
  imagePaths: new Set(['images/signature']),
  events: [assignment, { ...assignment, type: 'completed' }],
  offers: [],
  drivers: [{ userId: 'driver', balance: 765, activeOrderId: null }],
  ledgerEntries: [{ parentId: 'driver', orderId: 'order', type: 'earning', amount: 765 }],
  dailyEarnings: [{ parentId: 'driver', earning: 765 }],
  wallets: [{ userId: 'customer', balance: 100 }],
  walletTransactions: [topUp, charge],
  promos: SIMULATION_PROMOS.map((promo) => ({ ...promo, useCount: 0 })),
  matchingPaths: [],
};

test('consistent data has no violation', () => {
  expect(findViolations(consistentData, 1)).toEqual([]);
});

test.each([
  ['is still in_transit', { orders: [{ ...completedOrder, state: 'in_transit' }] }],
  ['had two drivers', { events: [assignment, { ...assignment, actorId: 'other-driver' }] }],
  ['while holding another', { events: [assignment, { ...assignment, parentId: 'other-order' }] }],
  ['fell to -900', { walletTransactions: [charge, topUp] }],
  ['its transactions sum to 100', { wallets: [{ userId: 'customer', balance: 200 }] }],
  ['the ledger sums to 765', { drivers: [{ userId: 'driver', balance: 0, activeOrderId: null }] }],
  ['expected -800,765', { orders: [{ ...completedOrder, total: 800 }] }],
  ['promo SCARCE has useCount 0', { orders: [{ ...completedOrder, promoCode: 'SCARCE' }] }],
  ['without a stored signature', { imagePaths: new Set() }],
])('reports "%s"', (message, changes) => {
  expect(findViolations({ ...consistentData, ...changes }, 1)).toContainEqual(expect.stringContaining(message));
});
