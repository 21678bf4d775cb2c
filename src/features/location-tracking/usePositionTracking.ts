import { useClient } from '@oriole/client/core';
import { IDLE_POSITION_INTERVAL_MS, JOB_POSITION_INTERVAL_MS, SECOND_MS, type Driver } from '@oriole/domain';
import { useEffect, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useServices } from '@/services';
import type { TrackingState } from './PositionTracker';

const UPDATE_CHECK_INTERVAL_MS = 5 * SECOND_MS;

function getPositionIntervalMs({ online, activeOrderId }: Driver): number | null {
  if (activeOrderId !== null) {
    return JOB_POSITION_INTERVAL_MS;
  }
  return online ? IDLE_POSITION_INTERVAL_MS : null;
}

/** Tracks while the driver is online or on a job. Unmounting does not stop it: Android unmounts a closed app. */
export function usePositionTracking(driver: Driver): void {
  const { t } = useTranslation();
  const { connection } = useClient();
  const { positionTracker, keepAwake } = useServices().driver;
  const intervalMs = getPositionIntervalMs(driver);

  useEffect(() => {
    if (intervalMs === null) {
      void positionTracker.stop();
      return undefined;
    }
    const notification = { title: t('jobs.location.serviceTitle'), body: t('jobs.location.serviceBody') };
    const startTracking = (): void => {
      void positionTracker.start({ intervalMs, notification, clockOffsetMs: connection.getServerTime() - Date.now() });
    };
    const ensureUpdates = (): void => void positionTracker.ensureUpdates();

    startTracking();
    const unsubscribeFromClock = connection.subscribe(startTracking);
    const appStateSubscription = AppState.addEventListener('change', ensureUpdates);
    const timer = setInterval(ensureUpdates, UPDATE_CHECK_INTERVAL_MS);
    const releaseScreen = keepAwake.activate();
    return () => {
      unsubscribeFromClock();
      appStateSubscription.remove();
      clearInterval(timer);
      releaseScreen();
    };
  }, [intervalMs, positionTracker, keepAwake, connection, t]);
}

/** Selects from a state that changes up to once a second. */
export function useTrackingState<Selection>(select: (state: TrackingState) => Selection): Selection {
  const { positionTracker } = useServices().driver;
  return useSyncExternalStore(positionTracker.subscribe, () => select(positionTracker.getState()));
}
