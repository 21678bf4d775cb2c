import { describeAddOnDetails, describeStop, type BookingPlan } from '@oriole/client/booking';
import { tokens } from '@oriole/client/design';
import { joinDetails, useFormatters } from '@oriole/client/formatting';
import { sumCodAmounts } from '@oriole/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Divider, Icon, StopRow, Tag, Text, TextButton, VehicleArtwork } from '@/components';
import { useCustomerNavigation } from '@/routes/customerRouteTypes';
import { ADD_ON_ICONS } from '../icons';
import { PromiseTag } from '../PromiseTag';

function SummaryHeading({ plan: { draft, market, route, vehicleType } }: { plan: BookingPlan }): ReactElement {
  const { t } = useTranslation();
  const navigation = useCustomerNavigation();
  const { formatDayAndTime, formatDistance, localize } = useFormatters(market);
  const pickupTime = draft.scheduledAt === null ? t('booking.confirm.pickupNow') : formatDayAndTime(draft.scheduledAt);
  return (
    <View className="flex-row items-center gap-3">
      {vehicleType && (
        <VehicleArtwork vehicleClass={vehicleType.vehicleClass} width={tokens.artwork.vehicle.rowWidth} />
      )}
      <View accessible className="flex-1">
        <Text weight="bold">{joinDetails(vehicleType && localize(vehicleType.name), pickupTime)}</Text>
        <Text variant="caption" tone="muted">
          {joinDetails(t(`catalog.categories.${draft.category}`), route && formatDistance(route.distanceM))}
        </Text>
      </View>
      <TextButton label={t('common.edit')} onPress={() => navigation.popTo('BookingOptions')} />
    </View>
  );
}

export function OrderSummary({ plan }: { plan: BookingPlan }): ReactElement {
  const { t } = useTranslation();
  const { market, stops, booking } = plan;
  const formatters = useFormatters(market);
  const codStops = stops.filter(({ codAmount }) => codAmount !== null);
  const addOnDetails = booking ? describeAddOnDetails(booking, t, formatters) : [];

  return (
    <Card isPadded={false} className="gap-2 px-4 py-3">
      <SummaryHeading plan={plan} />
      {(plan.fitsPromise || plan.draft.podRequired) && (
        <View className="flex-row flex-wrap gap-2">
          {plan.fitsPromise && <PromiseTag />}
          {plan.draft.podRequired && <Tag icon="create-outline" label={t('booking.confirm.signatureNeeded')} />}
        </View>
      )}
      <Divider />
      <View>
        {stops.map((stop, index) => (
          <StopRow
            key={stop.id}
            stop={{ kind: stop.kind, number: stop.seq }}
            title={stop.title}
            subtitle={joinDetails(
              stop.requestedDeliveryAt !== null &&
                t('booking.confirm.deliverAt', { time: formatters.formatDayAndTime(stop.requestedDeliveryAt) }),
              describeStop(stop),
            )}
            trailing={
              stop.codAmount !== null && (
                <Tag
                  tone="warning"
                  className="max-w-[45%]"
                  label={t('booking.confirm.collect', { amount: formatters.formatAmount(stop.codAmount) })}
                />
              )
            }
            isCompact
            titleLineCount={3}
            isFirst={index === 0}
            isLast={index === stops.length - 1}
          />
        ))}
      </View>
      {codStops.length > 1 && (
        <Text variant="caption" tone="secondary" className="text-right">
          {t('booking.addOns.codTotal', { total: formatters.formatAmount(sumCodAmounts(codStops) ?? 0) })}
        </Text>
      )}
      {addOnDetails.length > 0 && <Divider />}
      {addOnDetails.map(({ addOnId, text }) => (
        <View key={addOnId} accessible className="flex-row items-center gap-3">
          <View className="w-6 items-center">
            <Icon name={ADD_ON_ICONS[addOnId]} />
          </View>
          <View className="flex-1">
            <Text variant="bodySmall" weight="medium">
              {t(`catalog.addOns.${addOnId}`)}
            </Text>
            <Text variant="caption" tone="muted" numberOfLines={3}>
              {text}
            </Text>
          </View>
        </View>
      ))}
    </Card>
  );
}
