import {
  describeCapacity,
  findIssue,
  useDraftActions,
  type BookingPlan,
  type VehicleQuote,
} from '@oriole/client/booking';
import { joinDetails, useFormatters } from '@oriole/client/formatting';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { ChoiceCard, FieldError, Radio, SectionHeader, Skeleton, Text, VehicleArtwork } from '@/components';

const ARTWORK_WIDTH_PER_WINDOW_WIDTH = 0.22;

function VehicleCard({ plan, quote }: { plan: BookingPlan; quote: VehicleQuote }): ReactElement {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const { formatAmount, localize } = useFormatters(plan.market);
  const { setOptions } = useDraftActions(plan.market.id);
  const { vehicleType } = quote;
  const { weight, size } = describeCapacity(vehicleType, t);
  const name = localize(vehicleType.name);
  const price = quote.price === null ? null : formatAmount(quote.price);
  const isSelected = vehicleType.id === plan.vehicleType?.id;

  return (
    <ChoiceCard
      isSelected={isSelected}
      accessibilityLabel={joinDetails(name, price, weight, size)}
      onPress={() => setOptions({ vehicleTypeId: vehicleType.id })}
      className="min-h-vehicle-card flex-row items-center gap-2"
    >
      <VehicleArtwork
        vehicleClass={vehicleType.vehicleClass}
        width={(width * ARTWORK_WIDTH_PER_WINDOW_WIDTH) / Math.max(1, fontScale)}
      />
      <View className="flex-1">
        <View className="flex-row items-center gap-2">
          <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
            <Text weight="bold">{name}</Text>
            {plan.isLoading && <Skeleton className="h-4 w-14" />}
            {price !== null && (
              <Text weight="bold" isTabular maxFontSizeMultiplier={1.4}>
                {price}
              </Text>
            )}
          </View>
          <Radio isSelected={isSelected} />
        </View>
        <Text variant="caption" tone="secondary">
          {weight}
        </Text>
        <Text variant="caption" tone="muted">
          {size}
        </Text>
      </View>
    </ChoiceCard>
  );
}

export function VehicleSection({ plan }: { plan: BookingPlan }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-3">
      <SectionHeader
        title={t('booking.options.vehicle')}
        accessory={
          <Text variant="caption" tone="muted" className="shrink">
            {t('booking.options.pricesBeforeExtras')}
          </Text>
        }
      />
      <FieldError message={findIssue(plan.issues, 'vehicle')} />
      <View role="radiogroup" className="gap-2">
        {plan.quotes.map((quote) => (
          <VehicleCard key={quote.vehicleType.id} plan={plan} quote={quote} />
        ))}
      </View>
    </View>
  );
}
