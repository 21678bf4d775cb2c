import { test as baseTest, expect, type Page } from '@playwright/test';
import { resetStack } from '../../../test/harness';

/** Drawing streets without a GPU takes most of a test's time. Routes and markers are drawn either way. */
export async function blockBasemap(page: Page): Promise<void> {
  await page.route('**/*.pmtiles', (route) => route.abort());
}

/** The page then shows its message in place of each map, and starts no WebGL. */
export async function blockMapLibrary(page: Page): Promise<void> {
  await page.route('**/mapLibrary*.js', (route) => route.abort());
}

/** Every test starts on an empty stack, and fails when its page throws an uncaught error. */
export const test = baseTest.extend<{ hasBasemap: boolean }>({
  hasBasemap: [false, { option: true }],

  page: async ({ page, hasBasemap }, runTest) => {
    await resetStack();
    if (!hasBasemap) {
      await blockBasemap(page);
    }
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await runTest(page);
    expect(pageErrors).toEqual([]);
  },
});
