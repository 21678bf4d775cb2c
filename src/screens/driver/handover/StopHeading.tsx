import { getStopLabel, joinDetails } from '@oriole/client/formatting';
import { countDropoffs } from '@oriole/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getStopBadge, StopBadge, Text } from '@/components';
import { useActiveJob } from '../DriverContext';

export function StopHeading(): ReactElement {
  const { t } = useTranslation();
  const { stops, step } = useActiveJob();
  const { stop } = step;

  function getPositionLabel(): string {
    if (stop.kind !== 'dropoff') {
      return getStopLabel(stop, t);
    }
    return stop.seq === stops.length - 1
      ? t('jobs.active.lastStop')
      : t('jobs.active.stopOf', { number: stop.seq, total: countDropoffs(stops) });
  }

  return (
    <View accessible className="flex-row items-center gap-3">
      <StopBadge {...getStopBadge(stop)} size={32} />
      <View className="flex-1">
        <Text weight="semibold" numberOfLines={2}>
          {stop.title}
        </Text>
        <Text variant="bodySmall" tone="muted">
          {joinDetails(stop.unit, getPositionLabel())}
        </Text>
      </View>
    </View>
  );
}
