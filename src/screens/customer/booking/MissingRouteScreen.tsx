import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '@/components';
import { useCustomerNavigation } from '@/routes/customerRouteTypes';
import { returnToRoute } from './bookingNavigation';

/** Replaces a later step when the draft has no pickup or no drop-off. */
export function MissingRouteScreen({ title }: { title: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useCustomerNavigation();
  return (
    <Screen title={title} onBack={navigation.goBack}>
      <EmptyState
        artwork="parcels"
        title={t('booking.route.incompleteTitle')}
        message={t('booking.route.incompleteMessage')}
        action={{ label: t('booking.route.edit'), onPress: () => returnToRoute(navigation) }}
      />
    </Screen>
  );
}
