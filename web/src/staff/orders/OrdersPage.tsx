import { useClient } from '@oriole/client/core';
import { DAY_MS, getDayKey, type Order } from '@oriole/domain';
import { useState, type ReactElement } from 'react';
import { Artwork, OrderStateTag, type TableColumn } from '../../components';
import { ConsolePage } from '../layout/ConsolePage';
import { useStaffTranslate } from '../locales';
import { describeOrderRoute } from '../order/orderDescriptions';
import { NO_VALUE } from '../shared/figureFormats';
import { ORDER_PARAM } from '../paths';
import { useScopedMarket } from '../shared/MarketScope';
import { OrderLink } from '../shared/OrderLink';
import { PagedTable } from '../shared/PagedTable';
import { useStaffList } from '../shared/useStaffList';
import { useIdParam } from '../shared/useUrlParam';
import { ExportButton } from './ExportButton';
import { OrderFilters } from './OrderFilters';
import { queryOrders, type OrderFilter } from './orderQueries';

const DEFAULT_DAY_COUNT = 7;

function useOrderColumns(isCompact: boolean): TableColumn<Order>[] {
  const t = useStaffTranslate();
  const { formatters } = useScopedMarket();
  const partyColumns: TableColumn<Order>[] = [
    {
      header: t('staff:people.roles.customer'),
      className: 'max-w-40 truncate',
      renderCell: (order) => order.customerName || t('staff:people.deleted'),
    },
    {
      header: t('staff:people.roles.driver'),
      className: 'max-w-40 truncate',
      renderCell: ({ driver }) => (driver ? driver.name || t('staff:people.deleted') : NO_VALUE),
    },
  ];
  return [
    {
      header: t('staff:columns.order'),
      renderCell: (order) => (
        <span className="flex w-max items-center gap-3">
          <Artwork name={`vehicle-${order.vehicleClass}`} className="w-11" />
          <span>
            <OrderLink orderId={order.id} reference={order.reference} />
            <span className="mt-0.5 block text-caption text-secondary">
              {formatters.formatDayAndTime(order.createdAt)}
            </span>
          </span>
        </span>
      ),
    },
    {
      header: t('staff:columns.route'),
      className: 'w-full max-w-0 truncate',
      renderCell: (order) => describeOrderRoute(order, t),
    },
    ...(isCompact ? [] : partyColumns),
    { header: t('staff:columns.status'), renderCell: (order) => <OrderStateTag state={order.state} /> },
    {
      header: t('catalog.fare.total'),
      isNumeric: true,
      className: 'font-semibold',
      renderCell: (order) => formatters.formatAmount(order.total),
    },
  ];
}

export function OrdersPage(): ReactElement {
  const t = useStaffTranslate();
  const { connection } = useClient();
  const { market } = useScopedMarket();
  const [orderId, selectOrder] = useIdParam(ORDER_PARAM);
  const columns = useOrderColumns(orderId !== null);
  const [filter, setFilter] = useState<OrderFilter>(() => ({
    state: 'all',
    firstDayKey: getDayKey(connection.getServerTime() - (DEFAULT_DAY_COUNT - 1) * DAY_MS, market.timeZone),
    lastDayKey: getDayKey(connection.getServerTime(), market.timeZone),
  }));
  const orders = useStaffList<Order>({
    queryKey: ['staffOrders', market.id, filter],
    createQuery: (firestore) => queryOrders(firestore, market, filter),
    orderField: 'createdAt',
  });
  const emptyMessage = t(
    filter.firstDayKey > filter.lastDayKey ? 'staff:orders.reversedRange' : 'staff:orders.emptyMessage',
  );

  return (
    <ConsolePage title={t('staff:pages.orders')}>
      <div className="mb-4 flex flex-wrap items-center gap-2">
        <OrderFilters filter={filter} onChange={setFilter} />
        <ExportButton filter={filter} isDisabled={!orders.data?.length} />
      </div>
      <PagedTable
        label={t('staff:pages.orders')}
        list={orders}
        columns={columns}
        getRowKey={({ id }) => id}
        selectedRowKey={orderId}
        onRowClick={({ id }) => selectOrder(id)}
        emptyState={{ artwork: 'state-no-orders', title: t('staff:orders.emptyTitle'), message: emptyMessage }}
      />
    </ConsolePage>
  );
}
