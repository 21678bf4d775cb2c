import { BOOKING_STEP_COUNT, describeRoute, useBookingPlan } from '@oriole/client/booking';
import { joinDetails, useFormatters } from '@oriole/client/formatting';
import type { MarketCatalog } from '@oriole/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Screen, SectionHeader, StepCard, Text } from '@/components';
import { useCustomerNavigation } from '@/routes/customerRouteTypes';
import { useServices } from '@/services';
import { CatalogGate } from '../CatalogGate';
import { MissingRouteScreen } from '../MissingRouteScreen';
import { PromiseTag } from '../PromiseTag';
import { RecoveredOrderDialog } from '../RecoveredOrderDialog';
import { CategorySection } from './CategorySection';
import { ExtrasSection } from './ExtrasSection';
import { OptionsFooter } from './OptionsFooter';
import { PriceDetails } from './PriceDetails';
import { PromoSection } from './PromoSection';
import { ScheduleSection } from './ScheduleSection';
import { VehicleSection } from './VehicleSection';

function OptionsForm({ catalog }: { catalog: MarketCatalog }): ReactElement {
  const { t } = useTranslation();
  const navigation = useCustomerNavigation();
  const { haptics } = useServices();
  const fullPlan = useBookingPlan(catalog);
  const { draft, market, route, fare } = fullPlan;
  const formatters = useFormatters(market);
  const [hasTriedReview, setHasTriedReview] = useState(false);
  const plan = { ...fullPlan, issues: fullPlan.issues.filter((issue) => hasTriedReview || !issue.isMissingInput) };

  if (!fullPlan.hasRequiredStops) {
    return <MissingRouteScreen title={t('booking.options.title')} />;
  }

  function reviewOrder(): void {
    setHasTriedReview(fullPlan.booking === null);
    if (fullPlan.booking) {
      navigation.navigate('BookingConfirm');
    } else {
      haptics.play('error');
    }
  }

  const stopSummary = t('booking.route.summary', {
    dropoffs: t('catalog.dropoffCount', { count: draft.dropoffs.length }),
  });
  return (
    <Screen
      title={t('booking.options.title')}
      onBack={navigation.goBack}
      contentClassName="gap-section"
      footer={
        <OptionsFooter plan={plan} blockingIssue={hasTriedReview ? plan.issues[0] : undefined} onReview={reviewOrder} />
      }
    >
      <StepCard step={2} stepCount={BOOKING_STEP_COUNT} title={t('booking.steps.options')}>
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text variant="bodySmall" tone="secondary">
            {joinDetails(stopSummary, route && describeRoute(route, formatters))}
          </Text>
          {plan.fitsPromise && <PromiseTag />}
        </View>
      </StepCard>
      <VehicleSection plan={plan} />
      <CategorySection plan={plan} />
      <ScheduleSection plan={plan} />
      <ExtrasSection plan={plan} />
      <PromoSection plan={plan} />
      {fare && (
        <View className="gap-3">
          <SectionHeader title={t('booking.options.price')} />
          <Card variant="tinted">
            <PriceDetails fare={fare} market={market} />
          </Card>
        </View>
      )}
      <RecoveredOrderDialog marketId={market.id} />
    </Screen>
  );
}

/** Step 2. */
export function OptionsScreen(): ReactElement {
  const { t } = useTranslation();
  return <CatalogGate title={t('booking.options.title')}>{(catalog) => <OptionsForm catalog={catalog} />}</CatalogGate>;
}
