import type { Client } from '@oriole/client/core';
import type { Services } from '@/services';
import appConfig from '../../app.json';
import { createFakeDriverServices, type FakeDriverServices } from './driver';
import { Emitter } from './Emitter';
import { DEV_URLS } from './emulatorConnection';
import { FakeHaptics } from './FakeHaptics';
import { FakeImagePicker } from './FakeImagePicker';
import { FakeLinks } from './FakeLinks';
import { FakeLocation } from './FakeLocation';
import { FakePushGateway } from './FakePushGateway';
import { FakeDateTimePicker, FakeMapMarker, FakeMapView } from './fakeViews';

export interface FakeServices extends Services {
  location: FakeLocation;
  imagePicker: FakeImagePicker;
  haptics: FakeHaptics;
  links: FakeLinks;
  network: Emitter<boolean>;
  pushGateway: FakePushGateway;
  driver: FakeDriverServices;
}

export function createFakeServices(client: Client): FakeServices {
  return {
    client,
    settings: { ...DEV_URLS, version: appConfig.expo.version },
    location: new FakeLocation(),
    imagePicker: new FakeImagePicker(),
    haptics: new FakeHaptics(),
    links: new FakeLinks(),
    network: new Emitter<boolean>(),
    pushGateway: new FakePushGateway(),
    splashScreen: { hide: () => undefined },
    driver: createFakeDriverServices(client),
    MapView: FakeMapView,
    MapMarker: FakeMapMarker,
    DateTimePicker: FakeDateTimePicker,
  };
}
