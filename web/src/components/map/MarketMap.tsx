import {
  createMapStyle,
  createRouteFeatures,
  getMapAttribution,
  getPanBounds,
  MAP_BACKGROUND_COLOR,
  MAP_ZOOM,
  ROUTE_LAYERS,
  ROUTE_SOURCE_ID,
  type RouteLine,
} from '@oriole/client/map';
import { resolveLanguage, type Coordinate, type Market } from '@oriole/domain';
import { Layer, Map, Source, type MapLib, type MapRef } from '@vis.gl/react-maplibre';
import { clsx } from 'clsx';
import { add, locateOutline, mapOutline, remove } from 'ionicons/icons';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../app/services';
import { Icon } from '../controls/Icon';
import { IconButton } from '../controls/IconButton';
import { useMapCamera, type MapCamera, type MapPadding } from './useMapCamera';

const DEFAULT_PADDING: MapPadding = { top: 128, right: 128, bottom: 80, left: 112 };
const NO_LINES: readonly RouteLine[] = [];

interface MarketMapProps {
  market: Market;
  label: string;
  camera: MapCamera;
  /** The margin that a `fit` camera leaves, in pixels. */
  padding?: MapPadding;
  /** The width of a panel that covers the map's right edge, in pixels. */
  controlsInset?: number;
  lines?: readonly RouteLine[];
  /** Runs when the user has panned the map. */
  onCenterChange?: (center: Coordinate) => void;
  /** Markers and `PointLayer` elements. */
  children?: ReactNode;
  /** Gives the map's size. */
  className: string;
}

/** MapLibre is the largest dependency, so the page renders before it loads. */
function loadMapLibrary(): Promise<MapLib> {
  const library = import('./mapLibrary').then(({ maplibre }) => maplibre);
  // `Map` reports a failure through `onError`, but only for a render that React commits.
  library.catch(() => undefined);
  return library;
}

function MapUnavailable({ className }: { className: string }): ReactElement {
  const { t } = useTranslation('web');
  return (
    <div
      role="status"
      className={clsx(
        'flex flex-col items-center justify-center gap-2 bg-surface-muted p-6 text-center text-secondary',
        className,
      )}
    >
      <Icon icon={mapOutline} size="xl" />
      <p className="max-w-64 text-balance">{t('map.unavailable')}</p>
    </div>
  );
}

function MapView({
  market,
  label,
  camera,
  padding = DEFAULT_PADDING,
  controlsInset = 0,
  lines = NO_LINES,
  onCenterChange,
  children,
  className,
}: MarketMapProps): ReactElement {
  const { t, i18n } = useTranslation('web');
  const language = resolveLanguage(i18n.language);
  const { getTilesUrl } = useServices();
  const [map, setMap] = useState<MapRef | null>(null);
  const [isIdle, setIsIdle] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const [mapLibrary] = useState(loadMapLibrary);
  const restoreCamera = useMapCamera(map, market, camera, padding);

  const tilesUrl = new URL(getTilesUrl(market.id), window.location.origin).href;
  const mapStyle = useMemo(
    () => createMapStyle({ tilesUrl, glyphsUrl: 'glyphs://bundle', language }),
    [tilesUrl, language],
  );
  const routeFeatures = useMemo(() => createRouteFeatures(lines), [lines]);

  if (hasFailed) {
    return <MapUnavailable className={className} />;
  }
  return (
    <div
      data-testid="map"
      aria-busy={!isIdle}
      className={clsx('relative isolate overflow-hidden', className)}
      style={{ backgroundColor: MAP_BACKGROUND_COLOR }}
    >
      <Map
        ref={setMap}
        mapLib={mapLibrary}
        mapStyle={mapStyle}
        style={{ position: 'absolute', inset: 0, font: 'inherit', isolation: 'isolate' }}
        initialViewState={{ latitude: market.center.lat, longitude: market.center.lng, zoom: MAP_ZOOM.city }}
        minZoom={MAP_ZOOM.min}
        maxZoom={MAP_ZOOM.max}
        maxBounds={getPanBounds(market)}
        maxPitch={0}
        // Fading labels would redraw the map for 300 ms after each change of its data.
        fadeDuration={0}
        dragRotate={false}
        // Zooming must not move a pin that stands at the centre.
        scrollZoom={onCenterChange ? { around: 'center' } : true}
        doubleClickZoom={!onCenterChange}
        attributionControl={false}
        locale={{ 'Map.Title': label }}
        onLoad={({ target }) => {
          target.touchZoomRotate.disableRotation();
          target.keyboard.disableRotation();
        }}
        // Without a target, the library did not download or WebGL did not start. A missing tile has one.
        onError={({ target, error }) => {
          console.error(error);
          if (!target) {
            setHasFailed(true);
          }
        }}
        onMoveStart={() => setIsIdle(false)}
        onIdle={() => setIsIdle(true)}
        onMoveEnd={({ originalEvent, viewState }) => {
          if (originalEvent) {
            onCenterChange?.({ lat: viewState.latitude, lng: viewState.longitude });
          }
        }}
      >
        <Source id={ROUTE_SOURCE_ID} type="geojson" data={routeFeatures}>
          {ROUTE_LAYERS.map((layer) => (
            <Layer key={layer.id} {...layer} />
          ))}
        </Source>
        {children}
      </Map>
      <div
        className="absolute right-4 top-4 flex flex-col gap-2 lg:right-6 lg:top-6"
        style={{ marginRight: controlsInset }}
      >
        <IconButton
          variant="floating"
          icon={add}
          label={t('map.zoomIn')}
          className="max-sm:hidden"
          onClick={({ nativeEvent }) => map?.zoomIn({}, { originalEvent: nativeEvent })}
        />
        <IconButton
          variant="floating"
          icon={remove}
          label={t('map.zoomOut')}
          className="max-sm:hidden"
          onClick={({ nativeEvent }) => map?.zoomOut({}, { originalEvent: nativeEvent })}
        />
        <IconButton variant="floating" icon={locateOutline} label={t('map.recentre')} onClick={restoreCamera} />
      </div>
      <p className="absolute bottom-2 left-3 max-w-[50%] rounded-plate bg-background/80 px-1.5 text-caption text-secondary">
        {getMapAttribution(market)}
      </p>
    </div>
  );
}

export function MarketMap(props: MarketMapProps): ReactElement {
  return <MapView key={props.market.id} {...props} />;
}
