import { joinDetails, useFormatters } from '@oriole/client/formatting';
import { describeStop, describeStopTimes, useProofs } from '@oriole/client/orders';
import { getStopStatus } from '@oriole/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StopImages, StopList, type StopListItem } from '../../components';
import type { JobViewProps } from '../orders/RequestedJob';

export function ReceiptStops({ job: { order, stops }, market }: JobViewProps): ReactElement {
  const { t } = useTranslation();
  const context = { t, formatters: useFormatters(market) };
  const proofs = useProofs(order.id).data ?? [];

  const items = stops.map((stop): StopListItem => {
    const proof = proofs.find(({ stopId }) => stopId === stop.id);
    return {
      ...stop,
      status: getStopStatus(stop),
      subtitle: (
        <>
          <p>{joinDetails(stop.unit, stop.address)}</p>
          <p className="mt-1 text-secondary">
            {stop.doneAt === null ? t('orders.receipt.notVisited') : describeStop(stop, proof, context)}
          </p>
          <p>{describeStopTimes(stop, context)}</p>
        </>
      ),
      trailing: <StopImages stop={stop} proof={proof} className="max-sm:flex-col max-sm:items-end" />,
    };
  });

  return <StopList stops={items} />;
}
