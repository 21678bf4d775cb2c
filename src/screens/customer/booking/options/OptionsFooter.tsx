import { getIssueTitle, type BookingIssue, type BookingPlan } from '@oriole/client/booking';
import { useFormatters } from '@oriole/client/formatting';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Icon, ModalSheet, Notice, Text, Touchable } from '@/components';
import { useCustomerNavigation } from '@/routes/customerRouteTypes';
import { RouteErrorNotice } from '../RouteErrorNotice';
import { returnToRoute } from '../bookingNavigation';
import { PriceDetails } from './PriceDetails';

interface OptionsFooterProps {
  plan: BookingPlan;
  /** Repeated here, because its field may be scrolled out of view. */
  blockingIssue: BookingIssue | undefined;
  onReview: () => void;
}

export function OptionsFooter({ plan, blockingIssue, onReview }: OptionsFooterProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useCustomerNavigation();
  const { market, fare } = plan;
  const { formatAmount } = useFormatters(market);
  const [isBreakdownVisible, setIsBreakdownVisible] = useState(false);

  return (
    <>
      <RouteErrorNotice bookingRoute={plan} onEdit={() => returnToRoute(navigation)} />
      {blockingIssue && (
        <Notice tone="error" title={getIssueTitle(blockingIssue, plan.stops, t)} message={blockingIssue.message} />
      )}
      <View className="flex-row items-center gap-3">
        {fare && (
          <>
            <Touchable
              aria-label={t('booking.options.showPrice', { total: formatAmount(fare.total) })}
              onPress={() => setIsBreakdownVisible(true)}
              className="min-h-touch-target flex-1 justify-center"
            >
              <View className="flex-row items-center gap-1">
                <Text variant="caption" tone="muted">
                  {t('catalog.fare.total')}
                </Text>
                <Icon name="chevron-up" size={14} tone="muted" />
              </View>
              <View className="flex-row flex-wrap items-baseline gap-x-2">
                <Text variant="title" isTabular>
                  {formatAmount(fare.total)}
                </Text>
                {fare.discount > 0 && (
                  <Text variant="bodySmall" tone="muted" isTabular className="line-through">
                    {formatAmount(fare.fareSubtotal)}
                  </Text>
                )}
              </View>
            </Touchable>
            <ModalSheet
              isVisible={isBreakdownVisible}
              title={t('booking.options.price')}
              onClose={() => setIsBreakdownVisible(false)}
            >
              <PriceDetails fare={fare} market={market} />
            </ModalSheet>
          </>
        )}
        <Button
          label={t('booking.options.next')}
          isLoading={plan.isLoading}
          isDisabled={!fare}
          onPress={onReview}
          className={fare ? 'min-w-[44%] shrink' : 'flex-1'}
        />
      </View>
    </>
  );
}
