import { useClient } from '@oriole/client/core';
import { useErrorMessage } from '@oriole/client/formatting';
import { useMutation } from '@tanstack/react-query';
import { downloadOutline } from 'ionicons/icons';
import type { ReactElement } from 'react';
import { toast } from 'sonner';
import { Button } from '../../components';
import { downloadCsv } from '../../downloadCsv';
import { useStaffTranslate } from '../locales';
import { formatCount } from '../shared/figureFormats';
import { useScopedMarket } from '../shared/MarketScope';
import { createOrderCsvRows } from './orderCsv';
import { countOrders, fetchAllOrders, queryOrders, type OrderFilter } from './orderQueries';

/** The browser holds the whole export in memory. */
const MAX_EXPORT_COUNT = 20_000;

/** Exports every order that matches `filter`, not only the loaded pages. */
export function ExportButton({ filter, isDisabled }: { filter: OrderFilter; isDisabled: boolean }): ReactElement {
  const t = useStaffTranslate();
  const { firestore } = useClient();
  const { market, formatters } = useScopedMarket();
  const getErrorMessage = useErrorMessage();

  async function exportOrders(): Promise<void> {
    const ordersQuery = queryOrders(firestore, market, filter);
    const orderCount = await countOrders(ordersQuery);
    if (orderCount > MAX_EXPORT_COUNT) {
      toast.error(t('staff:orders.tooMany', { number: formatCount(orderCount), limit: formatCount(MAX_EXPORT_COUNT) }));
      return;
    }
    const orders = await fetchAllOrders(ordersQuery);
    downloadCsv(
      `orders-${market.id}-${filter.firstDayKey}-${filter.lastDayKey}.csv`,
      createOrderCsvRows(orders, market, formatters),
    );
    toast.success(t('staff:orders.exported', { count: orders.length }));
  }

  const { mutate, isPending } = useMutation({
    mutationFn: exportOrders,
    onError: (error) => toast.error(getErrorMessage(error)),
  });

  return (
    <Button
      variant="inverse"
      icon={downloadOutline}
      className="ml-auto"
      disabled={isDisabled}
      isLoading={isPending}
      onClick={() => mutate()}
    >
      {t('staff:orders.export')}
    </Button>
  );
}
