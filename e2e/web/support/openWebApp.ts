import type { Page } from '@playwright/test';

/** Opens `path` in the web app's dev entry point, signed in as `user`. */
export async function openWebApp(page: Page, user: { customToken: string }, path = '/'): Promise<void> {
  await page.goto(path);
  await page.waitForFunction('window.signInWithToken !== undefined');
  await page.evaluate(`window.signInWithToken(${JSON.stringify(user.customToken)}).then(() => undefined)`);
}
