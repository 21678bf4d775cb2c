import { useFormatters } from '@oriole/client/formatting';
import { describePayment, describeStop, useProofs } from '@oriole/client/orders';
import { findCurrentStop, getStopStatus, type EpochMs } from '@oriole/domain';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FareBreakdown, StopList, Tag, type StopListItem } from '../../components';
import type { JobViewProps } from '../orders/useRequestedJob';

/** The stops and the price. `arrivals` holds the estimates once a driver has the order. */
export function StopsAndFare({
  job: { order, stops },
  market,
  arrivals = [],
}: JobViewProps & { arrivals?: EpochMs[] }): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters(market);
  const proofs = useProofs(order.id).data ?? [];
  const currentStop = findCurrentStop(stops);

  const items = stops.map((stop): StopListItem => {
    const time = stop.doneAt ?? arrivals[stop.seq];
    const proof = proofs.find(({ stopId }) => stopId === stop.id);
    return {
      ...stop,
      status: getStopStatus(stop),
      subtitle: describeStop(stop, proof, { t, formatters }),
      trailing: time !== undefined && (
        <span className={clsx('pt-0.5 tabular-nums', stop === currentStop ? 'font-bold' : 'text-muted')}>
          {formatters.formatTime(time)}
        </span>
      ),
    };
  });

  return (
    <>
      <StopList stops={items} className="border-y py-4" />
      <FareBreakdown fare={order} market={market} totalAccessory={<Tag>{describePayment(order, t)}</Tag>} />
    </>
  );
}
