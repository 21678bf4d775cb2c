import { marketTileAssets } from '@/assets/markets/manifest';
import { createDeviceServices } from '@/services/createDeviceServices';
import { connectFirebase } from '@/services/firebase/connectFirebase';
import { registerApp } from '../../app/registerApp';
import { connectEmulators, DEV_URLS } from '../fakes/emulatorConnection';
import sampleTiles from '../sample-market/basemap.pmtiles';
import sampleMarket from '../sample-market/market.json';
import { DEV_FIREBASE_OPTIONS } from '../stackAddresses';

registerApp(
  createDeviceServices({
    firebase: connectEmulators(connectFirebase(DEV_FIREBASE_OPTIONS)),
    urls: DEV_URLS,
    tileAssets: { ...marketTileAssets, [sampleMarket.id]: sampleTiles },
  }),
);
