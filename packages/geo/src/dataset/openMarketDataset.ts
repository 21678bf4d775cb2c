import { existsSync } from 'node:fs';
import path from 'node:path';
import { DomainError, type Coordinate, type Route } from '@oriole/domain';
import Database from 'better-sqlite3';
import { findFastestStopOrder } from '../routing/findFastestStopOrder';
import { readRoadGraph } from '../routing/roadGraph';
import { RoadLocator, type RoadPosition } from '../routing/RoadLocator';
import { Router } from '../routing/Router';
import { AddressIndex } from '../search/AddressIndex';
import { AddressSearch } from '../search/AddressSearch';
import { describePoint } from '../search/describePoint';
import { DATASET_FILES, DATASET_FORMAT_VERSION, readMetadata } from './datasetFormat';
import type { MarketDataset } from './marketDataset';
import { getBounds, isInServiceArea } from './serviceArea';

export function openMarketDataset(directory: string): MarketDataset {
  const databasePath = path.join(directory, DATASET_FILES.database);
  if (!existsSync(databasePath)) {
    throw new DomainError('market_unavailable', `${databasePath} does not exist; run npm run market:build`);
  }
  const database = new Database(databasePath, { readonly: true });
  const { formatVersion, serviceArea, cityNames } = readMetadata(database);
  if (formatVersion !== DATASET_FORMAT_VERSION) {
    database.close();
    throw new DomainError(
      'market_unavailable',
      `${databasePath} has format ${formatVersion}, expected ${DATASET_FORMAT_VERSION}; run npm run market:build`,
    );
  }

  const graph = readRoadGraph(database);
  const locator = new RoadLocator(graph);
  const router = new Router(graph);
  const addressIndex = new AddressIndex(database);
  const addressSearch = new AddressSearch(addressIndex, cityNames);

  function locateStop(point: Coordinate, stopIndex: number): RoadPosition {
    const label = `stop ${stopIndex} at ${point.lat},${point.lng}`;
    if (!isInServiceArea(serviceArea, point)) {
      throw new DomainError('outside_service_area', `${label} is outside the service area`, { stopIndex });
    }
    const position = locator.locateStop(point);
    if (!position) {
      throw new DomainError('no_road_nearby', `${label} has no usable road nearby`, { stopIndex });
    }
    return position;
  }

  function planRouteInOrder(stops: RoadPosition[], stopOrder: number[]): Route {
    const legs = stopOrder.slice(1).map((stopIndex, legIndex) => {
      const leg = router.planLeg(stops[stopOrder[legIndex]!]!, stops[stopIndex]!);
      if (!leg) {
        throw new DomainError('no_route', `no road leads to stop ${stopIndex}`, { stopIndex });
      }
      return leg;
    });
    return {
      distanceM: legs.reduce((sum, leg) => sum + leg.distanceM, 0),
      durationS: legs.reduce((sum, leg) => sum + leg.durationS, 0),
      legs,
    };
  }

  return {
    bounds: getBounds(serviceArea.flat(2)),

    searchAddresses: (request) => addressSearch.search(request),

    reverseGeocode(point, language) {
      const streetId = graph.segmentStreetIds[locateStop(point, 0).segment]!;
      return describePoint(addressIndex, point, streetId, language);
    },

    planRoute: (points) => planRouteInOrder(points.map(locateStop), [...points.keys()]),

    planApproaches(origins, destination) {
      const target = locateStop(destination, 0);
      return origins.map((origin) => {
        const source = locator.locateVehicle(origin);
        return source && router.planLeg(source, target);
      });
    },

    optimiseStopOrder(points) {
      const stops = points.map(locateStop);
      const stopOrder = findFastestStopOrder(router.getDurationMatrix(stops));
      return { stopOrder, route: planRouteInOrder(stops, stopOrder) };
    },

    close() {
      database.close();
    },
  };
}
