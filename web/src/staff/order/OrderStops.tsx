import { joinDetails } from '@oriole/client/formatting';
import { useProofs, useStops, useTracking } from '@oriole/client/orders';
import {
  findCurrentStop,
  getStopStatus,
  IDLE_POSITION_INTERVAL_MS,
  isJobState,
  type Job,
  type Order,
} from '@oriole/domain';
import type { ReactElement } from 'react';
import { QueryState, Section, SkeletonList, StopImages, StopList, StopTime, type StopListItem } from '../../components';
import { describeJobStop } from '../../describeJobStop';
import { useStaffTranslate } from '../locales';
import { MEMORY_ONLY } from '../shared/cacheOptions';
import { useScopedMarket } from '../shared/MarketScope';
import { PhoneLink } from '../shared/users';

function JobStops({ job }: { job: Job }): ReactElement {
  const t = useStaffTranslate();
  const { market, formatters } = useScopedMarket();
  const { arrivals } = useTracking(job, market, IDLE_POSITION_INTERVAL_MS);
  const proofs = useProofs(job.order.id, MEMORY_ONLY).data ?? [];
  const isUnderWay = isJobState(job.order.state);
  const currentStop = findCurrentStop(job.stops);

  const items = job.stops.map((stop): StopListItem => {
    const proof = proofs.find(({ stopId }) => stopId === stop.id);
    const time = stop.doneAt ?? (isUnderWay ? arrivals[stop.seq] : undefined);
    return {
      ...stop,
      status: getStopStatus(stop),
      title: stop.title || t('staff:order.erasedAddress'),
      subtitle: (
        <div className="space-y-1 [&>:empty]:hidden">
          <p className="text-secondary">{describeJobStop(job.order, stop, proof, { t, formatters })}</p>
          <p>{joinDetails(stop.unit, stop.address)}</p>
          <p className="italic">{joinDetails(stop.note, stop.failure?.note)}</p>
          <p className="py-1">
            {/* Until the stop is done, the first line names the contact. */}
            {stop.doneAt !== null && <span className="mr-2 empty:hidden">{stop.contactName}</span>}
            <PhoneLink phone={stop.contactPhone} />
          </p>
          <StopImages stop={stop} proof={proof} />
        </div>
      ),
      trailing: time !== undefined && <StopTime text={formatters.formatTime(time)} isCurrent={stop === currentStop} />,
    };
  });

  return <StopList stops={items} />;
}

export function OrderStops({ order }: { order: Order }): ReactElement {
  const t = useStaffTranslate();
  return (
    <Section title={t('staff:order.stops')}>
      <QueryState
        query={useStops(order.id, MEMORY_ONLY)}
        skeleton={<SkeletonList rowCount={order.stopSummaries.length} />}
      >
        {(stops) => <JobStops job={{ order, stops }} />}
      </QueryState>
    </Section>
  );
}
