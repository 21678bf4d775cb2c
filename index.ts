import { registerApp } from './app/registerApp';
import { marketTileAssets } from './src/assets/markets/manifest';
import { parseBuildSettings } from './src/services/buildSettings';
import { createDeviceServices } from './src/services/createDeviceServices';
import { connectFirebase } from './src/services/firebase/connectFirebase';

// Expo inlines a variable only where its full name is written out.
const { firebaseOptions, urls } = parseBuildSettings({
  EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
  EXPO_PUBLIC_WEB_APP_URL: process.env.EXPO_PUBLIC_WEB_APP_URL,
  EXPO_PUBLIC_TERMS_URL: process.env.EXPO_PUBLIC_TERMS_URL,
  EXPO_PUBLIC_PRIVACY_URL: process.env.EXPO_PUBLIC_PRIVACY_URL,
});

registerApp(createDeviceServices({ firebase: connectFirebase(firebaseOptions), urls, tileAssets: marketTileAssets }));
