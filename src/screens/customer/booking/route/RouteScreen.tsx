import { useBookingCatalog, useBookingPlan } from '@oriole/client/booking';
import type { MarketCatalog } from '@oriole/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import {
  MapButton,
  MapScreen,
  MarketMap,
  OfflineBanner,
  QueryState,
  Screen,
  Skeleton,
  SkeletonGroup,
} from '@/components';
import { RecoveredOrderDialog } from '../RecoveredOrderDialog';
import { RouteFooter } from './RouteFooter';
import { listRouteMarkers } from './routeMarkers';
import { RouteTopBar } from './RouteTopBar';
import { StopList } from './StopList';

const MIN_MAP_SHARE = 0.38;
/** The heading and three stops. */
const MIN_RESTING_HEIGHT = 248;

function RouteSkeleton(): ReactElement {
  return (
    <SkeletonGroup className="gap-4">
      <Skeleton className="h-72 rounded-sheet" />
      <Skeleton className="h-8 w-48" />
      <Skeleton className="h-12" />
      <Skeleton className="h-12" />
      <Skeleton className="h-button rounded-pill" />
    </SkeletonGroup>
  );
}

function RoutePlanner({ catalog }: { catalog: MarketCatalog }): ReactElement {
  const { t } = useTranslation();
  const plan = useBookingPlan(catalog);
  const { market, stops, lines } = plan;
  const windowHeight = useWindowDimensions().height;
  const [cameraRevision, setCameraRevision] = useState(0);

  return (
    <MapScreen
      minMapShare={MIN_MAP_SHARE}
      minRestingHeight={MIN_RESTING_HEIGHT}
      topBar={<RouteTopBar market={market} />}
      banner={!plan.canRetry && <OfflineBanner />}
      map={(padding) => (
        <MarketMap
          market={market}
          padding={padding}
          camera={{ kind: 'fit', coordinates: stops, revision: cameraRevision }}
          lines={lines}
          markers={listRouteMarkers(stops, windowHeight)}
          accessibilityLabel={t('booking.route.map')}
        />
      )}
      mapAccessory={
        stops.length > 0 && (
          <MapButton
            icon="locate"
            label={t('booking.route.recentre')}
            onPress={() => setCameraRevision(cameraRevision + 1)}
          />
        )
      }
      footer={plan.draft.dropoffs.length > 0 && <RouteFooter plan={plan} />}
    >
      <StopList plan={plan} />
      <RecoveredOrderDialog marketId={market.id} />
    </MapScreen>
  );
}

/** Step 1, and the Book tab. */
export function RouteScreen(): ReactElement {
  const catalog = useBookingCatalog();
  if (catalog.data) {
    return <RoutePlanner key={catalog.data.market.id} catalog={catalog.data} />;
  }
  return (
    <Screen hasOfflineBanner={false}>
      <QueryState query={catalog} skeleton={<RouteSkeleton />}>
        {() => null}
      </QueryState>
    </Screen>
  );
}
