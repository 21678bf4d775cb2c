import { BOOKING_STEP_COUNT, useBookingPlan, usePlaceOrder } from '@oriole/client/booking';
import { useFormatters } from '@oriole/client/formatting';
import type { MarketCatalog } from '@oriole/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FareBreakdown, Notice, Screen, SkeletonList, StepCard } from '@/components';
import { useCustomerNavigation } from '@/routes/customerRouteTypes';
import { useServices } from '@/services';
import { CatalogGate } from '../CatalogGate';
import { MissingRouteScreen } from '../MissingRouteScreen';
import { RecoveredOrderDialog } from '../RecoveredOrderDialog';
import { openPlacedOrder } from '../bookingNavigation';
import { ConfirmFooter } from './ConfirmFooter';
import { OrderSummary } from './OrderSummary';
import { PaymentMethods } from './PaymentMethods';

function OrderReview({ catalog }: { catalog: MarketCatalog }): ReactElement {
  const { t } = useTranslation();
  const navigation = useCustomerNavigation();
  const { haptics } = useServices();
  const plan = useBookingPlan(catalog);
  const { market } = plan;
  const { formatAmount } = useFormatters(market);
  const placement = usePlaceOrder(plan, (orderId) => {
    haptics.play('success');
    openPlacedOrder(navigation, orderId);
  });
  const { fare, walletCharge, isPlacing } = placement;

  if (!plan.hasRequiredStops) {
    return <MissingRouteScreen title={t('booking.confirm.title')} />;
  }

  return (
    <Screen
      title={t('booking.confirm.title')}
      onBack={navigation.goBack}
      footer={<ConfirmFooter plan={plan} placement={placement} />}
    >
      <View pointerEvents={isPlacing ? 'none' : 'auto'} className="gap-3">
        <StepCard step={BOOKING_STEP_COUNT} stepCount={BOOKING_STEP_COUNT} title={t('booking.steps.confirm')} />
        <OrderSummary plan={plan} />
        <PaymentMethods plan={plan} balance={placement.balance} />
        <View className="px-1 pt-1">
          {fare && <FareBreakdown fare={fare} market={market} />}
          {plan.isLoading && <SkeletonList rowCount={2} variant="row" />}
        </View>
        {fare && walletCharge > fare.total && (
          <Notice tone="neutral" message={t('booking.confirm.walletCharge', { charge: formatAmount(walletCharge) })} />
        )}
      </View>
      <RecoveredOrderDialog marketId={market.id} />
    </Screen>
  );
}

/** Step 3. */
export function ConfirmScreen(): ReactElement {
  const { t } = useTranslation();
  return <CatalogGate title={t('booking.confirm.title')}>{(catalog) => <OrderReview catalog={catalog} />}</CatalogGate>;
}
