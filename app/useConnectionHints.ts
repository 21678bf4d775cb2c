import { useEffect } from 'react';
import { AppState } from 'react-native';
import type { Services } from '@/services';

/** Tells the connection monitor about network changes and about each return to the foreground. */
export function useConnectionHints({ client: { connection }, network }: Services): void {
  useEffect(
    () => network.subscribe((isConnected) => connection.reportNetworkState(isConnected)),
    [connection, network],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        void connection.probe();
      }
    });
    return () => subscription.remove();
  }, [connection]);
}
