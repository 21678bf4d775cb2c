import type { CallableInput, DomainError, Market, Route } from '@oriole/domain';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useClient } from '../core';
import { joinDetails, useErrorMessage, useFormatters } from '../formatting';
import { selectMarketBooking } from './bookingSlice';
import { listDraftStops, type BookingDraft } from './draft';
import { createRouteInput, useBookingRoute } from './useBookingRoute';
import { useDraft, useDraftActions } from './useDraft';

/** Savings that would display as zero are not mentioned. */
const MIN_SAVED_DURATION_S = 30;
const MIN_SAVED_DISTANCE_M = 10;

interface OptimisationRequest {
  draft: BookingDraft;
  input: CallableInput<'optimiseStopOrder'>;
  route: Route;
}

interface Optimisation {
  /** The draft that the result describes. Any later edit withdraws the message and Undo. */
  resultingDraft: BookingDraft;
  saving: { durationS: number; distanceM: number; previousStopIds: string[] } | null;
}

export interface StopOptimiser {
  isOffered: boolean;
  isPending: boolean;
  optimise: () => void;
  /** The saving, that the order is already the fastest, or the error. */
  message: string | null;
  isError: boolean;
  undo: (() => void) | null;
}

export function useStopOptimiser(market: Market): StopOptimiser {
  const { t } = useTranslation();
  const { callFunction, queryClient, store } = useClient();
  const { formatDistance, formatDuration } = useFormatters(market);
  const describeError = useErrorMessage(market);
  const draft = useDraft(market.id);
  const { route } = useBookingRoute(market);
  const { reorderStops } = useDraftActions(market.id);
  const getLatestDraft = (): BookingDraft => selectMarketBooking(store.getState(), market.id).draft;

  const mutation = useMutation<Optimisation, DomainError, OptimisationRequest>({
    mutationFn: async (request) => {
      const optimised = await callFunction('optimiseStopOrder', request.input);
      const durationS = request.route.durationS - optimised.route.durationS;
      if (durationS < MIN_SAVED_DURATION_S || getLatestDraft() !== request.draft) {
        return { resultingDraft: request.draft, saving: null };
      }
      const previousStopIds = listDraftStops(request.draft).map(({ id }) => id);
      const points = optimised.stopOrder.flatMap((index) => request.input.points[index] ?? []);
      queryClient.setQueryData(['planRoute', { marketId: market.id, points }], optimised.route);
      reorderStops(optimised.stopOrder.flatMap((index) => previousStopIds[index] ?? []));
      const distanceM = request.route.distanceM - optimised.route.distanceM;
      return { resultingDraft: getLatestDraft(), saving: { durationS, distanceM, previousStopIds } };
    },
  });

  const result = mutation.data?.resultingDraft === draft ? mutation.data : null;
  const saving = result?.saving;
  const error = mutation.variables?.draft === draft ? mutation.error : null;

  function getMessage(): string | null {
    if (saving) {
      const distance = saving.distanceM >= MIN_SAVED_DISTANCE_M && formatDistance(saving.distanceM);
      return t('booking.route.optimised', { saving: joinDetails(formatDuration(saving.durationS), distance) });
    }
    return result ? t('booking.route.alreadyFastest') : error && describeError(error);
  }

  return {
    isOffered:
      draft.dropoffs.length > 1 && draft.dropoffs.every((stop) => stop.requestedDeliveryAt === null) && !!route,
    isPending: mutation.isPending,
    optimise: () => {
      const input = createRouteInput(market.id, draft);
      if (input && route) {
        mutation.mutate({ draft, input, route });
      }
    },
    message: getMessage(),
    isError: error !== null,
    undo: saving ? () => reorderStops(saving.previousStopIds) : null,
  };
}
