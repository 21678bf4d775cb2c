import {
  decodePolyline,
  isTransientError,
  MAX_DROPOFF_COUNT,
  type CallableInput,
  type Market,
  type Route,
} from '@oriole/domain';
import { useMemo } from 'react';
import { useErrorMessage } from '../formatting';
import type { RouteLine } from '../map';
import { listDraftStops, type BookingDraft, type DraftStop } from './draft';
import { getDropoffFields } from './draftBooking';
import { useDraft } from './useDraft';
import { useOnlineQuery } from './useOnlineQuery';

export interface LabelledStop extends DraftStop {
  kind: 'pickup' | 'dropoff';
  /** 0 for the pickup, otherwise the drop-off's number. */
  seq: number;
  /** Null unless cash on delivery is selected and this drop-off has an amount. */
  codAmount: number | null;
  /** Why the route cannot include this stop. */
  error: string | null;
}

export interface BookingRoute {
  stops: LabelledStop[];
  /** True when the draft has a pickup and a drop-off. */
  hasRequiredStops: boolean;
  /** Undefined until there is a pickup, a drop-off and a road between all stops. */
  route: Route | undefined;
  lines: RouteLine[];
  isLoading: boolean;
  /** An error that belongs to no single stop. */
  error: string | null;
  canRetry: boolean;
  refetch: () => unknown;
  canAddDropoff: boolean;
}

export function createRouteInput(marketId: string, draft: BookingDraft): CallableInput<'planRoute'> | null {
  const points = listDraftStops(draft).map(({ lat, lng }) => ({ lat, lng }));
  return draft.pickup && draft.dropoffs.length > 0 ? { marketId, points } : null;
}

export function useBookingRoute(market: Market): BookingRoute {
  const describeError = useErrorMessage(market);
  const draft = useDraft(market.id);
  const input = createRouteInput(market.id, draft);
  const query = useOnlineQuery('planRoute', input);
  const route = query.data;
  const error = route ? null : query.error;
  const errorMessage = error && describeError(error);
  const refusedSeq = error?.details.stopIndex;

  const stops = useMemo(
    () =>
      listDraftStops(draft).map((stop, index): LabelledStop => {
        const seq = draft.pickup ? index : index + 1;
        return {
          ...stop,
          ...getDropoffFields(draft, stop, market),
          seq,
          kind: seq === 0 ? 'pickup' : 'dropoff',
          error: seq === refusedSeq ? errorMessage : null,
        };
      }),
    [draft, market, refusedSeq, errorMessage],
  );
  const lines = useMemo(
    () => route?.legs.map(({ polyline }): RouteLine => ({ kind: 'remaining', path: decodePolyline(polyline) })) ?? [],
    [route],
  );

  return {
    stops,
    hasRequiredStops: input !== null,
    route,
    lines,
    isLoading: query.isLoading,
    error: refusedSeq === undefined ? errorMessage : null,
    canRetry: error !== null && (isTransientError(error) || error.code === 'rate_limited'),
    refetch: query.refetch,
    canAddDropoff: draft.dropoffs.length < MAX_DROPOFF_COUNT,
  };
}
