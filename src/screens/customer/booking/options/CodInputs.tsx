import { findIssue, useDraftActions, type BookingPlan, type LabelledStop } from '@oriole/client/booking';
import { useFormatters } from '@oriole/client/formatting';
import { sumCodAmounts } from '@oriole/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AmountField, FieldError, StopBadge, Text } from '@/components';

function CodRow({ plan: { market, issues }, stop }: { plan: BookingPlan; stop: LabelledStop }): ReactElement {
  const { t } = useTranslation();
  const { updateStop } = useDraftActions(market.id);
  return (
    <View className="gap-1">
      <View className="flex-row items-center gap-3">
        <View className="w-10 items-center">
          <StopBadge kind="dropoff" number={stop.seq} />
        </View>
        <View accessible className="flex-1">
          <Text variant="bodySmall" weight="medium" numberOfLines={2}>
            {stop.title}
          </Text>
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {stop.contactName}
          </Text>
        </View>
        <AmountField
          label={t('booking.addOns.collectAt', { number: stop.seq })}
          isLabelHidden
          currencySymbol={market.currencySymbol}
          roundingUnit={market.roundingUnit}
          value={stop.codAmountText}
          onChangeText={(codAmountText) => updateStop(stop.id, { codAmountText })}
          className="w-[42%]"
        />
      </View>
      <FieldError message={findIssue(issues, 'codAmount', stop.id)} className="justify-end" />
    </View>
  );
}

export function CodInputs({ plan }: { plan: BookingPlan }): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters(plan.market);
  const dropoffs = plan.stops.filter(({ kind }) => kind === 'dropoff');
  const codTotal = sumCodAmounts(dropoffs);
  return (
    <View className="gap-2">
      {dropoffs.map((stop) => (
        <CodRow key={stop.id} plan={plan} stop={stop} />
      ))}
      {codTotal !== null && (
        <Text variant="caption" tone="secondary" className="text-right">
          {t('booking.addOns.codTotal', { total: formatAmount(codTotal) })}
        </Text>
      )}
    </View>
  );
}
