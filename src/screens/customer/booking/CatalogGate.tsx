import { useBookingCatalog } from '@oriole/client/booking';
import type { MarketCatalog } from '@oriole/domain';
import type { ReactElement } from 'react';
import { QueryState, Screen, SkeletonList } from '@/components';
import { useCustomerNavigation } from '@/routes/customerRouteTypes';

interface CatalogGateProps {
  title: string;
  /** Renders the whole screen. */
  children: (catalog: MarketCatalog) => ReactElement;
}

/** Shows the loading, error or offline state of a stack screen until the city's catalog and the draft are ready. */
export function CatalogGate({ title, children }: CatalogGateProps): ReactElement {
  const navigation = useCustomerNavigation();
  const catalog = useBookingCatalog();
  if (catalog.data) {
    return children(catalog.data);
  }
  return (
    <Screen title={title} onBack={navigation.goBack} hasOfflineBanner={false}>
      <QueryState query={catalog} skeleton={<SkeletonList rowCount={4} variant="card" />}>
        {children}
      </QueryState>
    </Screen>
  );
}
