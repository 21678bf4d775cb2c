import fs from 'node:fs/promises';
import type { Browser } from '@playwright/test';
import { getFrontendUrl } from '../../dev/stack/frontends';
import { createScenarioContext, getScreenshotPath } from './createScenarioContext';
import type { Scenario, ScenarioMarket, Variant } from './scenario';

const ACTION_TIMEOUT_MS = 45_000;

/** Returns the scenario's errors, uncaught errors of the page included. */
export async function runScenario(
  browser: Browser,
  scenario: Scenario,
  variant: Variant,
  scenarioMarket: ScenarioMarket,
): Promise<unknown[]> {
  const isPhone = variant.target === 'phone';
  const browserContext = await browser.newContext({
    baseURL: getFrontendUrl(isPhone ? 'preview' : 'web'),
    viewport: variant.viewport,
    deviceScaleFactor: isPhone ? 2 : 1,
    locale: variant.language === 'en' ? 'en-SG' : 'zh-TW',
  });
  browserContext.setDefaultTimeout(ACTION_TIMEOUT_MS);
  // A mocked socket keeps a file change from reloading the page in mid-scenario.
  await browserContext.routeWebSocket(/.*/, () => undefined);
  // tsx wraps named functions in this helper, also in those that are sent to the page.
  await browserContext.addInitScript('window.__name = (value) => value');

  const errors: unknown[] = [];
  const page = await browserContext.newPage();
  page.on('pageerror', (error) => errors.push(error));
  page.on(
    'console',
    (message) =>
      message.type() === 'error' &&
      !message.text().startsWith('Failed to load resource') &&
      console.warn(`  console: ${message.text().slice(0, 300)}`),
  );

  const failurePath = getScreenshotPath(variant, `${scenario.name}.failed`);
  await fs.rm(failurePath, { force: true });
  try {
    await scenario.run(createScenarioContext(page, variant, scenarioMarket));
  } catch (error) {
    errors.push(error);
    await page.screenshot({ path: failurePath }).catch((screenshotError: unknown) => errors.push(screenshotError));
  }
  await browserContext.close();
  return errors;
}
