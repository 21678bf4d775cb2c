import { useDraftActions, usePlaceOrder, type BookingPlan, type OrderPlacement } from '@oriole/client/booking';
import { useFormatters } from '@oriole/client/formatting';
import { cashOutline, wallet } from 'ionicons/icons';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import {
  Button,
  ChoiceGroup,
  FareBreakdown,
  LinkButton,
  Notice,
  OptionCard,
  PanelBody,
  PanelFooter,
  SkeletonList,
} from '../../../components';
import { paths } from '../../paths';
import { TopUpDialog } from '../../wallet/TopUpDialog';
import { IncompleteRouteState, isRouteIncomplete, RouteErrorNotice } from '../RouteProblem';
import { TotalPrice } from '../TotalPrice';
import { OrderSummary } from './OrderSummary';

interface PlacementProps {
  plan: BookingPlan;
  placement: OrderPlacement;
}

function PaymentChoices({ plan, placement: { balance } }: PlacementProps): ReactElement {
  const { t } = useTranslation(['translation', 'web']);
  const { formatAmount } = useFormatters(plan.market);
  const { setOptions } = useDraftActions(plan.market.id);

  return (
    <ChoiceGroup label={t('web:booking.paymentMethod')} className="grid grid-cols-2 gap-2">
      <OptionCard
        name="paymentMethod"
        icon={wallet}
        title={t('catalog.paymentMethods.wallet')}
        subtitle={
          balance === undefined
            ? t('common.loading')
            : t('booking.confirm.available', { balance: formatAmount(balance) })
        }
        checked={plan.paymentMethod === 'wallet'}
        onChange={() => setOptions({ paymentMethod: 'wallet' })}
      />
      <OptionCard
        name="paymentMethod"
        icon={cashOutline}
        title={t('catalog.paymentMethods.cash')}
        subtitle={t(plan.isCashAllowed ? 'booking.confirm.payAtPickup' : 'booking.confirm.cashNotAllowed')}
        disabled={!plan.isCashAllowed}
        checked={plan.paymentMethod === 'cash'}
        onChange={() => setOptions({ paymentMethod: 'cash' })}
      />
    </ChoiceGroup>
  );
}

function PlacementFooter({ plan, placement }: PlacementProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters(plan.market);
  const { shortfall, error, isOffline } = placement;
  // Fixed when the dialog opens, since a top-up changes the shortfall while its result is showing.
  const [topUpShortfall, setTopUpShortfall] = useState<number | null>(null);
  const needsTopUp = shortfall > 0;

  return (
    <PanelFooter>
      <RouteErrorNotice plan={plan} />
      {error && !isOffline && <Notice tone="error">{error}</Notice>}
      {isOffline && <Notice>{t('booking.confirm.offline')}</Notice>}
      {needsTopUp && <Notice>{t('booking.confirm.shortfall', { shortfall: formatAmount(shortfall) })}</Notice>}
      <div className="flex items-center gap-4">
        <TotalPrice fare={placement.fare} market={plan.market} />
        <Button
          variant={needsTopUp ? 'primary' : 'inverse'}
          size="large"
          className="flex-1"
          isLoading={placement.isPlacing}
          disabled={needsTopUp ? isOffline : !placement.canPlace}
          onClick={needsTopUp ? () => setTopUpShortfall(shortfall) : placement.placeOrder}
        >
          {t(needsTopUp ? 'booking.confirm.topUp' : 'booking.confirm.place')}
        </Button>
      </div>
      {topUpShortfall !== null && (
        <TopUpDialog market={plan.market} shortfall={topUpShortfall} onClose={() => setTopUpShortfall(null)} />
      )}
    </PanelFooter>
  );
}

export function ConfirmStep({ plan }: { plan: BookingPlan }): ReactElement {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const { formatAmount } = useFormatters(plan.market);
  const [isPlaced, setIsPlaced] = useState(false);
  const placement = usePlaceOrder(plan, (orderId) => {
    setIsPlaced(true);
    void navigate(paths.order(orderId), { replace: true });
  });
  const { fare, walletCharge, isPlacing } = placement;
  const { booking, issues } = plan;

  // Placing the order empties the draft a moment before the tracking page opens.
  if (isRouteIncomplete(plan) && !isPlacing && !isPlaced) {
    return <IncompleteRouteState />;
  }
  return (
    <>
      <PanelBody>
        {issues.map(({ field, stopId, message }) => (
          <Notice
            key={`${field}-${stopId}`}
            tone="error"
            action={
              <LinkButton to={paths.bookingOptions} variant="outline" size="small">
                {t('common.edit')}
              </LinkButton>
            }
          >
            {message}
          </Notice>
        ))}
        {booking && fare ? (
          <>
            <OrderSummary plan={plan} booking={booking} />
            <PaymentChoices plan={plan} placement={placement} />
            <FareBreakdown fare={fare} market={plan.market} />
            <p className="!mt-1 text-caption text-muted">{t('booking.confirm.freeCancellation')}</p>
            {walletCharge > fare.total && (
              <Notice tone="neutral">
                {t('booking.confirm.walletCharge', { charge: formatAmount(walletCharge) })}
              </Notice>
            )}
          </>
        ) : (
          issues.length === 0 && <SkeletonList />
        )}
      </PanelBody>
      <PlacementFooter plan={plan} placement={placement} />
    </>
  );
}
