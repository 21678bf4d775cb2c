import { MINUTE_MS } from '@oriole/domain';
import { createDraftFixture } from '../../../../test/fixtures/drafts';
import { createRouteFixture, FIXTURE_TIME, sampleMarket, sampleVan } from '../../../../test/fixtures/orders';
import { createTranslator } from '../locales';
import { listBookingIssues, type IssueContext } from './bookingIssues';
import type { BookingDraft } from './draft';
import { toBooking } from './draftBooking';

function listIssues(draft: BookingDraft, overrides: Partial<IssueContext> = {}) {
  return listBookingIssues({
    draft,
    booking: toBooking(draft, sampleMarket, 'van'),
    market: sampleMarket,
    offeredAddOnIds: sampleVan.addOnIds,
    route: createRouteFixture(draft.dropoffs.length),
    promoError: null,
    now: FIXTURE_TIME,
    t: createTranslator('en').t,
    describeError: ({ code }) => code,
    ...overrides,
  });
}

test('finds no issue in a plain order', () => {
  expect(listIssues(createDraftFixture())).toEqual([]);
});

test('reports a selected add-on that the vehicle does not offer', () => {
  const issues = listIssues(createDraftFixture({ addOnIds: ['pet'] }), { offeredAddOnIds: ['cod'] });

  expect(issues).toEqual([{ field: 'pet', message: 'Switch this off or choose another vehicle.' }]);
});

test('requires an amount for cash on delivery', () => {
  expect(listIssues(createDraftFixture({ addOnIds: ['cod'] }))).toMatchObject([{ field: 'cod', isMissingInput: true }]);
});

test('reports an unreadable cash amount on its own drop-off', () => {
  const draft = createDraftFixture({ addOnIds: ['cod'] }, [{ codAmountText: '12' }, { codAmountText: '-5' }]);

  expect(listIssues(draft)).toEqual([
    { field: 'codAmount', stopId: 'stop-2', message: 'Enter the amount in numbers.' },
  ]);
});

test('reports cents in a market that rounds to whole units', () => {
  const draft = createDraftFixture({ addOnIds: ['cod'] }, [{ codAmountText: '12.50' }]);

  const issues = listIssues(draft, { market: { ...sampleMarket, roundingUnit: 100 } });

  expect(issues).toEqual([{ field: 'codAmount', stopId: 'stop-1', message: 'amount_not_rounded' }]);
});

test('reports cash amounts that exceed the limit only together', () => {
  const draft = createDraftFixture({ addOnIds: ['cod'] }, [{ codAmountText: '300' }, { codAmountText: '300' }]);

  expect(listIssues(draft)).toEqual([{ field: 'cod', message: 'cod_limit_exceeded' }]);
});

test('requires items and a budget for a purchase', () => {
  const issues = listIssues(createDraftFixture({ addOnIds: ['help_buy'], purchaseItems: '  ' }));

  expect(issues.map(({ field }) => field)).toEqual(['purchaseItems', 'purchaseBudget']);
});

test('reports a budget above the market’s limit', () => {
  const draft = createDraftFixture({ addOnIds: ['help_buy'], purchaseItems: 'Tape', purchaseBudgetText: '300.01' });

  expect(listIssues(draft)).toEqual([{ field: 'purchaseBudget', message: 'purchase_limit_exceeded' }]);
});

test('reports a pickup time that has come too close', () => {
  const draft = createDraftFixture({ scheduledAt: FIXTURE_TIME + 29 * MINUTE_MS });

  expect(listIssues(draft)).toEqual([{ field: 'scheduledAt', message: 'pickup_too_soon' }]);
});

test('reports an unreachable delivery time on its own drop-off', () => {
  const draft = createDraftFixture({}, [{}, { requestedDeliveryAt: FIXTURE_TIME + 20 * MINUTE_MS }]);

  expect(listIssues(draft)).toEqual([
    { field: 'deliveryTime', stopId: 'stop-2', message: 'delivery_time_unreachable' },
  ]);
});
