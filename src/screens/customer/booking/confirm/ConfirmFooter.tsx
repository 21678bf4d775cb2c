import { getIssueTitle, useDraftActions, type BookingPlan, type OrderPlacement } from '@oriole/client/booking';
import { useFormatters } from '@oriole/client/formatting';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Notice, Text, TextButton, useAnnouncement } from '@/components';
import { useCustomerNavigation } from '@/routes/customerRouteTypes';
import { RouteErrorNotice } from '../RouteErrorNotice';
import { returnToRoute } from '../bookingNavigation';

interface ConfirmFooterProps {
  plan: BookingPlan;
  placement: OrderPlacement;
}

/** An issue can arise on this step, as when a scheduled time comes too close or a promo code runs out. */
function PlacementNotice({ plan, placement }: ConfirmFooterProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useCustomerNavigation();
  const { setOptions } = useDraftActions(plan.market.id);
  const [issue] = plan.issues;

  if (!issue) {
    return placement.error === null ? null : <Notice tone="error" message={placement.error} />;
  }
  const accessory =
    issue.field === 'promo' ? (
      <TextButton label={t('common.remove')} tone="default" onPress={() => setOptions({ promoCode: null })} />
    ) : (
      <TextButton label={t('common.change')} tone="default" onPress={() => navigation.popTo('BookingOptions')} />
    );
  return (
    <Notice tone="error" title={getIssueTitle(issue, plan.stops, t)} message={issue.message} accessory={accessory} />
  );
}

export function ConfirmFooter({ plan, placement }: ConfirmFooterProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useCustomerNavigation();
  const { formatAmount } = useFormatters(plan.market);
  const { setOptions } = useDraftActions(plan.market.id);
  const { fare, shortfall, isOffline } = placement;
  const needsTopUp = shortfall > 0 && !isOffline;
  useAnnouncement(fare && `${t('catalog.fare.total')} ${formatAmount(fare.total)}. ${getCaption()}`);

  function getCaption(): string {
    if (isOffline) {
      return t('booking.confirm.offline');
    }
    return needsTopUp
      ? t('booking.confirm.shortfall', { shortfall: formatAmount(shortfall) })
      : t('booking.confirm.freeCancellation');
  }

  return (
    <>
      <RouteErrorNotice bookingRoute={plan} onEdit={() => returnToRoute(navigation)} />
      <PlacementNotice plan={plan} placement={placement} />
      {fare && (
        <View accessible className="flex-row items-center gap-3 px-1">
          <View className="flex-1">
            <Text weight="bold">{t('catalog.fare.total')}</Text>
            <Text variant="caption" tone={needsTopUp ? 'error' : 'muted'}>
              {getCaption()}
            </Text>
          </View>
          <Text variant="title" isTabular>
            {formatAmount(fare.total)}
          </Text>
        </View>
      )}
      {needsTopUp ? (
        <View className="flex-row gap-2">
          {plan.isCashAllowed && (
            <Button
              label={t('booking.confirm.payCash')}
              variant="secondary"
              onPress={() => setOptions({ paymentMethod: 'cash' })}
              className="flex-1"
            />
          )}
          <Button
            label={t('booking.confirm.topUp')}
            onPress={() => navigation.navigate('TopUp', { shortfall })}
            className="flex-1"
          />
        </View>
      ) : (
        <Button
          label={t('booking.confirm.place')}
          variant="inverse"
          isLoading={placement.isPlacing}
          isDisabled={!placement.canPlace}
          onPress={placement.placeOrder}
        />
      )}
    </>
  );
}
