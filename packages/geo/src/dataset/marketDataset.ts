import type {
  AddressMatch,
  Bounds,
  Coordinate,
  Language,
  OptimisedRoute,
  Place,
  Route,
  RouteLeg,
} from '@oriole/domain';

export interface AddressQuery {
  query: string;
  /** Results close to this point rank higher. */
  near: Coordinate | null;
  language: Language;
}

/**
 * The search and routing data of one market. A method that takes stops throws a `DomainError` with the code
 * `outside_service_area`, `no_road_nearby` or `no_route`, and with the stop's index in `details.stopIndex`.
 */
export interface MarketDataset {
  /** The bounding box of the service area. */
  bounds: Bounds;
  searchAddresses(request: AddressQuery): AddressMatch[];
  /** Names `point` and keeps its coordinates. Refuses a point that cannot be a stop. */
  reverseGeocode(point: Coordinate, language: Language): Place;
  planRoute(points: Coordinate[]): Route;
  /**
   * The leg from each origin to `destination`, or null where there is none. An origin is a vehicle, not a stop:
   * it may be on a motorway or outside the service area.
   */
  planApproaches(origins: Coordinate[], destination: Coordinate): (RouteLeg | null)[];
  /** Finds the fastest order of `points` that starts at the first. */
  optimiseStopOrder(points: Coordinate[]): OptimisedRoute;
  close(): void;
}

export interface MarketDatasets {
  /** Opens the dataset on first use. Throws `market_unavailable` when it has not been built. */
  getDataset(marketId: string): MarketDataset;
}
