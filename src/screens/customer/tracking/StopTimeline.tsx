import { useFormatters } from '@oriole/client/formatting';
import { describeStop, ESTIMATE_REFRESH_MS, useProofs, useTracking } from '@oriole/client/orders';
import { findCurrentStop, getStopStatus, type Stop } from '@oriole/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getStopBadge, StopRow, Text } from '@/components';
import type { JobViewProps } from './types';

/** Its own component, so that a new position re-renders the time and not the row. */
function StopTime({ job, market, stop }: JobViewProps & { stop: Stop }): ReactElement {
  const { formatTime } = useFormatters(market);
  const { arrivals, now } = useTracking(job, market, ESTIMATE_REFRESH_MS);
  const isCurrent = stop === findCurrentStop(job.stops);
  return (
    <Text variant="bodySmall" tone={isCurrent ? 'default' : 'muted'} weight={isCurrent ? 'bold' : 'regular'} isTabular>
      {formatTime(stop.doneAt ?? arrivals[stop.seq] ?? now)}
    </Text>
  );
}

export function StopTimeline({ job, market }: JobViewProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters(market);
  const proofs = useProofs(job.order.id).data ?? [];

  return (
    <View>
      {job.stops.map((stop) => (
        <StopRow
          key={stop.id}
          stop={getStopBadge(stop, getStopStatus(stop))}
          title={stop.title}
          subtitle={describeStop(
            stop,
            proofs.find(({ stopId }) => stopId === stop.id),
            { t, formatters },
          )}
          trailing={<StopTime job={job} market={market} stop={stop} />}
          isFirst={stop.seq === 0}
          isLast={stop.seq === job.stops.length - 1}
        />
      ))}
    </View>
  );
}
