import { useServerTime } from '@oriole/client/core';
import { useDriverPosition } from '@oriole/client/orders';
import { SECOND_MS, type Order } from '@oriole/domain';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { DriverCard } from '../../components';
import { useStaffTranslate } from '../locales';
import { staffPaths } from '../paths';
import { useScopedMarket } from '../shared/MarketScope';

export function OrderDriver({ order }: { order: Order }): ReactElement | null {
  const t = useStaffTranslate();
  const { formatters } = useScopedMarket();
  const position = useDriverPosition(order);
  const now = useServerTime();
  if (!order.driver || !order.driverId) {
    return null;
  }

  function describeLastSeen(capturedAt: number): string {
    const seconds = Math.max(0, Math.floor((now - capturedAt) / SECOND_MS));
    const duration = seconds < 60 ? t('staff:units.seconds', { seconds }) : formatters.formatDuration(seconds);
    return t('staff:order.lastSeen', { duration });
  }

  return (
    <Link to={staffPaths.driver(order.driverId)} className="block rounded-card transition hover:brightness-95">
      <DriverCard
        driver={
          order.driver.name
            ? order.driver
            : { ...order.driver, name: t('staff:people.deleted'), plate: order.driver.plate || '–' }
        }
        detail={position ? describeLastSeen(position.capturedAt) : formatters.localize(order.vehicleName)}
      />
    </Link>
  );
}
