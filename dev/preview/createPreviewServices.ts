import { listenToNotifications } from '@oriole/client/core';
import { createClient } from '@oriole/client/provider';
import { FUNCTIONS_REGION } from '@oriole/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { initializeApp } from 'firebase/app';
import { browserLocalPersistence, initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import type { LinkService, NetworkService, Services } from '@/services';
import { deviceImagePicker } from '@/services/device/deviceImagePicker';
import { createFakeServices } from '../fakes/createFakeServices';
import { connectEmulators } from '../fakes/emulatorConnection';
import { DEV_FIREBASE_OPTIONS } from '../stackAddresses';
import { createPreviewDriverServices } from './driver';
import { PreviewDateTimePicker } from './PreviewDateTimePicker';
import { PreviewLocation } from './PreviewLocation';
import { PreviewMapMarker, PreviewMapView } from './PreviewMapView';

const browserNetwork: NetworkService = {
  subscribe(listener) {
    const abortController = new AbortController();
    for (const eventName of ['online', 'offline']) {
      window.addEventListener(eventName, () => listener(navigator.onLine), { signal: abortController.signal });
    }
    return () => abortController.abort();
  },
};

const browserLinks: LinkService = {
  openUrl: async (url) => void window.open(url, '_blank', 'noopener'),
  openSettings: async () => window.alert('A phone opens its system settings here.'),
  share: async (message) => void window.prompt('A phone opens its share sheet with this text:', message),
};

export function createPreviewServices(): Services {
  const app = initializeApp(DEV_FIREBASE_OPTIONS);
  const firebase = connectEmulators({
    auth: initializeAuth(app, { persistence: browserLocalPersistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
  });
  const client = createClient({
    firebase,
    storage: AsyncStorage,
    createId: () => crypto.randomUUID(),
    languageTag: navigator.language,
  });
  const fakes = createFakeServices(client);
  fakes.pushGateway.onMessage = (handler) => listenToNotifications(client, handler);

  return {
    ...fakes,
    location: new PreviewLocation(client),
    imagePicker: { pickImage: () => deviceImagePicker.pickImage('library') },
    links: browserLinks,
    network: browserNetwork,
    driver: createPreviewDriverServices(client),
    MapView: PreviewMapView,
    MapMarker: PreviewMapMarker,
    DateTimePicker: PreviewDateTimePicker,
  };
}
