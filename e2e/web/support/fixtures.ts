import { test as baseTest, expect } from '@playwright/test';
import { resetStack } from '../../../test/harness';

/** Every test starts on an empty stack, and fails when its page throws an uncaught error. */
export const test = baseTest.extend<{ hasBasemap: boolean }>({
  // Drawing streets without a GPU takes most of a test's time. Routes and markers are drawn either way.
  hasBasemap: [false, { option: true }],

  page: async ({ page, hasBasemap }, runTest) => {
    await resetStack();
    if (!hasBasemap) {
      await page.route('**/*.pmtiles', (route) => route.abort());
    }
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await runTest(page);
    expect(pageErrors).toEqual([]);
  },
});
