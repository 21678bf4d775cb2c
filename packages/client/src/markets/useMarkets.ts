import {
  ADD_ON_IDS,
  collectionPaths,
  DomainError,
  type AddOn,
  type Market,
  type MarketCatalog,
  type VehicleType,
} from '@oriole/domain';
import { collection } from 'firebase/firestore';
import { useMemo } from 'react';
import { useCurrentUser, useLiveQuery, useUserId, type Loadable } from '../core';

function useCatalogCollection<Data>(path: string | null): Loadable<Data[]> {
  const isSignedIn = useUserId() !== '';
  return useLiveQuery<Data>({
    queryKey: ['catalog', path],
    createQuery: (firestore) => collection(firestore, path ?? ''),
    isEnabled: isSignedIn && path !== null,
    isPersisted: true,
  });
}

export function useMarkets(): Loadable<Market[]> {
  return useCatalogCollection<Market>(collectionPaths.markets);
}

export function useMarket(marketId: string | undefined): Loadable<Market> {
  const markets = useMarkets();
  const market = markets.data?.find(({ id }) => id === marketId);
  if (markets.data && marketId && !market) {
    return {
      ...markets,
      data: undefined,
      error: new DomainError('market_unavailable', `no market has id ${marketId}`),
    };
  }
  return { ...markets, data: market };
}

/** The city that the signed-in user has chosen. */
export function useCurrentMarket(): Loadable<Market> {
  return useMarket(useCurrentUser().data?.marketId);
}

/** Live prices. Vehicle types are sorted by capacity, and inactive ones are included. */
export function useMarketCatalog(marketId: string | undefined): Loadable<MarketCatalog> {
  const market = useMarket(marketId);
  const vehicleTypes = useCatalogCollection<VehicleType>(marketId ? collectionPaths.vehicleTypes(marketId) : null);
  const addOns = useCatalogCollection<AddOn>(marketId ? collectionPaths.addOns(marketId) : null);

  const data = useMemo(() => {
    if (!market.data || !vehicleTypes.data || !addOns.data) {
      return undefined;
    }
    return {
      market: market.data,
      vehicleTypes: [...vehicleTypes.data].sort((a, b) => a.maxKg - b.maxKg),
      addOns: [...addOns.data].sort((a, b) => ADD_ON_IDS.indexOf(a.id) - ADD_ON_IDS.indexOf(b.id)),
    };
  }, [market.data, vehicleTypes.data, addOns.data]);

  const parts = [market, vehicleTypes, addOns];
  return {
    data,
    error: parts.find((part) => part.error)?.error ?? null,
    refetch: () => parts.forEach((part) => part.refetch()),
  };
}
