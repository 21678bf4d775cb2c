import { CANCEL_REASONS } from '@oriole/domain';
import { createDriver, generatePhone, placeOrder, readSignInCode } from '../../../test/harness';
import { openWebApp } from '../../web/support/openWebApp';
import type { Scenario, ScenarioContext } from '../scenario';
import { createWebBooking, createWebCustomer, getWebText } from '../webFixtures';

async function captureSignIn({ page, t, capture, press }: ScenarioContext): Promise<void> {
  const phone = generatePhone();
  await page.goto('/');
  await page.getByLabel(t('auth.phone.label')).waitFor();
  await capture('sign-in-phone');

  await page.getByLabel(t('auth.phone.label')).fill('123');
  await press(t('auth.phone.submit'));
  await capture('sign-in-phone-invalid');

  await page.getByLabel(t('auth.phone.label')).fill(phone);
  await press(t('auth.phone.submit'));
  const code = await readSignInCode(phone);
  await page.getByLabel(t('auth.code.label')).fill(code === '000000' ? '111111' : '000000');
  await page.getByRole('alert').waitFor();
  await page.getByLabel(t('auth.code.label')).fill(code.slice(0, 4));
  await capture('sign-in-code-wrong');

  await page.getByLabel(t('auth.code.label')).fill(code);
  await page.getByLabel(t('auth.name.label')).waitFor();
  await capture('sign-in-name');
}

async function captureDriverAccount(context: ScenarioContext): Promise<void> {
  await openWebApp(context.page, await createDriver(context.userOptions));
  await context.page.getByText(getWebText(context).account.driverTitle).waitFor();
  await context.capture('account-driver');
}

async function captureWallet(context: ScenarioContext): Promise<void> {
  const { page, t, capture, press, failCallable } = context;
  const submitButton = page.locator('button[type="submit"]');
  await openWebApp(page, await createWebCustomer(context, 0), '/wallet');
  await page.getByText(t('wallet.empty.title')).waitFor();
  await capture('wallet-empty');

  await submitButton.click();
  await page.getByRole('button', { name: t('common.done') }).waitFor();
  await capture('wallet-top-up-succeeded');
  await press(t('common.done'));

  await press(t('wallet.methods.bank_transfer'), 'radio');
  await submitButton.click();
  await page.getByText(t('wallet.transfer.message')).waitFor();
  await capture('wallet-bank-transfer');
  await press(t('common.done'));
  await capture('wallet');
  await capture('wallet-narrow', { width: 390, height: 1100 });

  await failCallable('createTopUp');
  await submitButton.click();
  await page.getByRole('alert').waitFor();
  await capture('wallet-top-up-error');

  await press(t('wallet.withdrawal.action'));
  await press(t('wallet.withdrawal.submit'));
  await capture('wallet-withdrawal-invalid');
}

async function captureHelp(context: ScenarioContext): Promise<void> {
  const { page, t, capture, press } = context;
  await openWebApp(page, await createWebCustomer(context), '/help');
  await page.getByText(t('support.thread.emptyTitle')).waitFor();
  await capture('help-empty');

  await page.getByLabel(t('support.thread.label')).fill('Can the driver wait ten minutes at the loading bay?');
  await press(t('support.thread.send'));
  await page.getByText(t('support.thread.open')).waitFor();
  await page.getByText(t('support.questions.cancel.question')).click();
  await capture('help-request');

  await press(t('profile.title'));
  await capture('account-menu');

  await page.goto('/no-such-page');
  await page.getByText(getWebText(context).notFound.message).waitFor();
  await capture('not-found');

  await page.route('**/CustomerApp*', (route) => route.abort());
  await page.reload();
  await page.getByText(t('common.crash.message')).waitFor();
  await capture('crash');
}

async function captureProfile(context: ScenarioContext): Promise<void> {
  const { page, t, capture, press } = context;
  const customer = await createWebCustomer(context);
  const selectAction = async (name: string): Promise<void> => {
    await press(t('profile.title'));
    await press(name, 'menuitem');
  };
  const orderId = await placeOrder(customer, createWebBooking(context));
  await openWebApp(page, customer, '/orders');
  await selectAction(t('profile.editName'));
  await capture('account-name');
  await page.keyboard.press('Escape');

  await selectAction(t('profile.deletion.action'));
  await page.getByText(t('profile.deletion.blockedTitle')).waitFor();
  await capture('account-deletion-blocked');
  await page.keyboard.press('Escape');

  await customer.api.cancelOrder({ orderId, reason: CANCEL_REASONS[0] });
  await selectAction(t('profile.deletion.action'));
  await press(t('profile.deletion.acknowledge'), 'checkbox');
  await capture('account-deletion');

  await press(t('profile.deletion.submit'));
  await page.getByText(t('profile.deletion.referenceHint')).waitFor();
  await capture('account-deletion-done');
}

/** Opens each page from the top bar, with none of its data cached. */
async function capturePageStates(context: ScenarioContext): Promise<void> {
  const { page, t, capture, press, stallRequests, setOffline } = context;
  const linkNames = { orders: t('orders.tabs.orders'), wallet: t('orders.tabs.wallet'), help: t('common.help') };

  async function capturePages(state: string): Promise<void> {
    for (const [pageName, linkName] of Object.entries(linkNames)) {
      await page.getByRole('navigation').getByRole('link', { name: linkName }).click();
      await capture(`${pageName}-${state}`);
    }
  }

  await page.route('**/mapLibrary*', (route) => route.abort());
  await page.context().grantPermissions([]);
  await openWebApp(page, await createWebCustomer(context));
  await press(t('booking.search.useLocation'));
  await page.getByText(t('booking.search.locationDenied')).waitFor();
  await capture('book-no-map-no-location');

  await stallRequests('firestore');
  await capturePages('loading');
  await setOffline(true);
  await capturePages('unreachable');
}

export const scenarios: Scenario[] = [
  { name: 'web-sign-in', target: 'web', run: captureSignIn },
  { name: 'web-driver-account', target: 'web', run: captureDriverAccount },
  { name: 'web-profile', target: 'web', run: captureProfile },
  { name: 'web-page-states', target: 'web', run: capturePageStates },
  { name: 'web-wallet', target: 'web', run: captureWallet },
  { name: 'web-help', target: 'web', run: captureHelp },
];
