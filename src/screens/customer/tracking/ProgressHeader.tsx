import { useIsOnline } from '@oriole/client/core';
import { useTracking } from '@oriole/client/orders';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice, Tag, Text, useAnnouncement } from '@/components';
import type { JobViewProps } from './types';

function StopProgressBar({ stopProgress }: { stopProgress: number[] }): ReactElement {
  const { t } = useTranslation();
  const reachedCount = stopProgress.filter((progress) => progress === 1).length;
  return (
    <View
      accessible
      role="progressbar"
      accessibilityLabel={t('tracking.progressLabel')}
      accessibilityValue={{ min: 0, max: stopProgress.length, now: reachedCount }}
      className="flex-row gap-1"
    >
      {stopProgress.map((progress, seq) => (
        <View key={seq} className="h-1.5 flex-1 overflow-hidden rounded-pill bg-hairline">
          <View className="h-full rounded-pill bg-brand" style={{ width: `${progress * 100}%` }} />
        </View>
      ))}
    </View>
  );
}

export function ProgressHeader({ job, market }: JobViewProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { headline, stopProgress, staleMessage, rentalMessage, isLate, driverPosition } = useTracking(job, market);
  useAnnouncement(headline.subtitle);

  return (
    <View className="gap-3">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="title" role="heading">
            {headline.title}
          </Text>
          <Text variant="bodySmall" tone="secondary">
            {headline.subtitle}
          </Text>
        </View>
        {isOnline && driverPosition && !staleMessage && (
          <Tag tone="success" icon="radio-outline" label={t('tracking.live')} />
        )}
      </View>
      <StopProgressBar stopProgress={stopProgress} />
      {(staleMessage || rentalMessage) && (
        <View className="flex-row flex-wrap gap-2">
          {staleMessage && <Tag tone="warning" icon="time-outline" label={staleMessage} />}
          {rentalMessage && <Tag icon="timer-outline" label={rentalMessage} />}
        </View>
      )}
      {isLate && <Notice tone="warning" icon="alert-circle" message={t('tracking.late')} />}
    </View>
  );
}
