import { useState, type ReactElement } from 'react';
import { EmptyState, Tabs } from '../../components';
import { useStaffTranslate } from '../locales';
import { BOARD_FILTERS, filterBoardOrders, type BoardFilter } from './boardGroups';
import { BoardRows, type BoardRowsProps } from './BoardRows';

export function BoardList({ orders, ...rowProps }: BoardRowsProps): ReactElement {
  const t = useStaffTranslate();
  const [filter, setFilter] = useState<BoardFilter>('all');
  const filteredOrders = filterBoardOrders(orders, filter);
  const options = BOARD_FILTERS.map((value) => ({
    value,
    label: t(`staff:board.filters.${value}`, { number: filterBoardOrders(orders, value).length }),
  }));

  return (
    <Tabs
      label={t('staff:pages.orders')}
      options={options}
      value={filter}
      onChange={setFilter}
      className="flex min-h-0 flex-1 flex-col"
      listClassName="!gap-1.5 border-b px-4 py-3 [&>*]:px-3"
      panelClassName="min-h-0 flex-1 [&>*]:h-full [&>*]:!-outline-offset-2"
    >
      {filteredOrders.length > 0 ? (
        <BoardRows orders={filteredOrders} {...rowProps} />
      ) : (
        <EmptyState
          artwork={filter === 'all' ? 'state-no-orders' : 'state-delivered'}
          title={t(`staff:board.empty.${filter}.title`)}
          message={t(`staff:board.empty.${filter}.message`)}
        />
      )}
    </Tabs>
  );
}
