import type { OnlineDriver, Order } from '@oriole/domain';
import { useMemo, type ReactElement } from 'react';
import { useNavigate } from 'react-router';
import { PointLayer, type MapPoint } from '../../components';
import { staffPaths } from '../paths';
import { useScopedMarket } from '../shared/MarketScope';
import { useStableValue } from './useStableValue';

/** More vehicle pictures than this would cover the streets and the orders, so a larger fleet is drawn as dots. */
const MAX_PICTURE_COUNT = 300;

interface FleetLayersProps {
  orders: readonly Order[];
  drivers: readonly OnlineDriver[];
  /** This driver has a live marker instead. */
  selectedDriverId: string | null;
  onSelect: (orderId: string) => void;
}

function listOrderPoints({ id, state, alerts, pickupPosition }: Order): MapPoint[] {
  const hasAlert = alerts.length > 0;
  return pickupPosition && (state === 'matching' || hasAlert)
    ? [{ id, coordinate: pickupPosition, tone: hasAlert ? 'error' : 'dark' }]
    : [];
}

/** Every online driver, and a dot at the pickup of each order that has no driver or has an alert. */
export function FleetLayers({ orders, drivers, selectedDriverId, onSelect }: FleetLayersProps): ReactElement {
  const { vehicleTypes } = useScopedMarket();
  const navigate = useNavigate();

  const driverPoints = useMemo(() => {
    const vehicleClasses = new Map(vehicleTypes.map(({ id, vehicleClass }) => [id, vehicleClass]));
    const hasPictures = drivers.length <= MAX_PICTURE_COUNT;
    return drivers.flatMap(({ userId, position, heading, vehicleTypeId }): MapPoint[] =>
      position && userId !== selectedDriverId
        ? [
            {
              id: userId,
              coordinate: position,
              headingDeg: heading,
              vehicleClass: hasPictures ? vehicleClasses.get(vehicleTypeId) : undefined,
            },
          ]
        : [],
    );
  }, [drivers, selectedDriverId, vehicleTypes]);

  // Most changes to an order move no dot, and each new array redraws the map.
  const orderPoints = useStableValue(orders.flatMap(listOrderPoints));

  function openDriver(driverId: string): void {
    const order = orders.find((candidate) => candidate.driverId === driverId && candidate.endedAt === null);
    if (order) {
      onSelect(order.id);
    } else {
      void navigate(staffPaths.driver(driverId));
    }
  }

  return (
    <>
      <PointLayer id="drivers" points={driverPoints} onSelect={openDriver} />
      <PointLayer id="orders" points={orderPoints} onSelect={onSelect} />
    </>
  );
}
