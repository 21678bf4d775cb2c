import { awaitRequest, readDocuments, useClient, type Loadable } from '@oriole/client/core';
import { collectionPaths, IDLE_POSITION_INTERVAL_MS, type DomainError, type DriverLocation } from '@oriole/domain';
import { useQuery } from '@tanstack/react-query';
import { collection, getDocsFromServer, query, where } from 'firebase/firestore';

export function useOnlineDrivers(marketId: string): Loadable<DriverLocation[]> {
  const { firestore } = useClient();
  return useQuery<DriverLocation[], DomainError>({
    queryKey: ['onlineDrivers', marketId],
    queryFn: async () =>
      readDocuments<DriverLocation>(
        await awaitRequest(
          getDocsFromServer(
            query(
              collection(firestore, collectionPaths.driverLocations),
              where('marketId', '==', marketId),
              where('isOnline', '==', true),
            ),
          ),
        ),
      ),
    refetchInterval: IDLE_POSITION_INTERVAL_MS,
  });
}
