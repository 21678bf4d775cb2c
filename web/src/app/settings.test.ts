import { parseWebSettings } from './settings.mts';

const SETTINGS = {
  VITE_FIREBASE_API_KEY: 'key',
  VITE_FIREBASE_PROJECT_ID: 'project',
  VITE_FIREBASE_APP_ID: 'app',
  VITE_TERMS_URL: 'https://example.com/terms',
  VITE_PRIVACY_URL: 'https://example.com/privacy',
};

test('accepts complete settings', () => {
  expect(parseWebSettings(SETTINGS)).toEqual(SETTINGS);
});

test('names a missing variable', () => {
  expect(() => parseWebSettings({ ...SETTINGS, VITE_FIREBASE_APP_ID: undefined })).toThrow('VITE_FIREBASE_APP_ID');
});

test('refuses a link that is not an HTTP URL', () => {
  expect(() => parseWebSettings({ ...SETTINGS, VITE_TERMS_URL: 'terms.html' })).toThrow('VITE_TERMS_URL');
});
