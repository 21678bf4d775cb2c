import { useIsOnline, useServerTime } from '@oriole/client/core';
import { SECOND_MS } from '@oriole/domain';
import { cloudOfflineOutline, radioOutline } from 'ionicons/icons';
import type { ReactElement } from 'react';
import { QueryState, SkeletonList, Tag } from '../../components';
import { PageHeader } from '../layout/PageHeader';
import { useStaffTranslate } from '../locales';
import { OrderPanel } from '../order/OrderPanel';
import { ORDER_PARAM } from '../paths';
import { useScopedMarket } from '../shared/MarketScope';
import { useIdParam } from '../shared/useUrlParam';
import { BoardFigures } from './BoardFigures';
import { BoardList } from './BoardList';
import { BoardMap } from './BoardMap';
import { useBoardOrders } from './useBoardOrders';
import { useOnlineDrivers } from './useOnlineDrivers';

function LiveTag({ hasError }: { hasError: boolean }): ReactElement {
  const t = useStaffTranslate();
  const { formatters } = useScopedMarket();
  const isOnline = useIsOnline();
  const now = useServerTime(10 * SECOND_MS);
  return isOnline && !hasError ? (
    <Tag tone="success" icon={radioOutline}>
      {t('staff:board.live', { time: formatters.formatTime(now) })}
    </Tag>
  ) : (
    <Tag tone="error" icon={cloudOfflineOutline}>
      {t('staff:board.notLive')}
    </Tag>
  );
}

export function BoardPage(): ReactElement {
  const t = useStaffTranslate();
  const { market } = useScopedMarket();
  const orders = useBoardOrders(market.id);
  const drivers = useOnlineDrivers(market.id);
  const [orderId, selectOrder] = useIdParam(ORDER_PARAM);

  return (
    <>
      <PageHeader
        title={t('staff:pages.board')}
        accessory={(orders.data ?? orders.error) && <LiveTag hasError={Boolean(orders.error ?? drivers.error)} />}
      />
      <BoardFigures orders={orders} drivers={drivers} />
      <div className="relative flex min-h-0 flex-1">
        <div className="flex w-order-list shrink-0 flex-col border-r">
          <QueryState query={orders} skeleton={<SkeletonList rowCount={8} className="px-4" />}>
            {(boardOrders) => <BoardList orders={boardOrders} selectedOrderId={orderId} onSelect={selectOrder} />}
          </QueryState>
        </div>
        <BoardMap orders={orders.data} drivers={drivers.data} selectedOrderId={orderId} onSelect={selectOrder} />
        {orderId && (
          // The panel lies over the map, because resizing the map's canvas would delay the click.
          <div className="absolute inset-y-0 right-0 flex">
            <OrderPanel
              orderId={orderId}
              listedOrder={orders.data?.find(({ id }) => id === orderId)}
              onClose={() => selectOrder(null)}
            />
          </div>
        )}
      </div>
    </>
  );
}
