import { ESTIMATE_REFRESH_MS, useJob, useTracking } from '@oriole/client/orders';
import { sumAmounts, type Market } from '@oriole/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, ProgressBar, Text } from '@/components';
import type { JobViewProps } from '../tracking/types';

function JobProgress({ job, market }: JobViewProps): ReactElement {
  const { t } = useTranslation();
  const { headline, stopProgress } = useTracking(job, market, ESTIMATE_REFRESH_MS);
  return (
    <View className="flex-row items-center gap-4 rounded-inset bg-surface-selected p-3">
      <View className="flex-1 gap-2">
        <Text variant="bodySmall" weight="semibold">
          {headline.title}
        </Text>
        <ProgressBar progress={sumAmounts(stopProgress) / stopProgress.length} label={t('tracking.progressLabel')} />
      </View>
      <View className="flex-row items-center">
        <Text variant="bodySmall" tone="accent" weight="semibold">
          {t('orders.track')}
        </Text>
        <Icon name="chevron-forward" size="sm" tone="accent" />
      </View>
    </View>
  );
}

export function OrderProgressStrip({ orderId, market }: { orderId: string; market: Market }): ReactElement | null {
  const job = useJob(orderId).data;
  return job ? <JobProgress job={job} market={market} /> : null;
}
