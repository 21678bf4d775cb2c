import {
  Camera,
  GeoJSONSource,
  Layer,
  Map,
  Marker,
  type CameraRef,
  type InitialViewState,
  type MapRef,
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
import { View } from 'react-native';
import { getAssetUri, installGlyphs } from './mapFiles';
import type { MapMarkerProps, MapViewProps } from './types';
import { useCameraUpdates } from './useCameraUpdates';

const FILE_QUERY_OPTIONS = { staleTime: Infinity, gcTime: Infinity, retry: 2 };

/** The padding goes to the camera, because iOS may reset the map's `contentInset` to the safe area on layout. */
function toViewState({ camera, padding }: MapViewProps): InitialViewState {
  if ('center' in camera) {
    return { center: camera.center, zoom: camera.zoom, padding };
  }
  const { top, right, bottom, left } = camera.margin;
  return {
    bounds: camera.bounds,
    padding: {
      top: padding.top + top,
      right: padding.right + right,
      bottom: padding.bottom + bottom,
      left: padding.left + left,
    },
  };
}

function NativeMap(props: MapViewProps & { tilesUrl: string; glyphsUrl: string }): ReactElement {
  const { market, language, padding, lines, isInteractive, onCenterChange, tilesUrl, glyphsUrl } = props;
  const mapRef = useRef<MapRef>(null);
  const cameraRef = useRef<CameraRef>(null);
  const size = useRef({ width: 0, height: 0 });
  const [initialViewState] = useState(() => toViewState(props));
  const [isStyleLoaded, setIsStyleLoaded] = useState(false);
  const mapStyle = useMemo(() => createMapStyle({ tilesUrl, glyphsUrl, language }), [tilesUrl, glyphsUrl, language]);
  const routeFeatures = useMemo(() => createRouteFeatures(lines), [lines]);

  useCameraUpdates(props, isStyleLoaded, (duration) => {
    void cameraRef.current?.setStop({ ...toViewState(props), duration, easing: duration > 0 ? 'ease' : undefined });
  });

  /** The event's own `center` treats padding differently on each platform, so the centre pixel is unprojected. */
  async function reportCenter(): Promise<void> {
    const { width, height } = size.current;
    const center = await mapRef.current?.unproject([
      (padding.left + width - padding.right) / 2,
      (padding.top + height - padding.bottom) / 2,
    ]);
    if (center) {
      onCenterChange?.({ lng: center[0], lat: center[1] });
    }
  }

  return (
    <View className="flex-1" onLayout={(event) => (size.current = event.nativeEvent.layout)}>
      <Map
        ref={mapRef}
        accessibilityLabel={props.accessibilityLabel}
        mapStyle={mapStyle}
        // A SurfaceView ignores the rounded corners and the screen transitions of its ancestors.
        androidView="texture"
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
        onRegionDidChange={(event) => {
          if (onCenterChange && event.nativeEvent.userInteraction) {
            void reportCenter();
          }
        }}
      >
        <Camera
          ref={cameraRef}
          initialViewState={initialViewState}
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
    </View>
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

export function NativeMapMarker({ id, coordinate, anchor, zIndex, children }: MapMarkerProps): ReactElement {
  return (
    <Marker id={id} lngLat={toLngLat(coordinate)} anchor={anchor} pointerEvents="none" style={{ zIndex }}>
      {children}
    </Marker>
  );
}
