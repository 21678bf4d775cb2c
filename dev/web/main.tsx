import { FUNCTIONS_REGION } from '@oriole/domain';
import { initializeApp } from 'firebase/app';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';
import { createRoot } from 'react-dom/client';
import { renderApp } from '../../web/src/app/renderApp';
import { DEV_FIREBASE_OPTIONS } from '../stackAddresses';
import { EMULATOR_HOST, EMULATOR_PORTS } from './emulatorAddresses';
import { SmsInbox } from './SmsInbox';

/** Every built dataset, the sample market included. */
const TILES_URLS = import.meta.glob<string>('../../build/markets/*/basemap.pmtiles', {
  query: '?url',
  import: 'default',
  eager: true,
});

const functions = getFunctions(initializeApp(DEV_FIREBASE_OPTIONS), FUNCTIONS_REGION);
connectFunctionsEmulator(functions, EMULATOR_HOST, EMULATOR_PORTS.functions);

renderApp({
  functions,
  loadFirebaseConnection: async () => (await import('./emulatorConnection')).createEmulatorConnection(functions),
  getTilesUrl: (marketId) => TILES_URLS[`../../build/markets/${marketId}/basemap.pmtiles`] ?? '',
  termsUrl: 'https://example.com/terms',
  privacyUrl: 'https://example.com/privacy',
});

// Browser tests and screenshots read the inbox themselves.
if (!navigator.webdriver) {
  createRoot(document.body.appendChild(document.createElement('div'))).render(<SmsInbox />);
}
