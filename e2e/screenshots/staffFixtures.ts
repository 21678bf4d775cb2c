import type { Page } from '@playwright/test';
import { createStaff, type SignedInUser } from '../../test/harness';
import { staffTranslations } from '../../web/src/staff/locales';
import { openWebApp } from '../web/support/openWebApp';
import type { Scenario, ScenarioContext } from './scenario';

export interface StaffScenarioContext extends ScenarioContext {
  staff: SignedInUser;
  /** The console's own text, in the variant's language. */
  text: (typeof staffTranslations)['en'];
  /** Loads a page of the console. `path` follows `/staff`. */
  openPage: (path?: string) => Promise<void>;
  /** Captures once no skeleton is left. */
  captureLoaded: ScenarioContext['capture'];
  /** Presses the button `name`, captures its dialog, and closes it. */
  captureDialog: (name: string, captureName: string) => Promise<void>;
}

/** One listener's answer can start the next, so the page must stay without a skeleton for this long. */
const IDLE_DURATION_MS = 600;

async function waitUntilIdle(page: Page): Promise<void> {
  const busyElements = page.locator('.animate-pulse, [aria-busy="true"]');
  do {
    await busyElements.first().waitFor({ state: 'detached' });
    await page.waitForTimeout(IDLE_DURATION_MS);
  } while ((await busyElements.count()) > 0);
}

function createStaffContext(context: ScenarioContext, staff: SignedInUser): StaffScenarioContext {
  const { page, capture, press, variant } = context;

  const captureLoaded: ScenarioContext['capture'] = async (name, viewport) => {
    await page.locator('main h1').waitFor({ state: 'attached' });
    await waitUntilIdle(page);
    await capture(name, viewport);
  };

  return {
    ...context,
    staff,
    text: staffTranslations[variant.language],
    openPage: (path = '') => openWebApp(page, staff, `/staff${path}`),
    captureLoaded,
    async captureDialog(name, captureName) {
      await press(name);
      await captureLoaded(captureName);
      await page.keyboard.press('Escape');
    },
  };
}

/** The console shows everything in a market, so with `--running` its captures include that stack's own data. */
export function createStaffScenario(name: string, run: (context: StaffScenarioContext) => Promise<void>): Scenario {
  return {
    name: `staff-${name}`,
    target: 'web',
    async run(context) {
      await run(createStaffContext(context, await createStaff({ ...context.userOptions, name: 'Sarah Wong' })));
    },
  };
}
