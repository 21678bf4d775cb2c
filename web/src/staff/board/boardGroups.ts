import type { Order } from '@oriole/domain';

export const BOARD_FILTERS = ['all', 'alerts', 'matching'] as const;
export type BoardFilter = (typeof BOARD_FILTERS)[number];

const GROUP_NAMES = ['attention', 'inProgress', 'scheduled'] as const;
export type BoardGroupName = (typeof GROUP_NAMES)[number];

export interface BoardGroup {
  name: BoardGroupName;
  orders: Order[];
}

export function filterBoardOrders(orders: readonly Order[], filter: BoardFilter): readonly Order[] {
  switch (filter) {
    case 'all':
      return orders;
    case 'alerts':
      return orders.filter(({ alerts }) => alerts.length > 0);
    case 'matching':
      return orders.filter(({ state }) => state === 'matching');
  }
}

function getGroupName({ alerts, state }: Order): BoardGroupName {
  if (alerts.length > 0) {
    return 'attention';
  }
  return state === 'draft' ? 'scheduled' : 'inProgress';
}

/** Alerts come first. Within a group the earliest order leads, so a new one never moves the rows under the pointer. */
export function groupBoardOrders(orders: readonly Order[]): BoardGroup[] {
  const sortedOrders = orders.toSorted((a, b) => (a.scheduledAt ?? a.createdAt) - (b.scheduledAt ?? b.createdAt));
  return GROUP_NAMES.map((name) => ({
    name,
    orders: sortedOrders.filter((order) => getGroupName(order) === name),
  })).filter((group) => group.orders.length > 0);
}
