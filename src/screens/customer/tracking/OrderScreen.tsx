import { useMarket } from '@oriole/client/markets';
import { useJob, useOrder } from '@oriole/client/orders';
import { isJobState } from '@oriole/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, ErrorState, FareBreakdown, Screen, SkeletonList } from '@/components';
import { useMutedNotifications } from '@/features/notifications/useMutedNotifications';
import type { CustomerScreenProps } from '@/routes/customerRouteTypes';
import { OrderCard } from '../orders/OrderCard';
import { ReceiptView } from '../receipt/ReceiptView';
import { LiveTrackingView } from './LiveTrackingView';
import { UnfulfilledView } from './UnfulfilledView';
import { WaitingView } from './WaitingView';
import type { JobViewProps } from './types';
import { useOrderStateHaptics } from './useOrderStateHaptics';

function JobView({ job, market }: JobViewProps): ReactElement {
  const { state, pickedUpAt } = job.order;
  if (state === 'draft' || state === 'matching') {
    return <WaitingView job={job} market={market} />;
  }
  if (isJobState(state)) {
    return <LiveTrackingView job={job} market={market} />;
  }
  return pickedUpAt === null ? (
    <UnfulfilledView job={job} market={market} />
  ) : (
    <ReceiptView job={job} market={market} />
  );
}

/** One order through its whole life: Tracking while it is active, then its Receipt. */
export function OrderScreen({ navigation, route }: CustomerScreenProps<'Tracking'>): ReactElement {
  const { t } = useTranslation();
  const order = useOrder(route.params.orderId).data;
  const job = useJob(route.params.orderId);
  const market = useMarket(order?.marketId);
  useOrderStateHaptics(order?.state);
  useMutedNotifications(
    ({ orderId, type }) => orderId === order?.id && type !== 'new_message' && type !== 'support_reply',
  );

  if (job.data && market.data) {
    return <JobView job={job.data} market={market.data} />;
  }

  const error = job.error ?? market.error;
  const isOnlySummaryCached = error?.code === 'network_unavailable' && order && market.data;
  return (
    <Screen title={order ? t('tracking.title', { reference: order.reference }) : ''} onBack={navigation.goBack}>
      {!error && <SkeletonList rowCount={3} variant="card" />}
      {isOnlySummaryCached && market.data && (
        <View className="gap-3">
          <OrderCard order={order} market={market.data} />
          <Card variant="tinted">
            <FareBreakdown fare={order} market={market.data} />
          </Card>
        </View>
      )}
      {error && !isOnlySummaryCached && <ErrorState error={error} onRetry={() => [job.refetch(), market.refetch()]} />}
    </Screen>
  );
}
