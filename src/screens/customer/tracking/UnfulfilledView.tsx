import { useFormatters } from '@oriole/client/formatting';
import { describeOutcome } from '@oriole/client/orders';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, EmptyState, IconButton, Screen, Tag, useAnnouncement } from '@/components';
import { useCustomerNavigation } from '@/routes/customerRouteTypes';
import { OrderSummaryCard } from './OrderSummaryCard';
import type { JobViewProps } from './types';
import { useOpenSupport } from './useOpenSupport';
import { useRebooking } from './useRebooking';

/** An order that ended before its pickup: unmatched or cancelled. */
export function UnfulfilledView({ job, market }: JobViewProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters(market);
  const navigation = useCustomerNavigation();
  const { order } = job;
  const openSupport = useOpenSupport(order);
  const { startRebooking, dialog } = useRebooking(job);
  const isUnmatched = order.state === 'unmatched';
  const staffReason = order.cancelledBy === 'staff' ? order.cancelReason : null;
  const outcome = describeOutcome(order, { t, formatters });
  useAnnouncement(outcome);

  const footer = (
    <View className="gap-2">
      {isUnmatched ? (
        <>
          <Button label={t('tracking.unmatched.tryAgain')} onPress={() => startRebooking('confirm')} />
          <Button
            variant="secondary"
            label={t('tracking.unmatched.changeVehicle')}
            onPress={() => startRebooking('options')}
          />
        </>
      ) : (
        <Button label={t('orders.receipt.bookAgain')} onPress={() => startRebooking('route')} />
      )}
    </View>
  );

  return (
    <Screen
      title={t('tracking.title', { reference: order.reference })}
      onBack={navigation.goBack}
      headerRight={<IconButton icon="help-buoy-outline" label={t('common.help')} onPress={openSupport} />}
      footer={footer}
    >
      <EmptyState
        artwork={isUnmatched ? 'noDriver' : 'parcels'}
        title={outcome}
        message={staffReason || t(isUnmatched ? 'tracking.unmatched.message' : 'tracking.cancelled.message')}
      >
        {order.refundedAmount > 0 && (
          <Tag
            tone="success"
            icon="checkmark-circle"
            label={t('tracking.refunded', { amount: formatters.formatAmount(order.refundedAmount) })}
          />
        )}
      </EmptyState>
      <OrderSummaryCard job={job} market={market} />
      {dialog}
    </Screen>
  );
}
