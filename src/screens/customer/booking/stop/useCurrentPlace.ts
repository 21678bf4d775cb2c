import { useClient } from '@oriole/client/core';
import { useErrorMessage, useLanguage } from '@oriole/client/formatting';
import type { Market, Place } from '@oriole/domain';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/services';

type LocationResult = { status: 'found'; place: Place } | { status: 'denied' | 'blocked' | 'unavailable' };

export interface CurrentPlace {
  locate: () => void;
  isLocating: boolean;
  failure: { message: string; needsSettings: boolean } | null;
  clearFailure: () => void;
}

/** Asks for the location permission only when the user wants their location. */
export function useCurrentPlace(market: Market, onFound: (place: Place) => void): CurrentPlace {
  const { t } = useTranslation();
  const { location } = useServices();
  const { callFunction } = useClient();
  const language = useLanguage();
  const describeError = useErrorMessage(market);

  const { data, error, isPending, mutate, reset } = useMutation({
    mutationFn: async (): Promise<LocationResult> => {
      const permission = await location.requestPermission();
      if (permission !== 'granted') {
        return { status: permission === 'blocked' ? 'blocked' : 'denied' };
      }
      const point = await location.getCurrentPosition();
      if (!point) {
        return { status: 'unavailable' };
      }
      return { status: 'found', place: await callFunction('reverseGeocode', { marketId: market.id, point, language }) };
    },
  });

  function getFailure(): CurrentPlace['failure'] {
    if (error) {
      return { message: describeError(error), needsSettings: false };
    }
    if (!data || data.status === 'found') {
      return null;
    }
    const isUnavailable = data.status === 'unavailable';
    return {
      message: t(isUnavailable ? 'booking.search.locationUnavailable' : 'booking.search.locationDenied'),
      needsSettings: data.status === 'blocked',
    };
  }

  return {
    // A callback given to `mutate` does not run once the screen has closed.
    locate: () => mutate(undefined, { onSuccess: (result) => result.status === 'found' && onFound(result.place) }),
    isLocating: isPending,
    failure: getFailure(),
    clearFailure: reset,
  };
}
