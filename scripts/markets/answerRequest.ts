import { DomainError, geoCallables, routePointsSchema, type ErrorCode, type Place } from '@oriole/domain';
import type { MarketDataset } from '@oriole/geo';
import { z } from 'zod';

type QueryResponse = { results: Place[] } | { distanceM: number; durationS: number } | { error: ErrorCode };

const searchInput = geoCallables.searchAddresses.input.shape;

const requestSchema = z.union([
  z.object({
    query: searchInput.query,
    near: searchInput.near.default(null),
    language: searchInput.language.default('en'),
  }),
  z.object({ points: routePointsSchema }),
]);

/** Answers one line of `market:query`. */
export function answerRequest(dataset: MarketDataset, line: string): QueryResponse {
  try {
    const request = parseRequest(line);
    if ('points' in request) {
      const { distanceM, durationS } = dataset.planRoute(request.points);
      return { distanceM, durationS };
    }
    const matches = dataset.searchAddresses(request);
    return { results: matches.map(({ title, subtitle, lat, lng }) => ({ title, subtitle, lat, lng })) };
  } catch (error) {
    if (error instanceof DomainError) {
      return { error: error.code };
    }
    throw error;
  }
}

function parseRequest(line: string): z.infer<typeof requestSchema> {
  try {
    return requestSchema.parse(JSON.parse(line));
  } catch (error) {
    throw new DomainError('invalid_input', String(error));
  }
}
