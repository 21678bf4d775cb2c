import type { BookingPlan } from '@oriole/client/booking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, LinkButton, RetryNotice } from '../../components';
import { paths } from '../paths';

/** True when the customer must change the stops before a later step can work. */
export function isRouteIncomplete({ draft, stops }: BookingPlan): boolean {
  return !draft.pickup || draft.dropoffs.length === 0 || stops.some(({ error }) => error);
}

export function IncompleteRouteState(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      artwork="state-no-orders"
      title={t('booking.route.incompleteTitle')}
      message={t('booking.route.incompleteMessage')}
    >
      <LinkButton to={paths.book}>{t('booking.route.edit')}</LinkButton>
    </EmptyState>
  );
}

export function RouteErrorNotice({ plan }: { plan: BookingPlan }): ReactElement | null {
  return plan.error ? <RetryNotice message={plan.error} onRetry={plan.canRetry ? plan.refetch : undefined} /> : null;
}
