import type { Order } from '@oriole/domain';
import { useVirtualizer } from '@tanstack/react-virtual';
import { useEffect, useEffectEvent, useMemo, useRef, type ReactElement } from 'react';
import { useStaffTranslate } from '../locales';
import { listBoardEntries } from './boardGroups';
import { BoardRow } from './BoardRow';

const HEADING_HEIGHT_PX = 29;
const ROW_HEIGHT_PX = 93;
/** The rows beyond the window let Tab move on while the list scrolls. */
const OVERSCAN_COUNT = 3;

export interface BoardRowsProps {
  orders: readonly Order[];
  selectedOrderId: string | null;
  onSelect: (orderId: string) => void;
}

/** Renders only the rows in view, so the cost of a click does not grow with the number of orders. */
export function BoardRows({ orders, selectedOrderId, onSelect }: BoardRowsProps): ReactElement {
  const t = useStaffTranslate();
  const scrollRef = useRef<HTMLDivElement>(null);
  const entries = useMemo(() => listBoardEntries(orders), [orders]);
  // eslint-disable-next-line react-hooks/incompatible-library -- the virtualizer is passed to no memoised component
  const virtualizer = useVirtualizer({
    count: entries.length,
    getScrollElement: () => scrollRef.current,
    getItemKey: (index) => entries[index]?.id ?? index,
    estimateSize: (index) => (entries[index]?.kind === 'heading' ? HEADING_HEIGHT_PX : ROW_HEIGHT_PX),
    overscan: OVERSCAN_COUNT,
  });

  // The map and the search can select an order whose row is out of view.
  const revealSelectedRow = useEffectEvent(() => {
    const index = entries.findIndex(({ id }) => id === selectedOrderId);
    if (index >= 0) {
      virtualizer.scrollToIndex(index);
    }
  });
  useEffect(() => revealSelectedRow(), [selectedOrderId]);

  return (
    <div ref={scrollRef} className="h-full overflow-y-auto [contain:strict]">
      <div className="relative" style={{ height: virtualizer.getTotalSize() }}>
        {virtualizer.getVirtualItems().map(({ key, index, start }) => {
          const entry = entries[index];
          return (
            <div
              key={key}
              ref={virtualizer.measureElement}
              data-index={index}
              className="absolute inset-x-0"
              style={{ top: start }}
            >
              {entry?.kind === 'heading' && (
                <h2 className="border-b bg-surface px-4 py-1.5 text-caption font-semibold text-secondary">
                  {t(`staff:board.groups.${entry.id}`)}
                </h2>
              )}
              {entry?.kind === 'order' && (
                <BoardRow order={entry.order} isSelected={entry.id === selectedOrderId} onSelect={onSelect} />
              )}
            </div>
          );
        })}
      </div>
    </div>
  );
}
