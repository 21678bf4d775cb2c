import { parseBuildSettings } from './buildSettings';

const ENVIRONMENT = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'project',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'app',
  EXPO_PUBLIC_WEB_APP_URL: 'https://example.com/',
  EXPO_PUBLIC_TERMS_URL: 'https://example.com/terms',
  EXPO_PUBLIC_PRIVACY_URL: 'https://example.com/privacy',
};

test('removes the trailing slash of the web app URL', () => {
  expect(parseBuildSettings(ENVIRONMENT).urls.webAppUrl).toBe('https://example.com');
});

test('names a missing variable', () => {
  expect(() => parseBuildSettings({ ...ENVIRONMENT, EXPO_PUBLIC_FIREBASE_API_KEY: undefined })).toThrow(
    'EXPO_PUBLIC_FIREBASE_API_KEY',
  );
});

test('refuses a URL that is not HTTPS', () => {
  expect(() => parseBuildSettings({ ...ENVIRONMENT, EXPO_PUBLIC_TERMS_URL: 'http://example.com' })).toThrow(
    'EXPO_PUBLIC_TERMS_URL',
  );
});
