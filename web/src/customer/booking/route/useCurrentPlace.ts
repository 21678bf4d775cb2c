import { useClient } from '@oriole/client/core';
import { useErrorMessage, useLanguage } from '@oriole/client/formatting';
import { SECOND_MS, type Coordinate, type Market, type Place } from '@oriole/domain';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

const POSITION_OPTIONS: PositionOptions = { enableHighAccuracy: true, timeout: 15 * SECOND_MS };

export interface CurrentPlace {
  locate: (onFound: (place: Place) => void) => void;
  isLocating: boolean;
  /** Why the last attempt failed, translated. */
  error: string | null;
  /** Clears `error`, and ignores the result of an attempt that is still running. */
  reset: () => void;
}

/** Rejects with a `GeolocationPositionError`. */
async function getBrowserPosition(): Promise<Coordinate> {
  const { coords } = await new Promise<GeolocationPosition>((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(resolve, reject, POSITION_OPTIONS),
  );
  return { lat: coords.latitude, lng: coords.longitude };
}

/** The browser asks for the location permission only when `locate` runs. */
export function useCurrentPlace(market: Market): CurrentPlace {
  const { t } = useTranslation();
  const { callFunction } = useClient();
  const language = useLanguage();
  const getErrorMessage = useErrorMessage(market);
  const { mutate, isPending, error, reset } = useMutation({
    mutationFn: async () =>
      callFunction('reverseGeocode', { marketId: market.id, point: await getBrowserPosition(), language }),
  });

  function describeFailure(cause: unknown): string {
    if (!(cause instanceof GeolocationPositionError)) {
      return getErrorMessage(cause);
    }
    const isDenied = cause.code === GeolocationPositionError.PERMISSION_DENIED;
    return t(isDenied ? 'booking.search.locationDenied' : 'booking.search.locationUnavailable');
  }

  return {
    locate: (onFound) => mutate(undefined, { onSuccess: (place) => onFound(place) }),
    isLocating: isPending,
    error: error && describeFailure(error),
    reset,
  };
}
