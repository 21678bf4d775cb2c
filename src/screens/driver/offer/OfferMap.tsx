import type { RouteLine } from '@oriole/client/map';
import { decodePolyline, type Offer } from '@oriole/domain';
import { useMemo, type ReactElement } from 'react';
import { createStopMarker, MarketMap } from '@/components';
import type { MapPadding } from '@/services';
import { useDriverContext } from '../DriverContext';
import { getOfferStopBadge } from './offerStopBadge';
import { useOwnVehicle } from '../shared/useOwnVehicle';

export function OfferMap({ offer: { stops }, padding }: { offer: Offer; padding: MapPadding }): ReactElement {
  const { market } = useDriverContext();
  const vehicle = useOwnVehicle();
  const lines = useMemo(
    () =>
      stops.map(({ leg }, seq): RouteLine => ({
        kind: seq === 0 ? 'approach' : 'remaining',
        path: decodePolyline(leg.polyline),
      })),
    [stops],
  );

  return (
    <MarketMap
      market={market}
      padding={padding}
      camera={{ kind: 'fit', coordinates: stops }}
      lines={lines}
      markers={stops.map((coordinate, seq) =>
        createStopMarker({ id: `stop-${seq}`, coordinate, stop: getOfferStopBadge(seq) }),
      )}
      vehicle={vehicle}
    />
  );
}
