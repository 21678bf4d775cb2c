import { useOrder } from '@oriole/client/orders';
import type { Order } from '@oriole/domain';
import { close } from 'ionicons/icons';
import { useEffect, useRef, type KeyboardEvent, type ReactElement } from 'react';
import { IconButton, OrderStateTag, QueryState, SkeletonList } from '../../components';
import { useStaffTranslate } from '../locales';
import { MEMORY_ONLY } from '../shared/cacheOptions';
import { MarketScope, useScopedMarket } from '../shared/MarketScope';
import { OrderActions } from './OrderActions';
import { OrderAlerts } from './OrderAlerts';
import { OrderDriver } from './OrderDriver';
import { OrderFacts } from './OrderFacts';
import { OrderPayment } from './OrderPayment';
import { OrderStops } from './OrderStops';
import { OrderTimeline } from './OrderTimeline';
import { RefusedActions } from './RefusedActions';

function OrderContent({ order }: { order: Order }): ReactElement {
  const t = useStaffTranslate();
  const { formatters } = useScopedMarket();
  return (
    <>
      <div className="px-5 pb-3 pt-5">
        <div className="flex min-h-8 flex-wrap items-center gap-x-2 pr-9">
          <h2 className="text-heading">{order.reference}</h2>
          <OrderStateTag state={order.state} />
        </div>
        <p className="mt-1 line-clamp-2 break-words text-muted">
          {t('staff:order.placedBy', {
            time: formatters.formatDayAndTime(order.createdAt),
            name: order.customerName || t('staff:people.deleted'),
          })}
        </p>
      </div>
      <div className="relative min-h-0 flex-1 space-y-3 overflow-y-auto px-5 pb-5 [&>section]:border-t [&>section]:pb-1 [&>section]:pt-4 [&>section:first-of-type]:border-0 [&>section:first-of-type]:pt-1 [&_h2]:text-body [&_h2]:font-bold">
        <OrderAlerts order={order} />
        <OrderDriver order={order} />
        <RefusedActions order={order} />
        <OrderStops order={order} />
        <OrderPayment order={order} />
        <OrderFacts order={order} />
        <OrderTimeline order={order} />
      </div>
      <OrderActions order={order} />
    </>
  );
}

interface OrderPanelProps {
  orderId: string;
  /** The board's live copy, which lets the panel open without a request. */
  listedOrder?: Order;
  onClose: () => void;
}

/** Not modal: the list and the map beside it stay usable. */
export function OrderPanel({ orderId, listedOrder, onClose }: OrderPanelProps): ReactElement {
  const t = useStaffTranslate();
  const order = useOrder(orderId, MEMORY_ONLY);
  const panelRef = useRef<HTMLElement>(null);
  const openerRef = useRef<Element | null>(null);

  useEffect(() => {
    if (document.activeElement !== panelRef.current) {
      openerRef.current = document.activeElement;
    }
    panelRef.current?.focus();
  }, [orderId]);

  function closePanel(): void {
    if (openerRef.current instanceof HTMLElement) {
      openerRef.current.focus();
    }
    onClose();
  }

  function handleKeyDown({ key, target, currentTarget }: KeyboardEvent): void {
    // Events from the panel's dialogs bubble here through their portal.
    if (key === 'Escape' && target instanceof Node && currentTarget.contains(target)) {
      closePanel();
    }
  }

  return (
    <aside
      ref={panelRef}
      tabIndex={-1}
      aria-label={t('staff:order.panel')}
      onKeyDown={handleKeyDown}
      className="relative z-10 flex w-drawer shrink-0 flex-col border-l bg-background !outline-none"
    >
      <IconButton icon={close} label={t('common.close')} className="absolute right-4 top-4" onClick={closePanel} />
      <QueryState
        query={{ ...order, data: listedOrder ?? order.data }}
        skeleton={<SkeletonList rowCount={6} className="px-5 pt-14" />}
      >
        {(data) => (
          <MarketScope marketId={data.marketId}>
            <OrderContent key={data.id} order={data} />
          </MarketScope>
        )}
      </QueryState>
    </aside>
  );
}
