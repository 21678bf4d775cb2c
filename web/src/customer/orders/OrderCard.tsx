import { joinDetails, useFormatters } from '@oriole/client/formatting';
import { isActiveState, type Market, type Order } from '@oriole/domain';
import { chevronForward } from 'ionicons/icons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { Artwork, Icon, OrderStateTag, StopBadge } from '../../components';
import { paths } from '../paths';

const MAX_VISIBLE_STOP_COUNT = 2;

export function OrderCard({ order, market }: { order: Order; market: Market }): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatDayAndTime, localize } = useFormatters(market);
  const hiddenStopCount = order.stopSummaries
    .slice(MAX_VISIBLE_STOP_COUNT)
    .filter(({ kind }) => kind === 'dropoff').length;
  const hasReceipt = !isActiveState(order.state) && order.state !== 'unmatched';

  return (
    <Link
      to={hasReceipt ? paths.receipt(order.id) : paths.order(order.id)}
      className="grid items-center gap-x-6 gap-y-3 rounded-card border px-5 py-4 transition hover:border-brand hover:bg-surface-selected lg:grid-cols-[20rem_1fr_18rem]"
    >
      <div className="flex items-center gap-4">
        <Artwork name={`vehicle-${order.vehicleClass}`} className="w-20" />
        <div>
          <p className="text-body font-bold">{order.reference}</p>
          <p className="text-secondary">
            {joinDetails(localize(order.vehicleName), formatDayAndTime(order.scheduledAt ?? order.createdAt))}
          </p>
        </div>
      </div>
      <div className="min-w-0 space-y-2">
        {order.stopSummaries.slice(0, MAX_VISIBLE_STOP_COUNT).map((stop, seq) => (
          <p key={seq} className="flex items-center gap-3">
            <StopBadge stop={{ ...stop, seq }} />
            <span className="truncate font-medium">{stop.title}</span>
            {seq > 0 && hiddenStopCount > 0 && (
              <span className="shrink-0 text-muted">+ {t('orders.moreStops', { count: hiddenStopCount })}</span>
            )}
          </p>
        ))}
      </div>
      <div className="flex items-center gap-4">
        <OrderStateTag state={order.state} />
        <span className="ml-auto text-body font-bold tabular-nums">{formatAmount(order.total)}</span>
        <Icon icon={chevronForward} className="text-muted" />
      </div>
    </Link>
  );
}
