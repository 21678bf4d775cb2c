import type { OnlineDriver, Order } from '@oriole/domain';
import { useMemo, type ReactElement } from 'react';
import { useNavigate } from 'react-router';
import { PointLayer, type MapPoint } from '../../components';
import { staffPaths } from '../paths';
import { useScopedMarket } from '../shared/MarketScope';

interface FleetLayersProps {
  orders: readonly Order[];
  drivers: readonly OnlineDriver[];
  /** This driver has a live marker instead. */
  selectedDriverId: string | null;
  onSelect: (orderId: string) => void;
}

/** Every online driver, and a dot at the pickup of each order that has no driver or has an alert. */
export function FleetLayers({ orders, drivers, selectedDriverId, onSelect }: FleetLayersProps): ReactElement {
  const { vehicleTypes } = useScopedMarket();
  const navigate = useNavigate();

  const driverPoints = useMemo(() => {
    const vehicleClasses = new Map(vehicleTypes.map(({ id, vehicleClass }) => [id, vehicleClass]));
    return drivers.flatMap(({ userId, position, heading, vehicleTypeId }): MapPoint[] =>
      position && userId !== selectedDriverId
        ? [{ id: userId, coordinate: position, headingDeg: heading, vehicleClass: vehicleClasses.get(vehicleTypeId) }]
        : [],
    );
  }, [drivers, selectedDriverId, vehicleTypes]);

  const orderPoints = useMemo(
    () =>
      orders.flatMap(({ id, state, alerts, pickupPosition }): MapPoint[] =>
        pickupPosition && (state === 'matching' || alerts.length > 0)
          ? [{ id, coordinate: pickupPosition, tone: alerts.length > 0 ? 'error' : 'dark' }]
          : [],
      ),
    [orders],
  );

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
