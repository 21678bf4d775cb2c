import { awaitRequest } from '@oriole/client/core';
import { SECOND_MS, type Coordinate } from '@oriole/domain';
import * as Location from 'expo-location';
import type { LocationService } from '../types';
import { toPermissionStatus } from './permissions';

const FIX_TIMEOUT_MS = 12 * SECOND_MS;
const RECENT_FIX = { maxAge: 30 * SECOND_MS, requiredAccuracy: 50 };

async function getCurrentPosition(): Promise<Coordinate | null> {
  try {
    const { coords } =
      (await Location.getLastKnownPositionAsync(RECENT_FIX)) ??
      // getCurrentPositionAsync has no timeout, and indoors it may never resolve.
      (await awaitRequest(Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }), FIX_TIMEOUT_MS));
    return { lat: coords.latitude, lng: coords.longitude };
  } catch {
    return null;
  }
}

export const deviceLocation: LocationService = {
  getPermission: async () => toPermissionStatus(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () => toPermissionStatus(await Location.requestForegroundPermissionsAsync()),
  getCurrentPosition,
};
