import { FUNCTIONS_REGION } from '@oriole/domain';
import { initializeApp } from 'firebase/app';
import { getFunctions } from 'firebase/functions';
import { renderApp } from './app/renderApp';
import { parseWebSettings } from './app/settings.mts';

const settings = parseWebSettings(import.meta.env);
const app = initializeApp({
  apiKey: settings.VITE_FIREBASE_API_KEY,
  projectId: settings.VITE_FIREBASE_PROJECT_ID,
  appId: settings.VITE_FIREBASE_APP_ID,
});
const functions = getFunctions(app, FUNCTIONS_REGION);

renderApp({
  functions,
  loadFirebaseConnection: async () => (await import('./app/firebaseConnection')).createFirebaseConnection(functions),
  getTilesUrl: (marketId) => `/tiles/${marketId}.pmtiles`,
  termsUrl: settings.VITE_TERMS_URL,
  privacyUrl: settings.VITE_PRIVACY_URL,
});
