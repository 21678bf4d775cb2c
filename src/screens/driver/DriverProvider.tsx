import { joinLoadables, useUserId } from '@oriole/client/core';
import { useCurrentDriver } from '@oriole/client/driver';
import { useFormatters } from '@oriole/client/formatting';
import { useMarketCatalog } from '@oriole/client/markets';
import type { Driver, MarketCatalog } from '@oriole/domain';
import type { ReactElement, ReactNode } from 'react';
import type { QueueStore } from '@/features/action-queue/QueueStore';
import { useJobSession } from '@/features/action-queue/useJobSession';
import { useQueueStore } from '@/features/action-queue/useQueueStore';
import { usePositionTracking } from '@/features/location-tracking/usePositionTracking';
import { DriverContext } from './DriverContext';
import { LoadingScreen } from './shared/LoadingScreen';

interface LoadedDriverProviderProps {
  driver: Driver;
  catalog: MarketCatalog;
  store: QueueStore;
  children: ReactNode;
}

function LoadedDriverProvider({ driver, catalog, store, children }: LoadedDriverProviderProps): ReactElement {
  const { market, vehicleTypes } = catalog;
  const vehicleType = vehicleTypes.find(({ id }) => id === driver.vehicleTypeId) ?? null;
  const formatters = useFormatters(market);
  const session = useJobSession(store, driver);
  usePositionTracking(driver);

  return <DriverContext value={{ driver, market, vehicleType, formatters, session }}>{children}</DriverContext>;
}

/** Loads what every driver screen needs, and runs the action queue and position tracking. */
export function DriverProvider({ children }: { children: ReactNode }): ReactElement {
  const driverQuery = useCurrentDriver();
  const catalogQuery = useMarketCatalog(driverQuery.data?.marketId);
  const storeQuery = useQueueStore(useUserId());
  const serverQuery = joinLoadables(driverQuery, catalogQuery, (driver, catalog) => ({ driver, catalog }));
  const query = joinLoadables(serverQuery, storeQuery, (serverData, store) => ({ ...serverData, store }));

  if (!query.data) {
    return <LoadingScreen query={query} />;
  }
  return <LoadedDriverProvider {...query.data}>{children}</LoadedDriverProvider>;
}
