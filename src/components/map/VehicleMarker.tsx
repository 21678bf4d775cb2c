import Lorry from '@oriole/client/assets/artwork/marker-lorry.svg';
import Motorcycle from '@oriole/client/assets/artwork/marker-motorcycle.svg';
import Truck from '@oriole/client/assets/artwork/marker-truck.svg';
import Van from '@oriole/client/assets/artwork/marker-van.svg';
import { tokens } from '@oriole/client/design';
import { useGlidingPose } from '@oriole/client/map';
import type { Coordinate, VehicleClass } from '@oriole/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useServices } from '@/services';

const MARKER_ARTWORK = { motorcycle: Motorcycle, van: Van, truck: Truck, lorry: Lorry };
const MARKER_SIZE = tokens.artwork.marker.width;

export interface MapVehicle {
  vehicleClass: VehicleClass;
  coordinate: Coordinate;
  headingDeg: number | null;
  accessibilityLabel?: string;
}

export function VehicleMarker({
  vehicleClass,
  coordinate,
  headingDeg,
  accessibilityLabel,
  zIndex,
}: MapVehicle & { zIndex: number }): ReactElement {
  const { MapMarker } = useServices();
  const pose = useGlidingPose(coordinate, headingDeg, !useReducedMotion());
  const Artwork = MARKER_ARTWORK[vehicleClass];
  return (
    <MapMarker id="vehicle" coordinate={pose} zIndex={zIndex}>
      <View
        accessible={Boolean(accessibilityLabel)}
        role="img"
        aria-label={accessibilityLabel}
        style={{ width: MARKER_SIZE, height: MARKER_SIZE }}
      >
        <View style={{ transform: [{ rotate: `${pose.headingDeg}deg` }] }}>
          <Artwork width={MARKER_SIZE} height={MARKER_SIZE} />
        </View>
      </View>
    </MapMarker>
  );
}
