import type { Coordinate, Place } from '@oriole/domain';
import { findStopPlace } from '../seed/findStopPlace';
import { marketDatasets } from '../seed/markets';
import type { Random } from './Random';

const COORDINATE_SCALE = 1e6;
const MAX_ATTEMPT_COUNT = 1000;

/** A place that can be a stop, uniformly distributed over the land that the market's roads reach. */
export function pickPlace(random: Random, marketId: string): Place {
  const dataset = marketDatasets.getDataset(marketId);
  const [west, south, east, north] = dataset.bounds;
  const pickBetween = (min: number, max: number): number =>
    random.getInteger(Math.ceil(min * COORDINATE_SCALE), Math.floor(max * COORDINATE_SCALE)) / COORDINATE_SCALE;
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt += 1) {
    const point: Coordinate = { lat: pickBetween(south, north), lng: pickBetween(west, east) };
    const place = findStopPlace(dataset, point);
    if (place) {
      return place;
    }
  }
  throw new Error(`market ${marketId} has no stop in ${MAX_ATTEMPT_COUNT} random points`);
}
