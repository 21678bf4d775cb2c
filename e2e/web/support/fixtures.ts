import { test as baseTest, expect } from '@playwright/test';
import { resetStack } from '../../../test/harness';

/** Every test starts on an empty stack, and fails when its page throws an uncaught error. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    await resetStack();
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await runTest(page);
    expect(pageErrors).toEqual([]);
  },
});
