import { createMarketCatalog, LAUNCH_MARKETS } from '@oriole/domain';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { MarketMap } from '@/components';
import { createOfflineServices, renderComponent } from '../../../test/phone/renderComponent';
import { createNativeMapView } from './NativeMapView';

const { market } = createMarketCatalog(LAUNCH_MARKETS[0], [103.6, 1.2, 104.1, 1.5]);

const mockSetStop = jest.fn();
const mockUnproject = jest.fn(async () => [103.9, 1.4]);

jest.mock('./mapFiles', () => ({
  getAssetUri: async () => 'file:///tiles.pmtiles',
  installGlyphs: async () => 'file:///glyphs',
}));
jest.mock('@maplibre/maplibre-react-native', () => {
  const { View } = jest.requireActual('react-native');
  return {
    Map: ({ ref, ...props }) => {
      ref.current = { unproject: mockUnproject };
      return <View testID="native-map" {...props} />;
    },
    Camera: ({ ref }) => {
      ref.current = { setStop: mockSetStop };
      return null;
    },
    GeoJSONSource: () => null,
    Layer: () => null,
  };
});

function createMap({ revision = 0, onCenterChange = jest.fn() } = {}) {
  return (
    <MarketMap
      market={market}
      camera={{ kind: 'center', center: market.center, revision }}
      padding={{ top: 100, bottom: 300 }}
      onCenterChange={onCenterChange}
    />
  );
}

async function loadMap(element = createMap()) {
  renderComponent(element, { ...createOfflineServices(), MapView: createNativeMapView({ [market.id]: 1 }) });
  const map = await screen.findByTestId('native-map', {}, { timeout: 10_000 });
  fireEvent(map, 'layout', { nativeEvent: { layout: { width: 400, height: 800 } } });
  fireEvent(map, 'didFinishLoadingStyle');
  return map;
}

beforeEach(() => jest.clearAllMocks());

test('reads tiles and glyphs from local files', async () => {
  const { mapStyle } = (await loadMap()).props;

  expect([mapStyle.sources.basemap.url, mapStyle.glyphs]).toEqual([
    'pmtiles://file:///tiles.pmtiles',
    'file:///glyphs/{fontstack}/{range}.pbf',
  ]);
});

test('leaves the camera alone when a render changes nothing', async () => {
  await loadMap();

  screen.rerender(createMap());

  expect(mockSetStop).toHaveBeenCalledTimes(1);
});

test('returns to the same view when the revision changes', async () => {
  await loadMap();

  screen.rerender(createMap({ revision: 1 }));

  expect(mockSetStop).toHaveBeenCalledTimes(2);
});

test('reports the centre of the uncovered area after a gesture', async () => {
  const onCenterChange = jest.fn();
  const map = await loadMap(createMap({ onCenterChange }));

  fireEvent(map, 'regionDidChange', { nativeEvent: { userInteraction: true } });

  await waitFor(() => expect(onCenterChange).toHaveBeenCalledWith({ lng: 103.9, lat: 1.4 }));
  expect(mockUnproject).toHaveBeenCalledWith([200, 300]);
});
