import { colors } from '@oriole/client/design';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { AppState } from 'react-native';
import { startBackgroundTimers, stopBackgroundTimers } from './backgroundTimers';
import type { DevicePosition, LocationSource } from './index';

const LOCATION_TASK_NAME = 'driver-location';

let positionListener: ((position: DevicePosition) => Promise<void>) | null = null;

function toDevicePosition({ coords, timestamp }: Location.LocationObject): DevicePosition {
  // iOS reports an unknown heading as -1, and Android reports 0 while standing still.
  const hasHeading = coords.heading !== null && coords.heading >= 0 && (coords.speed ?? 0) > 0;
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    heading: hasHeading ? coords.heading : null,
    measuredAt: timestamp,
  };
}

// The platform can load the bundle with no UI to deliver a position, so the task is defined at module scope.
TaskManager.defineTask<{ locations: Location.LocationObject[] }>(LOCATION_TASK_NAME, async ({ data, error }) => {
  const latestLocation = error ? undefined : data.locations.at(-1);
  if (latestLocation) {
    await positionListener?.(toDevicePosition(latestLocation));
  }
});

async function stopLocationTask(): Promise<void> {
  if (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME)) {
    await Location.stopLocationUpdatesAsync(LOCATION_TASK_NAME);
  }
}

/** Needs only the while-in-use permission: Android runs a foreground service, and iOS shows its location indicator. */
export const deviceLocationSource: LocationSource = {
  async start({ intervalMs, notification }) {
    // Neither platform starts updates from the background, so stopping them there would be final.
    if (AppState.currentState !== 'active') {
      throw new Error(`location updates can start only in the active app state, received ${AppState.currentState}`);
    }
    await stopLocationTask();
    await Location.startLocationUpdatesAsync(LOCATION_TASK_NAME, {
      accuracy: Location.Accuracy.Highest,
      // iOS ignores timeInterval and reports about once a second; PositionTracker throttles.
      timeInterval: intervalMs,
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      activityType: Location.ActivityType.AutomotiveNavigation,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: notification.title,
        notificationBody: notification.body,
        notificationColor: colors.brand,
        killServiceOnDestroy: false,
      },
    });
    await startBackgroundTimers();
  },
  async stop() {
    await stopBackgroundTimers();
    await stopLocationTask();
  },
  setListener(listener) {
    positionListener = listener;
  },
};
