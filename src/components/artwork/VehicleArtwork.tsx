import Lorry from '@oriole/client/assets/artwork/vehicle-lorry.svg';
import Motorcycle from '@oriole/client/assets/artwork/vehicle-motorcycle.svg';
import Truck from '@oriole/client/assets/artwork/vehicle-truck.svg';
import Van from '@oriole/client/assets/artwork/vehicle-van.svg';
import { tokens } from '@oriole/client/design';
import type { VehicleClass } from '@oriole/domain';
import type { ReactElement } from 'react';

const VEHICLE_ARTWORK = { motorcycle: Motorcycle, van: Van, truck: Truck, lorry: Lorry };
const ASPECT_RATIO = 240 / 140;

interface VehicleArtworkProps {
  vehicleClass: VehicleClass;
  /** The same width for every class keeps their relative sizes. */
  width?: number;
}

export function VehicleArtwork({
  vehicleClass,
  width = tokens.artwork.vehicle.rowWidth,
}: VehicleArtworkProps): ReactElement {
  const Artwork = VEHICLE_ARTWORK[vehicleClass];
  return <Artwork aria-hidden width={width} height={width / ASPECT_RATIO} />;
}
