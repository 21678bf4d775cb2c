import { createMapStyle, createRouteFeatures, MAP_ZOOM, ROUTE_LAYERS, ROUTE_SOURCE_ID } from '@oriole/client/map';
import { Map, Marker, setWorkerUrl, type GeoJSONSource } from 'maplibre-gl';
import { createContext, useContext, useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { createPortal } from 'react-dom';
import type { MapMarkerProps, MapViewProps } from '@/services';
import { useCameraUpdates } from '@/services/map/useCameraUpdates';
import { loadTileArchive } from './loadTileArchive';

const STATIC_URL = `${window.location.origin}/static`;

setWorkerUrl(`${STATIC_URL}/maplibre/maplibre-gl-worker.mjs`);

// Isolation keeps a marker's z-index from lifting it above the views that cover the map.
const CONTAINER_STYLE = { flex: 1, isolation: 'isolate' } as const;

const MapContext = createContext<Map | null>(null);

function moveCamera(map: Map, { camera, padding }: MapViewProps, duration: number): void {
  map.resize().setPadding(padding);
  if ('bounds' in camera) {
    map.fitBounds(camera.bounds, { padding: camera.margin, duration, linear: true });
  } else {
    map.easeTo({ center: camera.center, zoom: camera.zoom, duration });
  }
}

export function PreviewMapView(props: MapViewProps): ReactElement {
  const { market, language, lines, isInteractive, accessibilityLabel, children } = props;
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<Map | null>(null);
  const reportCenter = useEffectEvent((movedMap: Map) => {
    const { lat, lng } = movedMap.getCenter();
    props.onCenterChange?.({ lat, lng });
  });

  useEffect(() => {
    const element = container.current;
    if (!element) {
      return undefined;
    }
    const tilesUrl = `${STATIC_URL}/markets/${market.id}/basemap.pmtiles`;
    loadTileArchive(tilesUrl);
    const newMap = new Map({
      container: element,
      style: createMapStyle({
        tilesUrl,
        glyphsUrl: `${STATIC_URL}/glyphs`,
        language,
      }),
      minZoom: MAP_ZOOM.min,
      maxZoom: MAP_ZOOM.max,
      interactive: isInteractive,
      dragRotate: false,
      attributionControl: false,
      fadeDuration: 0,
    });
    newMap.once('style.load', () => {
      newMap.addSource(ROUTE_SOURCE_ID, { type: 'geojson', data: createRouteFeatures([]) });
      ROUTE_LAYERS.forEach((layer) => newMap.addLayer(layer));
      setMap(newMap);
    });
    newMap.on('moveend', (event) => event.originalEvent && reportCenter(newMap));
    // The screenshot harness waits until no visible map is busy.
    newMap.on('render', () => element.setAttribute('aria-busy', String(!newMap.loaded() || newMap.isMoving())));
    newMap.on('idle', () => element.setAttribute('aria-busy', 'false'));
    return () => {
      setMap(null);
      newMap.remove();
    };
  }, [market.id, language, isInteractive]);

  useEffect(() => {
    void map?.getSource<GeoJSONSource>(ROUTE_SOURCE_ID)?.setData(createRouteFeatures(lines));
  }, [map, lines]);

  useCameraUpdates(props, map !== null, (durationMs) => map && moveCamera(map, props, durationMs));

  return (
    <div
      ref={container}
      data-testid="map"
      role="region"
      aria-label={accessibilityLabel}
      aria-busy
      style={CONTAINER_STYLE}
    >
      <MapContext value={map}>{map && children}</MapContext>
    </div>
  );
}

export function PreviewMapMarker(props: MapMarkerProps): ReactElement {
  const { id, coordinate, anchor, zIndex, children } = props;
  const { lat, lng } = coordinate;
  const map = useContext(MapContext);
  const [marker] = useState(
    () => new Marker({ element: document.createElement('div'), anchor, subpixelPositioning: true }),
  );

  useEffect(() => void marker.setLngLat([lng, lat]), [marker, lat, lng]);

  useEffect(() => marker.getElement().style.setProperty('z-index', String(zIndex)), [marker, zIndex]);

  useEffect(() => {
    if (map) {
      marker.addTo(map);
    }
    return () => void marker.remove();
  }, [map, marker]);

  return createPortal(<div data-testid={`map-marker-${id}`}>{children}</div>, marker.getElement());
}
