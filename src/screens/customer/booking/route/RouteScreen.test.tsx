import { DomainError, HOUR_MS } from '@oriole/domain';
import BottomSheet from '@gorhom/bottom-sheet';
import { act, screen } from '@testing-library/react-native';
import { SHEET_POSITIONS } from '@/components/map/sheetHeights';
import { createDraftFixture, createRouteFixture, press, renderBooking } from '../../../../../test/phone/renderBooking';

const threeDropoffs = createDraftFixture({}, [{}, {}, {}]);
const listDropoffIds = ({ dropoffs }) => dropoffs.map(({ id }) => id);
const findFasterOrder = () => ({ stopOrder: [0, 3, 1, 2], route: createRouteFixture(2) });

test('promotes the 55-minute delivery before any address is entered', async () => {
  await renderBooking();

  expect(screen.getByText('Delivered within 55 minutes')).toBeOnTheScreen();
});

test('shows the route’s distance and travel time', async () => {
  await renderBooking({ draft: threeDropoffs });

  expect(await screen.findByText('3.3 km · 30 min')).toBeOnTheScreen();
});

test.each([
  [3, true],
  [4, false],
])('with %d drop-offs of 14 minutes each, showing the 55-minute badge is %s', async (dropoffCount, hasBadge) => {
  await renderBooking({ draft: createDraftFixture({}, Array(dropoffCount).fill({})) });
  await screen.findByText(/km · /);

  expect(screen.queryByText('Within 55 min') !== null).toBe(hasBadge);
});

test('blocks the next step and names the stop that the route refuses', async () => {
  const planRoute = () => Promise.reject(new DomainError('outside_service_area', 'refused', { stopIndex: 2 }));
  await renderBooking({ draft: threeDropoffs, callables: { planRoute } });

  expect(await screen.findByRole('button', { name: /^Drop-off 2.*outside our service area/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Choose vehicle' })).toBeDisabled();
});

test('opens the refused stop from the error notice', async () => {
  const planRoute = () => Promise.reject(new DomainError('outside_service_area', 'refused', { stopIndex: 2 }));
  await renderBooking({ draft: threeDropoffs, callables: { planRoute } });

  await press('Edit');

  expect(await screen.findByRole('heading', { name: 'Drop-off 2' })).toBeOnTheScreen();
});

test('retries a route request that failed', async () => {
  const planRoute = jest
    .fn()
    .mockRejectedValueOnce(new DomainError('internal', 'failed'))
    .mockResolvedValue(createRouteFixture(1));
  await renderBooking({ draft: createDraftFixture(), callables: { planRoute } });

  await press(/Retry|Try again/);

  expect(await screen.findByText('1.1 km · 10 min')).toBeOnTheScreen();
});

test('offers no tenth drop-off', async () => {
  await renderBooking({ draft: createDraftFixture({}, Array(9).fill({})) });
  await screen.findByRole('button', { name: 'Optimise order' });

  expect(screen.queryByRole('button', { name: 'Add drop-off' })).toBeNull();
});

test('stores the order in which a drag leaves the stops', async () => {
  const { getDraft } = await renderBooking({ draft: threeDropoffs });
  const { data, onDragEnd } = screen.UNSAFE_getByProps({ customHandle: true }).props;

  await act(async () => onDragEnd({ data: [data[0], data[2], data[3], data[1]] }));

  expect(listDropoffIds(getDraft())).toEqual(['stop-2', 'stop-3', 'stop-1']);
});

test('scrolls the list during a drag once the sheet is expanded', async () => {
  await renderBooking({ draft: threeDropoffs });

  await act(async () => screen.UNSAFE_getByType(BottomSheet).props.onChange(SHEET_POSITIONS.expanded));

  const { autoScrollEnabled, scrollableRef } = screen.UNSAFE_getByProps({ customHandle: true }).props;
  expect(autoScrollEnabled).toBe(true);
  expect(scrollableRef.current).not.toBeNull();
});

test('expands the sheet for editing', async () => {
  const expand = jest.spyOn(BottomSheet.prototype, 'expand');
  await renderBooking({ draft: threeDropoffs });

  await press('Edit stops');

  expect(expand).toHaveBeenCalled();
});

test('reorders the stops without dragging', async () => {
  const { getDraft } = await renderBooking({ draft: threeDropoffs });

  await press('Edit stops');
  await press('Move Building 3 up');

  expect(listDropoffIds(getDraft())).toEqual(['stop-1', 'stop-3', 'stop-2']);
});

test('starts over after a confirmation', async () => {
  await renderBooking({ draft: threeDropoffs });

  await press('Edit stops');
  await press('Start over');
  await press('Remove everything');

  expect(await screen.findByText('Where do we pick up?')).toBeOnTheScreen();
});

describe('Optimise order', () => {
  test('reorders the drop-offs and shows the saving', async () => {
    const { getDraft } = await renderBooking({
      draft: threeDropoffs,
      callables: { optimiseStopOrder: findFasterOrder },
    });

    await press('Optimise order');

    expect(await screen.findByText('Saved 10 min · 1.1 km')).toBeOnTheScreen();
    expect(listDropoffIds(getDraft())).toEqual(['stop-3', 'stop-1', 'stop-2']);
  });

  test('can be undone', async () => {
    const { getDraft } = await renderBooking({
      draft: threeDropoffs,
      callables: { optimiseStopOrder: findFasterOrder },
    });

    await press('Optimise order');
    await press('Undo');

    expect(listDropoffIds(getDraft())).toEqual(['stop-1', 'stop-2', 'stop-3']);
  });

  test('says so when no order is faster', async () => {
    const optimiseStopOrder = () => ({ stopOrder: [0, 1, 2, 3], route: createRouteFixture(3) });
    await renderBooking({ draft: threeDropoffs, callables: { optimiseStopOrder } });

    await press('Optimise order');

    expect(await screen.findByText('This is already the fastest order.')).toBeOnTheScreen();
  });

  test('discards a result for stops that were edited meanwhile', async () => {
    let resolveResponse;
    const response = new Promise((resolve) => (resolveResponse = resolve));
    const { getDraft } = await renderBooking({
      draft: threeDropoffs,
      callables: { optimiseStopOrder: () => response },
    });
    await press('Optimise order');
    await press('Edit stops');
    await press('Remove Building 2');

    await act(async () => resolveResponse(findFasterOrder()));

    expect(listDropoffIds(getDraft())).toEqual(['stop-1', 'stop-3']);
  });

  test('is not offered when a delivery time is requested', async () => {
    await renderBooking({ draft: createDraftFixture({}, [{}, { requestedDeliveryAt: Date.now() + 2 * HOUR_MS }]) });
    await screen.findByText(/km · /);

    expect(screen.queryByRole('button', { name: 'Optimise order' })).toBeNull();
  });
});
