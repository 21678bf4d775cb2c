import fc from 'fast-check';
import { sampleMarket, sampleVan } from '../../../../test/fixtures/orders';
import { calculateDriverEarning, calculateFare } from './fare';

const vanTrip = {
  market: sampleMarket,
  vehicleType: sampleVan,
  distanceM: 7400,
  dropoffCount: 2,
  selectedAddOns: [],
  hours: null,
  promo: null,
};

test('adds the base fare, started kilometres and extra stops', () => {
  expect(calculateFare(vanTrip).total).toBe(500 + 800 + 200);
});

test('charges an exact kilometre count without rounding it up', () => {
  expect(calculateFare({ ...vanTrip, distanceM: 7000 }).total).toBe(500 + 700 + 200);
});

test('lists no extra-stop line for one drop-off', () => {
  const { fareLines } = calculateFare({ ...vanTrip, dropoffCount: 1 });

  expect(fareLines.map(({ kind }) => kind)).toEqual(['base', 'distance']);
});

test('adds each add-on fee', () => {
  const selectedAddOns = [
    { id: 'cod', fee: 200 },
    { id: 'pet', fee: 800 },
  ];

  expect(calculateFare({ ...vanTrip, selectedAddOns }).fareSubtotal).toBe(2500);
});

test('prices an hourly rental at hourlyRate times hours, with other add-ons included', () => {
  const selectedAddOns = [
    { id: 'moving', fee: 3000 },
    { id: 'hourly', fee: 100 },
  ];

  expect(calculateFare({ ...vanTrip, selectedAddOns, hours: 3 }).fareLines).toEqual([
    { kind: 'hours', quantity: 3, unitPrice: 2500, amount: 7500 },
    { kind: 'add_on', addOnId: 'moving', amount: 0, isIncluded: true },
  ]);
});

test('keeps the total between 0 and the subtotal for any fixed discount', () => {
  const property = fc.property(fc.nat(100_000), fc.integer({ min: 1, max: 50_000 }), (distanceM, amountOff) => {
    const promo = { code: 'FLAT', percentOff: null, amountOff, maxDiscount: null };
    const { total, fareSubtotal } = calculateFare({ ...vanTrip, distanceM, promo });

    expect(total).toBe(Math.max(0, fareSubtotal - amountOff));
  });

  fc.assert(property, { seed: 1 });
});

test('rounds the commission down to the rounding unit', () => {
  expect(calculateDriverEarning(25_000, { commissionPercent: 15, roundingUnit: 100 })).toBe(21_300);
});
