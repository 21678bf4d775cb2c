import { useCallableQuery, type Loadable } from '@oriole/client/core';
import { IDLE_POSITION_INTERVAL_MS, type OnlineDriver } from '@oriole/domain';

export function useOnlineDrivers(marketId: string): Loadable<OnlineDriver[]> {
  const { data, error, refetch } = useCallableQuery(
    'listOnlineDrivers',
    { marketId },
    // Nearly every driver moves between polls, so comparing the two responses would save nothing.
    { refetchInterval: IDLE_POSITION_INTERVAL_MS, refetchOnWindowFocus: true, structuralSharing: false },
  );
  return { data: data?.drivers, error, refetch };
}
