import type { FirebaseConnection } from '@oriole/client/core';
import { createClient } from '@oriole/client/provider';
import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import type { BuildSettings } from './buildSettings';
import { createDeviceNetwork } from './device/createDeviceNetwork';
import { createDevicePushGateway } from './device/createDevicePushGateway';
import { DeviceDateTimePicker } from './device/DeviceDateTimePicker';
import { deviceHaptics } from './device/deviceHaptics';
import { deviceImagePicker } from './device/deviceImagePicker';
import { deviceLinks } from './device/deviceLinks';
import { deviceLocation } from './device/deviceLocation';
import { createDeviceDriverServices } from './driver/createDeviceDriverServices';
import { createNativeMapView, NativeMapMarker } from './map/NativeMapView';
import type { Services } from './types';

interface DeviceServiceOptions {
  firebase: FirebaseConnection;
  urls: BuildSettings['urls'];
  /** The bundled PMTiles archive of each market id. */
  tileAssets: Record<string, number>;
}

/** Call it at module scope: the splash screen and the driver's location task must be set up before the first render. */
export function createDeviceServices({ firebase, urls, tileAssets }: DeviceServiceOptions): Services {
  void SplashScreen.preventAutoHideAsync();
  const client = createClient({
    firebase,
    storage: AsyncStorage,
    createId: randomUUID,
    languageTag: getLocales()[0].languageTag,
  });
  return {
    client,
    settings: { ...urls, version: Constants.expoConfig?.version ?? '' },
    location: deviceLocation,
    imagePicker: deviceImagePicker,
    haptics: deviceHaptics,
    links: deviceLinks,
    network: createDeviceNetwork(),
    pushGateway: createDevicePushGateway(client),
    splashScreen: { hide: SplashScreen.hide },
    driver: createDeviceDriverServices(client),
    MapView: createNativeMapView(tileAssets),
    MapMarker: NativeMapMarker,
    DateTimePicker: DeviceDateTimePicker,
  };
}
