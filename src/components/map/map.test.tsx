import BottomSheet from '@gorhom/bottom-sheet';
import { createMarketCatalog, LAUNCH_MARKETS } from '@oriole/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { renderComponent } from '../../../test/phone/renderComponent';
import { MapScreen } from './MapScreen';
import { MapSheet } from './MapSheet';
import { createStopMarker } from './markers';
import { MarketMap } from './MarketMap';
import { getSheetHeights, SHEET_POSITIONS } from './sheetHeights';

const { market } = createMarketCatalog(LAUNCH_MARKETS[0], [103.6, 1.2, 104.1, 1.5]);

function createMap(vehicleLat: number) {
  return (
    <MarketMap
      market={market}
      camera={{ kind: 'fit', coordinates: [] }}
      vehicle={{ vehicleClass: 'van', coordinate: { lat: vehicleLat, lng: 103.8 }, headingDeg: 0 }}
    />
  );
}

function readVehicleLat() {
  return Number.parseFloat(screen.getByTestId('map-vehicle').props.accessibilityValue.text);
}

describe('MarketMap', () => {
  beforeEach(() => jest.useFakeTimers());

  test('credits the map data', () => {
    renderComponent(createMap(1.3));

    expect(screen.getByText(/OpenStreetMap contributors/)).toBeOnTheScreen();
  });

  test('shows the city when there is nothing to fit', () => {
    renderComponent(createMap(1.3));

    expect(screen.getByTestId('map').props.camera.center).toEqual([market.center.lng, market.center.lat]);
  });

  test('leaves a pin its height above a fitted route on a short map', () => {
    const pin = createStopMarker({ id: 'stop', coordinate: market.center, stop: { kind: 'dropoff', number: 1 } });
    renderComponent(
      <MarketMap market={market} camera={{ kind: 'fit', coordinates: [market.center] }} markers={[pin]} />,
    );

    fireEvent(screen.getByTestId('map'), 'layout', { nativeEvent: { layout: { height: 130 } } });

    expect(screen.getByTestId('map').props.camera.margin).toMatchObject({ top: 55, bottom: 35 });
  });

  test('fits the route again when the map shrinks', () => {
    renderComponent(<MarketMap market={market} camera={{ kind: 'fit', coordinates: [market.center] }} />);
    fireEvent(screen.getByTestId('map'), 'layout', { nativeEvent: { layout: { height: 600 } } });
    const tallCamera = screen.getByTestId('map').props.camera;

    fireEvent(screen.getByTestId('map'), 'layout', { nativeEvent: { layout: { height: 520 } } });

    expect(screen.getByTestId('map').props.camera).not.toEqual(tallCamera);
  });

  test('glides the vehicle to a nearby position', () => {
    renderComponent(createMap(1.3));

    screen.rerender(createMap(1.302));
    act(() => jest.advanceTimersByTime(1000));

    expect(readVehicleLat()).toBeCloseTo(1.301, 4);
  });

  test('moves the vehicle at once after a gap in the updates', () => {
    renderComponent(createMap(1.3));

    screen.rerender(createMap(1.4));
    act(() => jest.advanceTimersByTime(50));

    expect(readVehicleLat()).toBe(1.4);
  });
});

describe('MapScreen', () => {
  const createScreen = (contentKey: string) => (
    <MapScreen map={() => null} contentKey={contentKey}>
      {null}
    </MapScreen>
  );

  const expandSheet = () => act(() => screen.UNSAFE_getByType(BottomSheet).props.onChange(SHEET_POSITIONS.expanded));

  afterEach(() => jest.restoreAllMocks());

  test("returns an expanded sheet to its resting height on Android's back button", () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
    const snapToIndex = jest.spyOn(BottomSheet.prototype, 'snapToIndex');
    renderComponent(createScreen('pickup'));
    expandSheet();

    const [, handleBackPress] = addBackListener.mock.lastCall!;
    handleBackPress();

    expect(snapToIndex.mock.calls).toEqual([[SHEET_POSITIONS.resting]]);
  });

  test('returns the sheet to its resting height when contentKey changes', () => {
    renderComponent(createScreen('pickup'));
    expandSheet();

    screen.rerender(createScreen('dropoff'));

    expect(screen.UNSAFE_getByType(MapSheet).props.position).toBe(SHEET_POSITIONS.resting);
  });
});

describe('getSheetHeights', () => {
  const measurements = {
    areaHeight: 700,
    collapsedHeight: 96,
    minMapHeight: 300,
    minRestingHeight: 0,
    topBarHeight: 110,
  };

  test('leaves the map its share when the content is long', () => {
    expect(getSheetHeights({ ...measurements, fullHeight: 2000 })).toEqual([96, 400, 590]);
  });

  test('takes from the map’s share to reach minRestingHeight', () => {
    const [, resting] = getSheetHeights({ ...measurements, fullHeight: 2000, minRestingHeight: 450 });

    expect(resting).toBe(450);
  });

  test('keeps a strip of the map visible whatever minRestingHeight is', () => {
    const [, resting, expanded] = getSheetHeights({ ...measurements, fullHeight: 2000, minRestingHeight: 2000 });

    expect(expanded - resting).toBe(104);
  });

  test('does not turn the resting height into the expanded one when the area shrinks', () => {
    const [, resting] = getSheetHeights({ ...measurements, fullHeight: 380 });

    const [, , expanded] = getSheetHeights({ ...measurements, fullHeight: 380, areaHeight: 620 });

    expect(expanded).not.toBe(resting);
  });

  test('ascends strictly when the content is short', () => {
    expect(getSheetHeights({ ...measurements, fullHeight: 60 })).toEqual([59, 60, 61]);
  });
});
