import { useLiveQuery } from '@oriole/client/core';
import { joinDetails } from '@oriole/client/formatting';
import { collectionPaths, MINUTE_MS, type Order, type OrderEvent } from '@oriole/domain';
import { collection } from 'firebase/firestore';
import type { ReactElement } from 'react';
import { QueryState, Section, SkeletonList } from '../../components';
import { useStaffTranslate } from '../locales';
import { useScopedMarket } from '../shared/MarketScope';
import { useUserName } from '../shared/users';
import { describeStopAt } from './orderDescriptions';

function TimelineEntry({ event, order }: { event: OrderEvent; order: Order }): ReactElement {
  const t = useStaffTranslate();
  const { formatters } = useScopedMarket();
  const actorName = useUserName(event.actorId);
  const stop = describeStopAt(order, event.stopSeq ?? 0, t);
  const isDelayed = Math.abs(event.receivedAt - event.occurredAt) > MINUTE_MS;

  return (
    <li className="group flex gap-3">
      <span className="flex w-stop-badge shrink-0 flex-col items-center pt-1.5">
        <span className="size-2 rounded-pill bg-control-border group-last:bg-foreground" />
        <span className="mt-1.5 w-0.5 flex-1 rounded-pill bg-hairline group-last:hidden" />
      </span>
      <div className="min-w-0 flex-1 break-words pb-3 group-last:pb-0">
        <p className="font-medium">{t(`staff:events.${event.type}`, { stop })}</p>
        <p className="text-caption text-muted">
          {joinDetails(
            actorName,
            event.releaseReason && t(`staff:order.releaseReasons.${event.releaseReason}`),
            isDelayed && t('staff:order.receivedAt', { time: formatters.formatDayAndTime(event.receivedAt) }),
          )}
        </p>
      </div>
      <time title={formatters.formatDayAndTime(event.occurredAt)} className="whitespace-nowrap tabular-nums text-muted">
        {formatters.formatTime(event.occurredAt)}
      </time>
    </li>
  );
}

/** Orders events that one transaction wrote with the same time. */
const TIE_RANKS: Partial<Record<OrderEvent['type'], number>> = { placed: -1, completed: 1 };

function compareEvents(first: OrderEvent, second: OrderEvent): number {
  return first.receivedAt - second.receivedAt || (TIE_RANKS[first.type] ?? 0) - (TIE_RANKS[second.type] ?? 0);
}

export function OrderTimeline({ order }: { order: Order }): ReactElement {
  const t = useStaffTranslate();
  const events = useLiveQuery<OrderEvent>({
    queryKey: ['orderEvents', order.id],
    createQuery: (firestore) => collection(firestore, collectionPaths.orderEvents(order.id)),
  });

  return (
    <Section title={t('staff:order.timeline')}>
      <QueryState query={events} skeleton={<SkeletonList rowCount={2} />}>
        {(data) => (
          <ol>
            {data.toSorted(compareEvents).map((event) => (
              <TimelineEntry key={event.id} event={event} order={order} />
            ))}
          </ol>
        )}
      </QueryState>
    </Section>
  );
}
