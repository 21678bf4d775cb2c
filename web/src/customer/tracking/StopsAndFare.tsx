import { useFormatters } from '@oriole/client/formatting';
import { describePayment, useProofs } from '@oriole/client/orders';
import { findCurrentStop, getStopStatus, type EpochMs } from '@oriole/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FareBreakdown, StopList, StopTime, Tag, type StopListItem } from '../../components';
import { describeJobStop } from '../../describeJobStop';
import type { JobViewProps } from '../orders/RequestedJob';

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
      subtitle: describeJobStop(order, stop, proof, { t, formatters }),
      trailing: time !== undefined && <StopTime text={formatters.formatTime(time)} isCurrent={stop === currentStop} />,
    };
  });

  return (
    <>
      <StopList stops={items} className="border-y py-4" />
      <FareBreakdown fare={order} market={market} totalAccessory={<Tag>{describePayment(order, t)}</Tag>} />
    </>
  );
}
