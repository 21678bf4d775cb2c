import { useServerTime } from '@oriole/client/core';
import { formatCountdown, getStopLabel, joinDetails } from '@oriole/client/formatting';
import { getSearchRadiusM, type EpochMs, type Order } from '@oriole/domain';
import { alertCircle } from 'ionicons/icons';
import { memo, type ReactElement } from 'react';
import { Artwork, Icon, OrderStateTag } from '../../components';
import { useStaffTranslate } from '../locales';
import { describeOrderRoute } from '../order/orderDescriptions';
import { useScopedMarket } from '../shared/MarketScope';
import { SelectableRow } from '../shared/SelectableRow';

function MatchingDetail({ startedAt }: { startedAt: EpochMs }): string {
  const t = useStaffTranslate();
  const elapsedMs = useServerTime() - startedAt;
  return t('staff:board.searching', {
    elapsed: formatCountdown(elapsedMs),
    radius: getSearchRadiusM(elapsedMs) / 1000,
  });
}

function ProgressDetail({ order }: { order: Order }): ReactElement | string {
  const t = useStaffTranslate();
  const { formatters } = useScopedMarket();
  if (order.state === 'matching') {
    return <MatchingDetail startedAt={order.matchingStartedAt ?? order.createdAt} />;
  }
  if (order.state === 'draft') {
    return t('staff:board.pickupAt', { time: formatters.formatDayAndTime(order.scheduledAt ?? order.createdAt) });
  }
  const seq = order.stopSummaries.findIndex(({ status }) => status === 'pending' || status === 'arrived');
  const stop = order.stopSummaries[seq];
  const stopDetail =
    stop &&
    t(stop.status === 'arrived' ? 'staff:board.atStop' : 'staff:board.nextStop', {
      stop: getStopLabel({ ...stop, seq }, t),
    });
  return joinDetails(order.driver?.name, stopDetail);
}

interface BoardRowProps {
  order: Order;
  isSelected: boolean;
  onSelect: (orderId: string) => void;
}

export const BoardRow = memo(function BoardRow({ order, isSelected, onSelect }: BoardRowProps): ReactElement {
  const t = useStaffTranslate();
  return (
    <SelectableRow isSelected={isSelected} onSelect={() => onSelect(order.id)}>
      <span className="flex items-center gap-2">
        <Artwork name={`vehicle-${order.vehicleClass}`} className="h-6 w-11" />
        <span className="flex-1 whitespace-nowrap font-bold">{order.reference}</span>
        <OrderStateTag state={order.state} />
      </span>
      <span className="block truncate">{describeOrderRoute(order, t)}</span>
      {order.alerts.length > 0 ? (
        <span className="flex gap-1 text-caption font-semibold text-error">
          <Icon icon={alertCircle} size="sm" />
          <span className="truncate">{joinDetails(...order.alerts.map((alert) => t(`staff:alerts.${alert}`)))}</span>
        </span>
      ) : (
        <span className="block truncate text-caption text-muted">
          <ProgressDetail order={order} />
        </span>
      )}
    </SelectableRow>
  );
});
