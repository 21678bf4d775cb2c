import { joinLoadables } from '@oriole/client/core';
import { useMarkets } from '@oriole/client/markets';
import { useOrderList, type OrderFilter } from '@oriole/client/orders';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSearchParams } from 'react-router';
import { EmptyState, LinkButton, LoadMoreButton, QueryState, SkeletonList, Tabs } from '../../components';
import { Page } from '../Page';
import { paths } from '../paths';
import { OrderCard } from './OrderCard';

const FILTERS = ['active', 'past'] as const;

function NoOrders({ filter }: { filter: OrderFilter }): ReactElement {
  const { t } = useTranslation();
  const hasOtherOrders = useOrderList(filter === 'active' ? 'past' : 'active').data?.length !== 0;
  return (
    <EmptyState
      artwork="state-no-orders"
      title={t(hasOtherOrders ? `orders.empty.${filter}Title` : 'orders.empty.title')}
      message={t(hasOtherOrders ? `orders.empty.${filter}Message` : 'orders.empty.message')}
    >
      <LinkButton to={paths.book}>{t('orders.empty.action')}</LinkButton>
    </EmptyState>
  );
}

function OrderList({ filter }: { filter: OrderFilter }): ReactElement {
  const list = useOrderList(filter);
  const query = joinLoadables(list, useMarkets(), (orders, markets) => ({ orders, markets }));

  return (
    <QueryState
      query={query}
      skeleton={<SkeletonList className="space-y-3 [&>*]:h-[5.5rem] [&>*]:rounded-card [&>*]:border [&>*]:px-5" />}
    >
      {({ orders, markets }) =>
        orders.length === 0 ? (
          <NoOrders filter={filter} />
        ) : (
          <div className="space-y-3">
            {orders.map((order) => {
              const market = markets.find(({ id }) => id === order.marketId);
              return market && <OrderCard key={order.id} order={order} market={market} />;
            })}
            <LoadMoreButton list={list} />
          </div>
        )
      }
    </QueryState>
  );
}

export function OrdersPage(): ReactElement {
  const { t } = useTranslation();
  const [searchParams, setSearchParams] = useSearchParams();
  const filter = searchParams.get('filter') === 'past' ? 'past' : 'active';

  return (
    <Page title={t('orders.title')}>
      <Tabs
        label={t('orders.title')}
        options={FILTERS.map((value) => ({ value, label: t(`orders.filters.${value}`) }))}
        value={filter}
        onChange={(value) => setSearchParams({ filter: value }, { replace: true })}
        panelClassName="mt-5"
      >
        <OrderList filter={filter} />
      </Tabs>
    </Page>
  );
}
