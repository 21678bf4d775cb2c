import { useMatchingProgress } from '@oriole/client/orders';
import { MATCHING_TIMEOUT_MS, type Order } from '@oriole/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DrainingBar, StateArtwork, Text, useAnnouncement, useIsTextLarge } from '@/components';
import { PromiseTag } from '../booking/PromiseTag';

export function MatchingStatus({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const { remainingMs, timeLeft, subtitle, paymentNote } = useMatchingProgress(order);
  const isTextLarge = useIsTextLarge();
  useAnnouncement(t('tracking.matching.title'));

  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-2">
        <View className="flex-1 gap-1">
          <Text variant="titleSmall" role="heading">
            {t('tracking.matching.title')}
          </Text>
          <Text variant="bodySmall" tone="secondary">
            {subtitle}
          </Text>
          {order.fitsDeliveryPromise && <PromiseTag />}
        </View>
        {!isTextLarge && <StateArtwork name="searchingDriver" width={104} />}
      </View>
      <DrainingBar remainingMs={remainingMs} totalMs={MATCHING_TIMEOUT_MS} label={timeLeft} />
      <View className="flex-row justify-between gap-3">
        <Text variant="caption" tone="muted" className="flex-1">
          {paymentNote}
        </Text>
        <Text variant="caption" weight="semibold" isTabular>
          {timeLeft}
        </Text>
      </View>
    </View>
  );
}
