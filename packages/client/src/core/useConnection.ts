import { SECOND_MS, type EpochMs } from '@oriole/domain';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { useClient } from './client';

export function useIsOnline(): boolean {
  const { connection } = useClient();
  return useSyncExternalStore(connection.subscribe, connection.isOnline);
}

/** The server's time, whatever the device's clock says. The component re-renders every `intervalMs`. */
export function useServerTime(intervalMs: number = SECOND_MS): EpochMs {
  const { connection } = useClient();
  const [serverTime, setServerTime] = useState(connection.getServerTime);

  useEffect(() => {
    const updateServerTime = (): void => setServerTime(connection.getServerTime());
    const timer = setInterval(updateServerTime, intervalMs);
    const unsubscribe = connection.subscribe(updateServerTime);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [connection, intervalMs]);

  return serverTime;
}
