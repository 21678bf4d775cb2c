import { createDraftFixture, createDraftStopFixture } from '../../../../test/fixtures/drafts';
import { bookingSlice, selectMarketBooking, type BookingState } from './bookingSlice';
import { EMPTY_DRAFT, listDraftStops, type BookingDraft } from './draft';
import { moveId } from './useDraft';

const { actions, reducer } = bookingSlice;
const marketId = 'port-oriole';
const pendingOrder = { orderId: 'order-1', isDraftEdited: false };
const sendRequest = actions.pendingOrderChanged({ marketId, pendingOrder });
const confirmOrder = actions.orderConfirmed({ marketId, orderId: 'order-1' });

function applyActions(draft: BookingDraft, ...laterActions: { type: string }[]) {
  const booking = [actions.draftReplaced({ marketId, draft }), ...laterActions].reduce<BookingState>(
    reducer,
    bookingSlice.getInitialState(),
  );
  return selectMarketBooking({ booking }, marketId);
}

const listStopIds = (draft: BookingDraft) => listDraftStops(draft).map(({ id }) => id);

test('keeps each city’s draft apart', () => {
  const booking = reducer(undefined, actions.draftReplaced({ marketId, draft: createDraftFixture() }));

  expect(selectMarketBooking({ booking }, 'taipei').draft).toEqual(EMPTY_DRAFT);
});

test('refuses a tenth drop-off', () => {
  const draft = createDraftFixture({}, Array(9).fill({}));

  expect(() => applyActions(draft, actions.dropoffAdded({ marketId, stop: createDraftStopFixture(10) }))).toThrow(
    'dropoffs.length must be at most 9, received 10',
  );
});

test('selects cash on delivery when a drop-off is added with an amount', () => {
  const stop = createDraftStopFixture(2, { codAmountText: '12' });

  expect(applyActions(createDraftFixture(), actions.dropoffAdded({ marketId, stop })).draft.addOnIds).toEqual(['cod']);
});

test('deselects cash on delivery when imported drop-offs have no amounts', () => {
  const draft = createDraftFixture({ addOnIds: ['cod', 'pet'] }, [{ codAmountText: '12' }]);
  const importAction = actions.dropoffsReplaced({ marketId, dropoffs: [createDraftStopFixture(5)] });

  expect(applyActions(draft, importAction).draft.addOnIds).toEqual(['pet']);
});

test('makes the first reordered stop the pickup', () => {
  const reorderAction = actions.stopsReordered({ marketId, stopIds: ['stop-2', 'stop-0', 'stop-1'] });

  const { draft } = applyActions(createDraftFixture({}, [{}, {}]), reorderAction);

  expect(listStopIds(draft)).toEqual(['stop-2', 'stop-0', 'stop-1']);
});

test('promotes no drop-off when a draft without a pickup is reordered', () => {
  const reorderAction = actions.stopsReordered({ marketId, stopIds: ['stop-2', 'stop-1'] });

  const { draft } = applyActions(createDraftFixture({ pickup: null }, [{}, {}]), reorderAction);

  expect(draft).toMatchObject({ pickup: null, dropoffs: [{ id: 'stop-2' }, { id: 'stop-1' }] });
});

test('keeps the drop-offs when the pickup is removed', () => {
  const { draft } = applyActions(createDraftFixture(), actions.stopRemoved({ marketId, stopId: 'stop-0' }));

  expect(draft).toMatchObject({ pickup: null, dropoffs: [{ id: 'stop-1' }] });
});

test.each([
  ['b', -1, ['b', 'a', 'c']],
  ['b', 1, ['a', 'c', 'b']],
  ['a', -1, ['a', 'b', 'c']],
  ['c', 1, ['a', 'b', 'c']],
])('moves %s by %d within the list', (id, offset, expectedIds) => {
  expect(moveId(['a', 'b', 'c'], id, offset)).toEqual(expectedIds);
});

test('keeps only the pickup and the standing choices after an order', () => {
  const placedDraft = createDraftFixture({ addOnIds: ['pet'], promoCode: 'SAVE20', podRequired: true });

  const { draft } = applyActions(placedDraft, sendRequest, confirmOrder);

  expect(draft).toEqual({ ...EMPTY_DRAFT, pickup: placedDraft.pickup, vehicleTypeId: 'van', podRequired: true });
});

test('keeps a draft that was edited after its request was sent', () => {
  const editAction = actions.optionsChanged({ marketId, options: { vehicleTypeId: 'truck' } });

  const { draft } = applyActions(createDraftFixture(), sendRequest, editAction, confirmOrder);

  expect(draft).toEqual(createDraftFixture({ vehicleTypeId: 'truck' }));
});

test('ignores the confirmation of an order that is not pending', () => {
  expect(applyActions(createDraftFixture(), confirmOrder).draft).toEqual(createDraftFixture());
});

test('lists an address once, newest first, after it is used again', () => {
  const secondDraft = createDraftFixture({ dropoffs: [createDraftStopFixture(2)] });
  const secondOrder = [actions.draftReplaced({ marketId, draft: secondDraft }), sendRequest, confirmOrder];

  const { recentAddresses } = applyActions(createDraftFixture(), sendRequest, confirmOrder, ...secondOrder);

  expect(recentAddresses.map(({ title }) => title)).toEqual(['Building 0', 'Building 2', 'Building 1']);
});
