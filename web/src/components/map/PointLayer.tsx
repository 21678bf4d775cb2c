import { colors } from '@oriole/client/design';
import { toLngLat, VEHICLE_CLASSES, type Coordinate, type VehicleClass } from '@oriole/domain';
import { Layer, Source, useMap, type MapLayerMouseEvent, type MapRef } from '@vis.gl/react-maplibre';
import type { FeatureCollection, Point } from 'geojson';
import { useEffect, useEffectEvent, useMemo, useState, type ReactElement } from 'react';
import { getArtworkUrl } from '../delivery/Artwork';

const IMAGE_SIZE_PX = 96;
const DOT_COLORS = { brand: colors.brand, dark: colors.foreground, error: colors.light.error };

export interface MapPoint {
  id: string;
  coordinate: Coordinate;
  /** Draws the vehicle's marker. A point without it is a dot. */
  vehicleClass?: VehicleClass;
  headingDeg?: number | null;
  /** The colour of a dot. */
  tone?: keyof typeof DOT_COLORS;
}

function createPointFeatures(points: readonly MapPoint[]): FeatureCollection<Point> {
  return {
    type: 'FeatureCollection',
    features: points.map(({ id, coordinate, vehicleClass, headingDeg, tone = 'brand' }) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: toLngLat(coordinate) },
      properties: vehicleClass ? { id, vehicleClass, headingDeg: headingDeg ?? 0 } : { id, color: DOT_COLORS[tone] },
    })),
  };
}

async function addVehicleImage(map: MapRef, vehicleClass: VehicleClass): Promise<void> {
  const image = new Image(IMAGE_SIZE_PX, IMAGE_SIZE_PX);
  image.src = getArtworkUrl(`marker-${vehicleClass}`);
  await image.decode();
  // `style` is undefined once the map has been removed.
  if (map.getMap().style && !map.hasImage(vehicleClass)) {
    map.addImage(vehicleClass, image, { pixelRatio: 2 });
  }
}

interface PointLayerProps {
  /** Unique within the map. */
  id: string;
  /** Memoise it: each new array is sent to the map's worker. */
  points: readonly MapPoint[];
  onSelect?: (pointId: string) => void;
}

/** Draws thousands of points on the GPU, with no element per point. */
export function PointLayer({ id, points, onSelect }: PointLayerProps): ReactElement {
  const { current: map } = useMap();
  const [hasImages, setHasImages] = useState(false);
  const features = useMemo(() => createPointFeatures(points), [points]);
  const isSelectable = onSelect !== undefined;
  const handleClick = useEffectEvent((event: MapLayerMouseEvent) =>
    onSelect?.(String(event.features?.[0]?.properties.id)),
  );

  useEffect(() => {
    if (map) {
      // Offline an image can fail to load, which leaves only that vehicle class undrawn.
      void Promise.allSettled(VEHICLE_CLASSES.map((vehicleClass) => addVehicleImage(map, vehicleClass))).then(() =>
        setHasImages(true),
      );
    }
  }, [map]);

  useEffect(() => {
    if (!map || !isSelectable) {
      return undefined;
    }
    const layerIds = [`${id}-dots`, `${id}-vehicles`];
    const canvasStyle = map.getCanvas().style;
    const subscriptions = [
      map.on('click', layerIds, (event) => handleClick(event)),
      map.on('mouseenter', layerIds, () => canvasStyle.setProperty('cursor', 'pointer')),
      map.on('mouseleave', layerIds, () => canvasStyle.removeProperty('cursor')),
    ];
    return () => subscriptions.forEach((subscription) => subscription.unsubscribe());
  }, [map, id, isSelectable]);

  return (
    <Source id={id} type="geojson" data={features}>
      <Layer
        id={`${id}-dots`}
        type="circle"
        filter={['has', 'color']}
        paint={{
          'circle-color': ['get', 'color'],
          'circle-radius': ['interpolate', ['linear'], ['zoom'], 10, 4, 15, 7],
          'circle-stroke-color': colors.light.background,
          'circle-stroke-width': 2,
        }}
      />
      {hasImages && (
        <Layer
          id={`${id}-vehicles`}
          type="symbol"
          filter={['has', 'vehicleClass']}
          layout={{
            'icon-image': ['get', 'vehicleClass'],
            'icon-rotate': ['get', 'headingDeg'],
            'icon-size': ['interpolate', ['linear'], ['zoom'], 10, 0.35, 15, 0.85],
            'icon-allow-overlap': true,
            'icon-ignore-placement': true,
          }}
        />
      )}
    </Source>
  );
}
