import {
  BOOKING_STEP_COUNT,
  describeRoute,
  useBookingCatalog,
  useBookingPlan,
  type BookingPlan,
} from '@oriole/client/booking';
import { useFormatters } from '@oriole/client/formatting';
import { HOUR_MS, SECOND_MS, type MarketCatalog } from '@oriole/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  MapButton,
  MapScreen,
  MarketMap,
  OfflineBanner,
  ProgressBar,
  QueryState,
  Screen,
  Skeleton,
  SkeletonGroup,
  StepHeading,
  Text,
  useAnnouncement,
} from '@/components';
import { RecoveredOrderDialog } from '../RecoveredOrderDialog';
import { RouteFooter } from './RouteFooter';
import { listRouteMarkers } from './routeMarkers';
import { RouteTopBar } from './RouteTopBar';
import { StopList } from './StopList';

const MIN_MAP_SHARE = 0.38;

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

function RouteSummary({ plan: { market, route, isLoading } }: { plan: BookingPlan }): ReactElement | null {
  const formatters = useFormatters(market);
  useAnnouncement(route && describeRoute(route, formatters));
  if (!route) {
    return isLoading ? (
      <SkeletonGroup>
        <Skeleton className="h-4 w-24" />
      </SkeletonGroup>
    ) : null;
  }
  // With hours in it, the summary does not fit on one line beside the heading.
  const isStacked = route.durationS * SECOND_MS >= HOUR_MS;
  return (
    <Text variant={isStacked ? 'caption' : 'bodySmall'} weight="semibold" isTabular className="max-w-[40%] text-right">
      {isStacked
        ? `${formatters.formatDistance(route.distanceM)}\n${formatters.formatDuration(route.durationS)}`
        : describeRoute(route, formatters)}
    </Text>
  );
}

function RoutePlanner({ catalog }: { catalog: MarketCatalog }): ReactElement {
  const { t } = useTranslation();
  const plan = useBookingPlan(catalog);
  const { market, stops, lines } = plan;

  const [cameraRevision, setCameraRevision] = useState(0);

  return (
    <MapScreen
      minMapShare={MIN_MAP_SHARE}
      topBar={<RouteTopBar market={market} />}
      banner={!plan.canRetry && <OfflineBanner />}
      map={(padding) => (
        <MarketMap
          market={market}
          padding={padding}
          camera={{ kind: 'fit', coordinates: stops, revision: cameraRevision }}
          lines={lines}
          markers={listRouteMarkers(stops)}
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
      <View className="gap-3">
        <StepHeading step={1} title={t('booking.steps.route')} accessory={<RouteSummary plan={plan} />} />
        <ProgressBar
          progress={1 / BOOKING_STEP_COUNT}
          label={t('common.stepOf', { step: 1, stepCount: BOOKING_STEP_COUNT })}
        />
      </View>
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
