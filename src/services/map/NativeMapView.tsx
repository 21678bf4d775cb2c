import {
  Camera,
  GeoJSONSource,
  Layer,
  Map,
  Marker,
  type CameraRef,
  type InitialViewState,
} from '@maplibre/maplibre-react-native';
import {
  createMapStyle,
  createRouteFeatures,
  getPanBounds,
  MAP_ZOOM,
  ROUTE_LAYERS,
  ROUTE_SOURCE_ID,
} from '@oriole/client/map';
import { toLngLat } from '@oriole/domain';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useMemo, useRef, useState, type ComponentType, type ReactElement } from 'react';
import { getAssetUri, installGlyphs } from './mapFiles';
import type { CameraTarget, MapMarkerProps, MapViewProps } from './types';
import { useCameraUpdates } from './useCameraUpdates';

const FILE_QUERY_OPTIONS = { staleTime: Infinity, gcTime: Infinity, retry: 2 };

function toCameraView(camera: CameraTarget): InitialViewState {
  return 'bounds' in camera
    ? { bounds: camera.bounds, padding: camera.margin }
    : { center: camera.center, zoom: camera.zoom };
}

function NativeMap(props: MapViewProps & { tilesUrl: string; glyphsUrl: string }): ReactElement {
  const { market, language, camera, padding, lines, isInteractive, onCenterChange, tilesUrl, glyphsUrl } = props;
  const cameraRef = useRef<CameraRef>(null);
  const [initialView] = useState(() => toCameraView(camera));
  const [isStyleLoaded, setIsStyleLoaded] = useState(false);
  const mapStyle = useMemo(() => createMapStyle({ tilesUrl, glyphsUrl, language }), [tilesUrl, glyphsUrl, language]);
  const routeFeatures = useMemo(() => createRouteFeatures(lines), [lines]);

  useCameraUpdates(props, isStyleLoaded, (duration) => {
    void cameraRef.current?.setStop({ ...toCameraView(camera), duration, easing: duration > 0 ? 'ease' : undefined });
  });

  return (
    <Map
      aria-label={props.accessibilityLabel}
      mapStyle={mapStyle}
      // A SurfaceView ignores the rounded corners and the screen transitions of its ancestors.
      androidView="texture"
      contentInset={padding}
      dragPan={isInteractive}
      touchZoom={isInteractive}
      doubleTapZoom={isInteractive}
      doubleTapHoldZoom={isInteractive}
      touchRotate={false}
      touchPitch={false}
      attribution={false}
      logo={false}
      compass={false}
      onDidFinishLoadingStyle={() => setIsStyleLoaded(true)}
      onRegionDidChange={({ nativeEvent: { center, userInteraction } }) => {
        if (userInteraction) {
          onCenterChange?.({ lng: center[0], lat: center[1] });
        }
      }}
    >
      <Camera
        ref={cameraRef}
        initialViewState={initialView}
        minZoom={MAP_ZOOM.min}
        maxZoom={MAP_ZOOM.max}
        maxBounds={getPanBounds(market)}
      />
      <GeoJSONSource id={ROUTE_SOURCE_ID} data={routeFeatures}>
        {ROUTE_LAYERS.map((layer) => (
          <Layer key={layer.id} {...layer} />
        ))}
      </GeoJSONSource>
      {props.children}
    </Map>
  );
}

/** `tileAssets` maps a market id to its bundled PMTiles archive. A market without one shows no map. */
export function createNativeMapView(tileAssets: Record<string, number>): ComponentType<MapViewProps> {
  return function NativeMapView(props: MapViewProps): ReactElement | null {
    const assetId = tileAssets[props.market.id];
    const { data: glyphsUrl } = useQuery({ queryKey: ['mapGlyphs'], queryFn: installGlyphs, ...FILE_QUERY_OPTIONS });
    const { data: tilesUrl } = useQuery({
      queryKey: ['mapTiles', assetId],
      queryFn: assetId === undefined ? skipToken : () => getAssetUri(assetId),
      ...FILE_QUERY_OPTIONS,
    });
    return tilesUrl && glyphsUrl ? <NativeMap {...props} tilesUrl={tilesUrl} glyphsUrl={glyphsUrl} /> : null;
  };
}

export function NativeMapMarker({ id, coordinate, anchor, children }: MapMarkerProps): ReactElement {
  return (
    <Marker id={id} lngLat={toLngLat(coordinate)} anchor={anchor} pointerEvents="none">
      {children}
    </Marker>
  );
}
