import type { FirebaseConnection } from '@oriole/client/core';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { createPositionTracker } from '@/features/location-tracking/createPositionTracker';
import { deviceImageFiles } from './deviceImageFiles';
import { deviceLocationSource } from './deviceLocationSource';
import { deviceOfferAlert } from './deviceOfferAlert';
import { DeviceSignaturePad } from './DeviceSignaturePad';
import type { DriverServices, KeepAwake, LocationSource } from './index';

const KEEP_AWAKE_TAG = 'driver-online';

// Android rejects both calls while the app has no activity, and then there is no screen to keep on.
const deviceKeepAwake: KeepAwake = {
  activate() {
    activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(() => undefined);
    return () => void deactivateKeepAwake(KEEP_AWAKE_TAG).catch(() => undefined);
  },
};

/** Call it at module scope of the entry point, so that positions are reported with no UI mounted. */
export function createDeviceDriverServices(
  firebase: FirebaseConnection,
  locationSource: LocationSource = deviceLocationSource,
): DriverServices {
  return {
    positionTracker: createPositionTracker(firebase, locationSource),
    imageFiles: deviceImageFiles,
    offerAlert: deviceOfferAlert,
    keepAwake: deviceKeepAwake,
    SignaturePad: DeviceSignaturePad,
  };
}
