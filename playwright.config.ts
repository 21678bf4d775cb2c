import './test/harness/selectTestStack';
import { defineConfig } from '@playwright/test';
import { getFrontendUrl } from './dev/stack/frontends';
import { getStackConfig } from './dev/stack/stackConfig';
import { getChromiumLaunchOptions } from './e2e/chromium';

const { directory, ports, portOffset } = getStackConfig();
const VITE_OPTIONS = '--config dev/web/vite.config.mts --logLevel error';

// The emulators must be running: `npm run test:e2e` starts them, and so does `npm run emulators`.
export default defineConfig({
  testDir: 'e2e/web',
  outputDir: `${directory}/test-results`,
  // The tests share one stack and its clock.
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: getFrontendUrl('web'),
    viewport: { width: 1440, height: 900 },
    locale: 'en-SG',
    actionTimeout: 20_000,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: getChromiumLaunchOptions(),
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: `npx vite build ${VITE_OPTIONS} && npx vite preview ${VITE_OPTIONS} --port ${ports.web}`,
    url: getFrontendUrl('web'),
    env: { VITE_PORT_OFFSET: String(portOffset) },
    timeout: 180_000,
  },
});
