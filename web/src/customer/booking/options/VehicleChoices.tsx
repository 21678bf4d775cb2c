import { describeCapacity, findIssue, useDraftActions, type BookingPlan } from '@oriole/client/booking';
import { joinDetails, useFormatters } from '@oriole/client/formatting';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Artwork, ChoiceCard, ChoiceGroup, FieldError, Section } from '../../../components';

export function VehicleChoices({ plan }: { plan: BookingPlan }): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, localize } = useFormatters(plan.market);
  const { setOptions } = useDraftActions(plan.market.id);
  const issue = findIssue(plan.issues, 'vehicle');

  return (
    <Section
      title={t('booking.options.vehicle')}
      accessory={<span className="text-caption text-muted">{t('booking.options.pricesBeforeExtras')}</span>}
    >
      <ChoiceGroup label={t('booking.options.vehicle')} className="grid gap-2 sm:grid-cols-2">
        {plan.quotes.map(({ vehicleType, price }) => {
          const { weight, size } = describeCapacity(vehicleType, t);
          return (
            <ChoiceCard
              key={vehicleType.id}
              name="vehicle"
              checked={vehicleType.id === plan.vehicleType?.id}
              onChange={() => setOptions({ vehicleTypeId: vehicleType.id })}
            >
              <Artwork name={`vehicle-${vehicleType.vehicleClass}`} className="-ml-1 -mt-2 h-16" />
              <span className="flex justify-between gap-2 text-body font-bold">
                <span className="truncate">{localize(vehicleType.name)}</span>
                <span className="tabular-nums">{price !== null && formatAmount(price)}</span>
              </span>
              <span className="block text-caption text-secondary">{joinDetails(weight, size)}</span>
            </ChoiceCard>
          );
        })}
      </ChoiceGroup>
      {issue && <FieldError message={issue} />}
    </Section>
  );
}
