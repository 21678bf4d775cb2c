import { MAP_ZOOM } from '@oriole/client/map';
import type { ReactElement } from 'react';
import { createPulseMarker, MarketMap } from '@/components';
import type { MapPadding } from '@/services';
import { useDriverContext } from '../DriverContext';
import { useCoarsePosition } from '../shared/useCoarsePosition';
import { useOwnVehicle } from '../shared/useOwnVehicle';

export function JobsMap({ padding, revision }: { padding: MapPadding; revision: number }): ReactElement {
  const { driver, market } = useDriverContext();
  const vehicle = useOwnVehicle(revision);
  const center = useCoarsePosition(vehicle?.coordinate, revision);

  return (
    <MarketMap
      market={market}
      padding={padding}
      camera={{
        kind: 'center',
        center: center ?? market.center,
        zoom: center ? MAP_ZOOM.district : MAP_ZOOM.city,
        revision,
      }}
      markers={driver.online && vehicle ? [createPulseMarker(vehicle.coordinate)] : []}
      vehicle={vehicle}
    />
  );
}
