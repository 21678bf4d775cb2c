import { TEXT_LIMITS, type Coordinate, type DomainError, type Market, type Place } from '@oriole/domain';
import { useState } from 'react';
import { useDebounce } from 'use-debounce';
import { useAppSelector } from '../core';
import { useLanguage } from '../formatting';
import { listAddressSuggestions, type AddressSuggestion } from './addressSuggestions';
import { selectMarketBooking } from './bookingSlice';
import { listDraftStops } from './draft';
import { useOnlineQuery } from './useOnlineQuery';
import { useSavedAddresses } from './useSavedAddresses';

const DEBOUNCE_MS = 200;
const NO_RESULTS: Place[] = [];

export interface AddressSearchOptions {
  market: Market;
  text: string;
  /** Ranks the results, and is the origin of each suggestion's distance. */
  near: Coordinate | null;
}

export interface AddressSearch {
  suggestions: AddressSuggestion[];
  isSearching: boolean;
  hasNoMatch: boolean;
  error: DomainError | null;
  refetch: () => unknown;
}

/** With empty text, the suggestions are the saved and recent addresses. */
export function useAddressSearch({ market, text, near }: AddressSearchOptions): AddressSearch {
  const language = useLanguage();
  const savedAddresses = useSavedAddresses(market.id).data ?? [];
  const { draft, recentAddresses } = useAppSelector((state) => selectMarketBooking(state, market.id));
  const typedQuery = text.trim().slice(0, TEXT_LIMITS.searchQuery);
  const [query] = useDebounce(typedQuery, DEBOUNCE_MS);
  const hasQuery = typedQuery !== '' && query !== '';
  const search = useOnlineQuery(
    'searchAddresses',
    hasQuery ? { marketId: market.id, query, near: near && { lat: near.lat, lng: near.lng }, language } : null,
  );

  // The previous results stay while the next ones load, so that the list does not flicker.
  const [results, setResults] = useState(NO_RESULTS);
  const latestResults = search.isLoading ? results : (search.data?.results ?? NO_RESULTS);
  if (latestResults !== results) {
    setResults(latestResults);
  }

  const draftStops = listDraftStops(draft);
  const suggestions = listAddressSuggestions({ text, savedAddresses, recentAddresses, draftStops, results, near });
  const isSearching = typedQuery !== '' && (typedQuery !== query || search.isLoading);
  const error = isSearching ? null : search.error;
  return {
    suggestions,
    isSearching,
    hasNoMatch: hasQuery && !isSearching && !error && suggestions.length === 0,
    error,
    refetch: search.refetch,
  };
}
