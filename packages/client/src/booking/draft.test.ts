import { bookingSchema, HOUR_MS } from '@oriole/domain';
import { createDraftFixture, createDraftStopFixture } from '../../../../test/fixtures/drafts';
import {
  createJobFixture,
  createRouteFixture,
  FIXTURE_TIME,
  sampleCatalog,
  sampleMarket,
  sampleVan,
} from '../../../../test/fixtures/orders';
import { createDraftFromJob, type BookingDraft } from './draft';
import { calculateVehiclePrice, selectVehicleType, toBooking } from './draftBooking';

const convertDraft = (draft: BookingDraft) => toBooking(draft, sampleMarket, 'van');

describe('toBooking', () => {
  test('produces a booking that the server’s schema accepts with every add-on selected', () => {
    const draft = createDraftFixture(
      { addOnIds: ['cod', 'moving', 'help_buy', 'pet', 'hourly'], purchaseItems: 'Tape', purchaseBudgetText: '20' },
      [{ codAmountText: '12' }],
    );

    expect(bookingSchema.parse(convertDraft(draft))).toEqual(convertDraft(draft));
  });

  test.each([
    ['S$ 120', 12_000],
    ['１２.５', 1250],
    ['0', null],
    ['', null],
  ])('reads the cash amount %j as %j', (codAmountText, expectedAmount) => {
    const draft = createDraftFixture({ addOnIds: ['cod'] }, [{ codAmountText }]);

    expect(convertDraft(draft).stops[1]?.codAmount).toBe(expectedAmount);
  });

  test('omits the input of an add-on that is switched off', () => {
    const draft = createDraftFixture({ purchaseItems: 'Tape', purchaseBudgetText: '20' }, [{ codAmountText: '12' }]);

    expect(convertDraft(draft)).toMatchObject({ purchaseRequest: null, stops: [{}, { codAmount: null }] });
  });

  test('omits the cash amount and delivery time of a drop-off that became the pickup', () => {
    const pickup = createDraftStopFixture(0, { codAmountText: '12', requestedDeliveryAt: FIXTURE_TIME });

    const { stops } = convertDraft(createDraftFixture({ addOnIds: ['cod'], pickup }));

    expect(stops[0]).toMatchObject({ codAmount: null, requestedDeliveryAt: null });
  });

  test('pays a purchase from the wallet, whatever was chosen before', () => {
    const draft = createDraftFixture({ addOnIds: ['help_buy'], paymentMethod: 'cash' });

    expect(convertDraft(draft).paymentMethod).toBe('wallet');
  });
});

describe('vehicle prices', () => {
  const input = { catalog: sampleCatalog, vehicleType: sampleVan, route: createRouteFixture(1) };

  test('exclude add-on fees', () => {
    expect(calculateVehiclePrice({ ...input, draft: createDraftFixture({ addOnIds: ['pet'] }) })).toBe(700);
  });

  test('follow the hourly rate for a rental', () => {
    expect(calculateVehiclePrice({ ...input, draft: createDraftFixture({ addOnIds: ['hourly'], hours: 3 }) })).toBe(
      7500,
    );
  });
});

test('does not substitute another vehicle for one that staff deactivated', () => {
  const vehicleTypes = sampleCatalog.vehicleTypes.map((type) => ({ ...type, active: type.id !== 'van' }));

  expect(selectVehicleType(createDraftFixture(), { ...sampleCatalog, vehicleTypes })).toBeUndefined();
});

describe('createDraftFromJob', () => {
  test('copies the stops with their cash amounts, without the return stop', () => {
    const job = createJobFixture({ addOns: ['cod'] }, [{ codAmount: 1250 }, { kind: 'return' }]);

    const { stops } = convertDraft(createDraftFromJob(job, 1, FIXTURE_TIME));

    expect(stops).toMatchObject([{ title: 'Building 0' }, { title: 'Building 1', codAmount: 1250 }]);
  });

  test('drops times that have passed', () => {
    const job = createJobFixture({ scheduledAt: FIXTURE_TIME }, [{ requestedDeliveryAt: FIXTURE_TIME + HOUR_MS }]);

    const draft = createDraftFromJob(job, 1, FIXTURE_TIME + 2 * HOUR_MS);

    expect(draft).toMatchObject({ scheduledAt: null, dropoffs: [{ requestedDeliveryAt: null }] });
  });

  test.each([
    ['unmatched', 'SAVE20'],
    ['completed', null],
  ] as const)('gives the retry of a %s order the promo code %j', (state, expectedCode) => {
    const job = createJobFixture({ state, promoCode: 'SAVE20' });

    expect(createDraftFromJob(job, 1, FIXTURE_TIME).promoCode).toBe(expectedCode);
  });
});
