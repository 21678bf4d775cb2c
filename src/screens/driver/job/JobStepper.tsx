import { tokens } from '@oriole/client/design';
import { getStopStatus, type Stop } from '@oriole/domain';
import clsx from 'clsx';
import type { TFunction } from 'i18next';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getStopBadge, Icon, StopBadge, Text } from '@/components';

/** With more stops, the labels no longer fit a 360 dp screen. */
const MAX_LABELLED_STOP_COUNT = 5;
const SMALL_BADGE_SIZE = 20;

function getShortLabel({ kind, seq }: Stop, t: TFunction): string {
  if (kind === 'dropoff') {
    return t('jobs.active.stop', { number: seq });
  }
  return t(kind === 'pickup' ? 'catalog.stopKinds.pickup' : 'jobs.active.return');
}

function getConnectorClass(stop: Stop, currentStop: Stop): string {
  if (stop.arrivedAt !== null) {
    return 'bg-success';
  }
  return stop.seq === currentStop.seq ? 'bg-brand' : 'bg-hairline';
}

function UpcomingBadge({ stop, size }: { stop: Stop; size: number }): ReactElement {
  return (
    <View className="items-center justify-center rounded-pill bg-secondary" style={{ width: size, height: size }}>
      {stop.kind === 'return' ? (
        <Icon name="return-down-back" size={size * 0.6} tone="secondary" />
      ) : (
        <Text variant="caption" weight="semibold" tone="secondary" allowFontScaling={false}>
          {stop.seq}
        </Text>
      )}
    </View>
  );
}

export function JobStepper({ stops, currentStop }: { stops: Stop[]; currentStop: Stop }): ReactElement {
  const { t } = useTranslation();
  const hasLabels = stops.length <= MAX_LABELLED_STOP_COUNT;
  const badgeSize = hasLabels ? tokens.size.stopBadge : SMALL_BADGE_SIZE;
  const label = t('jobs.active.progress', {
    stop: getShortLabel(currentStop, t),
    doneCount: currentStop.seq,
    total: stops.length,
  });

  return (
    <View accessible role="img" aria-label={label} className="flex-row">
      {stops.map((stop) => (
        <Fragment key={stop.id}>
          {stop.seq > 0 && (
            <View
              className={clsx(
                'h-[3px] flex-1 rounded-pill',
                hasLabels ? '-mx-2 mt-2.5' : 'mx-0.5 mt-2',
                getConnectorClass(stop, currentStop),
              )}
            />
          )}
          <View className={clsx('items-center gap-1', hasLabels && 'w-12')}>
            {stop.seq > currentStop.seq ? (
              <UpcomingBadge stop={stop} size={badgeSize} />
            ) : (
              <StopBadge {...getStopBadge(stop, getStopStatus(stop))} size={badgeSize} />
            )}
            {hasLabels && (
              <Text
                variant="caption"
                numberOfLines={1}
                allowFontScaling={false}
                weight={stop.seq === currentStop.seq ? 'bold' : 'regular'}
                tone={stop.seq === currentStop.seq ? 'default' : 'muted'}
              >
                {getShortLabel(stop, t)}
              </Text>
            )}
          </View>
        </Fragment>
      ))}
    </View>
  );
}
