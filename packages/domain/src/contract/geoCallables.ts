import { z } from 'zod';
import { MAX_DROPOFF_COUNT } from '../booking/booking';
import { coordinateSchema, type AddressMatch, type Place, type Route } from '../common/geometry';
import { languageSchema } from '../common/language';
import { documentIdSchema, TEXT_LIMITS } from '../common/schemas';
import { declareOutput, type CallableDefinition } from './callableDefinition';

export const routePointsSchema = z
  .array(coordinateSchema)
  .min(2)
  .max(MAX_DROPOFF_COUNT + 1);

const routeInputSchema = z.object({ marketId: documentIdSchema, points: routePointsSchema });

export interface OptimisedRoute {
  /** Indexes into `points`, in the fastest order. The pickup, index 0, stays first. */
  stopOrder: number[];
  route: Route;
}

export const geoCallables = {
  searchAddresses: {
    access: 'signed_in',
    input: z.object({
      marketId: documentIdSchema,
      query: z.string().max(TEXT_LIMITS.searchQuery),
      near: coordinateSchema.nullable(),
      language: languageSchema,
    }),
    output: declareOutput<{ results: AddressMatch[] }>(),
  },
  /** Names a point, and keeps its coordinates. Refuses a point that cannot be a stop. */
  reverseGeocode: {
    access: 'signed_in',
    input: z.object({ marketId: documentIdSchema, point: coordinateSchema, language: languageSchema }),
    output: declareOutput<Place>(),
  },
  planRoute: { access: 'signed_in', input: routeInputSchema, output: declareOutput<Route>() },
  optimiseStopOrder: { access: ['customer'], input: routeInputSchema, output: declareOutput<OptimisedRoute>() },
} as const satisfies Record<string, CallableDefinition>;
