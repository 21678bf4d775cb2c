import { useBookingCatalog, useBookingPlan } from '@oriole/client/booking';
import type { MarketCatalog } from '@oriole/domain';
import type { ReactElement } from 'react';
import { MapLayout, MapLayoutSkeleton, QueryState } from '../../components';
import { BookingMap } from './BookingMap';
import { BookingStepper, type BookingStep } from './BookingStepper';
import { ConfirmStep } from './confirm/ConfirmStep';
import { OptionsStep } from './options/OptionsStep';
import { RecoveredOrderDialog } from './RecoveredOrderDialog';
import { RouteStep } from './route/RouteStep';

function BookingWorkspace({ catalog, step }: { catalog: MarketCatalog; step: BookingStep }): ReactElement {
  const plan = useBookingPlan(catalog);

  return (
    <MapLayout map={<BookingMap plan={plan} isPriceStep={step === 'options'} />}>
      <BookingStepper step={step} />
      {step === 'route' && <RouteStep plan={plan} />}
      {step === 'options' && <OptionsStep plan={plan} />}
      {step === 'confirm' && <ConfirmStep plan={plan} />}
      <RecoveredOrderDialog marketId={catalog.market.id} />
    </MapLayout>
  );
}

export function BookingPage({ step }: { step: BookingStep }): ReactElement {
  return (
    <QueryState query={useBookingCatalog()} skeleton={<MapLayoutSkeleton />}>
      {(catalog) => <BookingWorkspace key={catalog.market.id} catalog={catalog} step={step} />}
    </QueryState>
  );
}
