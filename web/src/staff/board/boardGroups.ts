import type { Order } from '@oriole/domain';

export const BOARD_FILTERS = ['all', 'alerts', 'matching'] as const;
export type BoardFilter = (typeof BOARD_FILTERS)[number];

const GROUP_NAMES = ['attention', 'inProgress', 'scheduled'] as const;
type BoardGroupName = (typeof GROUP_NAMES)[number];

export type BoardEntry = { kind: 'heading'; id: BoardGroupName } | { kind: 'order'; id: string; order: Order };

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
export function listBoardEntries(orders: readonly Order[]): BoardEntry[] {
  const sortedOrders = orders.toSorted((a, b) => (a.scheduledAt ?? a.createdAt) - (b.scheduledAt ?? b.createdAt));
  return GROUP_NAMES.flatMap((name): BoardEntry[] => {
    const rows = sortedOrders
      .filter((order) => getGroupName(order) === name)
      .map((order): BoardEntry => ({ kind: 'order', id: order.id, order }));
    return rows.length === 0 ? [] : [{ kind: 'heading', id: name }, ...rows];
  });
}
