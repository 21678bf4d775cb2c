import { describeStop, useDraftActions, type BookingPlan } from '@oriole/client/booking';
import { GOODS_CATEGORIES } from '@oriole/domain';
import { cube } from 'ionicons/icons';
import { useRef, useState, type ReactElement } from 'react';
import { flushSync } from 'react-dom';
import { useTranslation } from 'react-i18next';
import { Link, useNavigate } from 'react-router';
import { Button, FareBreakdown, PanelBody, PanelFooter, Select, StopBadge } from '../../../components';
import { paths } from '../../paths';
import { IncompleteRouteState, isRouteIncomplete, RouteErrorNotice } from '../RouteProblem';
import { TotalPrice } from '../TotalPrice';
import { Extras } from './Extras';
import { PromoField } from './PromoField';
import { TimeFields } from './TimeFields';
import { VehicleChoices } from './VehicleChoices';

function RouteSummary({ plan }: { plan: BookingPlan }): ReactElement {
  const { t } = useTranslation();
  return (
    <div className="flex items-start gap-3 rounded-card border px-4 py-2.5">
      <ol className="min-w-0 flex-1">
        {plan.stops.map((stop) => (
          <li
            key={stop.id}
            className="relative flex items-center gap-3 pt-2 before:absolute before:left-[11px] before:top-0.5 before:h-1 before:w-0.5 before:bg-connector first:pt-0 first:before:hidden"
          >
            <StopBadge stop={stop} />
            <p className="truncate text-muted">
              <span className="mr-2 font-semibold text-foreground">{stop.title}</span>
              <span className="max-sm:hidden">{describeStop(stop)}</span>
            </p>
          </li>
        ))}
      </ol>
      <Link to={paths.book} className="rounded-plate py-0.5 font-semibold text-accent hover:underline">
        {t('booking.route.edit')}
      </Link>
    </div>
  );
}

export function OptionsStep({ plan }: { plan: BookingPlan }): ReactElement {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const { draft, market } = plan;
  const { setOptions } = useDraftActions(market.id);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const fieldsRef = useRef<HTMLDivElement>(null);
  const issues = plan.issues.filter(({ isMissingInput }) => hasSubmitted || !isMissingInput);

  function reviewOrder(): void {
    if (plan.booking) {
      void navigate(paths.bookingConfirm);
      return;
    }
    flushSync(() => setHasSubmitted(true));
    fieldsRef.current?.querySelector('[role="alert"]')?.scrollIntoView({ block: 'center' });
    fieldsRef.current?.querySelector<HTMLElement>('[aria-invalid="true"]')?.focus();
  }

  if (isRouteIncomplete(plan)) {
    return <IncompleteRouteState />;
  }
  return (
    <>
      <PanelBody>
        <RouteSummary plan={plan} />
        <div ref={fieldsRef} className="space-y-4">
          <VehicleChoices plan={plan} />
          <Extras plan={plan} issues={issues} />
          <div className="grid grid-cols-1 gap-2 sm:grid-cols-2">
            <TimeFields plan={plan} />
            <Select
              label={t('booking.options.category')}
              isLabelHidden
              icon={cube}
              options={GOODS_CATEGORIES.map((value) => ({ value, label: t(`catalog.categories.${value}`) }))}
              value={draft.category}
              onValueChange={(category) => setOptions({ category })}
            />
            <PromoField plan={plan} />
          </div>
        </div>
        {/* A wide window shows the price on the map. */}
        {plan.fare && <FareBreakdown fare={plan.fare} market={market} className="border-t pt-4 lg:hidden" />}
      </PanelBody>
      <PanelFooter>
        <RouteErrorNotice plan={plan} />
        <div className="flex items-center gap-4">
          <TotalPrice fare={plan.fare} market={market} />
          <Button size="large" className="flex-1" disabled={!plan.route} onClick={reviewOrder}>
            {t('booking.options.next')}
          </Button>
        </div>
      </PanelFooter>
    </>
  );
}
