import path from 'node:path';
import { createTranslator } from '@oriole/client/locales';
import type { Page, Route } from '@playwright/test';
import { ROOT_DIRECTORY } from '../../dev/stack/stackConfig';
import { openPreview } from './openPreview';
import type { ScenarioContext, ScenarioMarket, Variant } from './scenario';

/** Longer than every sheet, screen and toast transition. */
const TRANSITION_DURATION_MS = 700;

export function getScreenshotPath(variant: Variant, name: string): string {
  return path.join(ROOT_DIRECTORY, 'screenshots', variant.name, `${name}.png`);
}

async function waitUntilSettled(page: Page): Promise<void> {
  await page.waitForTimeout(TRANSITION_DURATION_MS);
  await page.evaluate('document.fonts.ready');
  await page.locator('[data-testid="map"][aria-busy="true"]:visible').first().waitFor({ state: 'hidden' });
}

async function interceptRequests(
  page: Page,
  pattern: string,
  handleRoute: (route: Route) => Promise<void>,
): Promise<() => Promise<void>> {
  await page.route(pattern, handleRoute);
  return () => page.unroute(pattern, handleRoute);
}

export function createScenarioContext(page: Page, variant: Variant, scenarioMarket: ScenarioMarket): ScenarioContext {
  return {
    ...scenarioMarket,
    page,
    variant,
    t: createTranslator(variant.language).getFixedT(variant.language),
    userOptions: { marketId: scenarioMarket.market.id, language: variant.language },
    openApp: (user, deviceState) => openPreview(page, user, deviceState),

    async capture(name, viewport) {
      await page.setViewportSize({ ...variant.viewport, ...viewport });
      await waitUntilSettled(page);
      await page.screenshot({ path: getScreenshotPath(variant, name), caret: 'initial' });
      await page.setViewportSize(variant.viewport);
    },

    press: (name, role = 'button') => page.getByRole(role, { name }).last().click(),

    async stallRequests(destination) {
      const stalledRoutes: Route[] = [];
      const pattern = destination === 'firestore' ? '**/google.firestore.v1.Firestore/**' : `**/${destination}`;
      const stopIntercepting = await interceptRequests(page, pattern, async (route) => void stalledRoutes.push(route));
      return async () => {
        await Promise.allSettled(stalledRoutes.map((route) => route.continue()));
        await stopIntercepting();
      };
    },

    failCallable: (name, code = 'internal') =>
      interceptRequests(page, `**/${name}`, (route) =>
        route.fulfill({
          status: 400,
          headers: { 'access-control-allow-origin': '*' },
          json: { error: { status: 'FAILED_PRECONDITION', message: code, details: { code } } },
        }),
      ),

    setOffline: (isOffline) => page.context().setOffline(isOffline),
  };
}
