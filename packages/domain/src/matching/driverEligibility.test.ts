import { findAssignmentRefusal } from './driverEligibility';

const market = { maxDriverCashBalance: 10_000 };
const driver = { userId: 'driver', status: 'approved', online: true, activeOrderId: null, balance: 0 } as const;
const walletOrder = { paymentMethod: 'wallet', total: 1500, codAmount: null } as const;
const cashOrder = { paymentMethod: 'cash', total: 1500, codAmount: 2500 } as const;

test.each([
  [{ status: 'pending' }, 'driver_not_approved'],
  [{ status: 'suspended' }, 'driver_not_approved'],
  [{ activeOrderId: 'other-order' }, 'driver_has_active_job'],
  [{ online: false }, 'offer_expired'],
] as const)('refuses a driver with %j as %s', (overrides, code) => {
  expect(findAssignmentRefusal({ ...driver, ...overrides }, walletOrder, market)?.code).toBe(code);
});

test('allows a cash job that takes the debt exactly to the limit', () => {
  expect(findAssignmentRefusal({ ...driver, balance: -6000 }, cashOrder, market)).toBeNull();
});

test('refuses a cash job whose fare and cash on delivery take the debt past the limit', () => {
  expect(findAssignmentRefusal({ ...driver, balance: -6001 }, cashOrder, market)?.code).toBe(
    'driver_cash_limit_reached',
  );
});

test('allows a job without cash to a driver above the limit', () => {
  expect(findAssignmentRefusal({ ...driver, balance: -50_000 }, walletOrder, market)).toBeNull();
});
