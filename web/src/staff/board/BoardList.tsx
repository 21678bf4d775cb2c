import type { Order } from '@oriole/domain';
import { useState, type ReactElement } from 'react';
import { EmptyState, Tabs } from '../../components';
import { useStaffTranslate } from '../locales';
import { BOARD_FILTERS, filterBoardOrders, groupBoardOrders, type BoardFilter } from './boardGroups';
import { BoardRow } from './BoardRow';

interface BoardListProps {
  orders: readonly Order[];
  selectedOrderId: string | null;
  onSelect: (orderId: string) => void;
}

function GroupedRows({ orders, selectedOrderId, onSelect }: BoardListProps): ReactElement {
  const t = useStaffTranslate();
  return (
    <div className="h-full overflow-y-auto">
      {groupBoardOrders(orders).map((group) => (
        <div key={group.name}>
          <h2 className="border-b bg-surface px-4 py-1.5 text-caption font-semibold text-secondary">
            {t(`staff:board.groups.${group.name}`)}
          </h2>
          {group.orders.map((order) => (
            <BoardRow key={order.id} order={order} isSelected={order.id === selectedOrderId} onSelect={onSelect} />
          ))}
        </div>
      ))}
    </div>
  );
}

export function BoardList({ orders, ...rowProps }: BoardListProps): ReactElement {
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
        <GroupedRows orders={filteredOrders} {...rowProps} />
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
