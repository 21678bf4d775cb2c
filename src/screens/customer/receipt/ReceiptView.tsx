import { joinDetails, listFareRows, useFormatters } from '@oriole/client/formatting';
import { describeOutcome } from '@oriole/client/orders';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton, Notice, Screen, StateArtwork, Text, useAnnouncement, useIsTextLarge } from '@/components';
import { useCustomerNavigation } from '@/routes/customerRouteTypes';
import { useServices } from '@/services';
import type { JobViewProps } from '../tracking/types';
import { useOpenSupport } from '../tracking/useOpenSupport';
import { useRebooking } from '../tracking/useRebooking';
import { RatingCard } from './RatingCard';
import { ReceiptPayment } from './ReceiptPayment';
import { ReceiptStops } from './ReceiptStops';

/** An order that ended after its pickup: completed, or cancelled by staff. */
export function ReceiptView({ job, market }: JobViewProps): ReactElement {
  const { t } = useTranslation();
  const { links } = useServices();
  const formatters = useFormatters(market);
  const navigation = useCustomerNavigation();
  const { order } = job;
  const openSupport = useOpenSupport(order);
  const { startRebooking, dialog } = useRebooking(job);
  const isTextLarge = useIsTextLarge();
  const isCompleted = order.state === 'completed';
  const subtitle = joinDetails(formatters.formatDate(order.endedAt ?? order.createdAt), order.reference);
  const outcome = describeOutcome(order, { t, formatters });
  useAnnouncement(outcome);

  function shareReceipt(): void {
    const stopLines = job.stops.map(({ title }) => title);
    const fareLines = listFareRows(order, t, formatters).map(({ label, value }) => `${label}: ${value}`);
    const totalLine = `${t('catalog.fare.total')}: ${formatters.formatAmount(order.total)}`;
    void links.share([joinDetails('Oriole', subtitle), stopLines.join(' → '), ...fareLines, totalLine].join('\n'));
  }

  const footer = (
    <View className="flex-row gap-2">
      <Button className="flex-1" variant="secondary" label={t('orders.receipt.getHelp')} onPress={openSupport} />
      <Button className="flex-1" label={t('orders.receipt.bookAgain')} onPress={() => startRebooking('route')} />
    </View>
  );

  return (
    <Screen
      title={t('orders.receipt.title')}
      onBack={navigation.goBack}
      headerRight={<IconButton icon="share-outline" label={t('orders.receipt.share')} onPress={shareReceipt} />}
      footer={footer}
    >
      <View className="gap-3">
        <View className="flex-row items-center gap-2">
          {!isTextLarge && <StateArtwork name={isCompleted ? 'delivered' : 'parcels'} width={104} />}
          <View className="flex-1">
            <Text variant="titleSmall" role="heading">
              {outcome}
            </Text>
            <Text variant="bodySmall" tone="muted">
              {subtitle}
            </Text>
          </View>
        </View>
        {order.cancelReason && <Notice tone="neutral" icon="information-circle" message={order.cancelReason} />}
        {isCompleted && order.driver?.name && <RatingCard order={order} driverName={order.driver.name} />}
        <ReceiptStops job={job} market={market} />
        <ReceiptPayment job={job} market={market} />
      </View>
      {dialog}
    </Screen>
  );
}
