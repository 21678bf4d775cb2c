import { randomUUID } from 'node:crypto';
import {
  createBookingFixture,
  createCustomer,
  createStaff,
  createStopFixture,
  createUser,
  placeOrder,
} from '../../../test/harness';
import type { Scenario, ScenarioContext } from '../scenario';

const LONG_NAME = 'Venkatanarasimha Rajuvaripeta Subramaniam Lakshminarayanan';

async function openProfile({ t, openApp, press }: ScenarioContext, user: { customToken: string }): Promise<void> {
  await openApp(user);
  await press(t('profile.title'), 'tab');
}

export const scenarios: Scenario[] = [
  {
    name: 'account-profile',
    target: 'phone',
    async run(context) {
      const { page, t, userOptions, capture, press, setOffline } = context;
      await openProfile(context, await createCustomer(userOptions));
      await capture('account-profile');
      await press(t('profile.language'));
      await capture('account-language');
      await press(t('common.close'));
      await press(t('profile.city'));
      await capture('account-city');
      await press(t('common.close'));
      await press(t('profile.signOut.action'));
      await capture('account-sign-out');
      await press(t('common.cancel'));
      await press(t('profile.legal.title'));
      await capture('account-legal');
      await press(t('common.back'));

      await press(t('profile.editName'));
      await page.getByLabel(t('auth.name.label'), { exact: true }).fill(LONG_NAME);
      await capture('account-name');
      await press(t('common.back'));
      await capture('account-name-discard');
      await press(t('common.discard.cancel'));
      await press(t('common.save'));
      await page.getByText(t('profile.nameSaved')).waitFor();
      await page
        .getByRole('button', { name: t('profile.editName') })
        .evaluate((button) => button.scrollIntoView({ block: 'end' }));
      await capture('account-profile-long-name');
      await press(t('profile.nameSaved'));
      await setOffline(true);
      await capture('account-profile-offline');
      await press(t('profile.editName'));
      await press(t('common.save'));
      await page.getByText(t('errors.network_unavailable')).waitFor();
      await capture('account-name-offline');
    },
  },
  {
    name: 'account-loading',
    target: 'phone',
    async run({ page, t, userOptions, openApp, capture, stallRequests, setOffline }) {
      await stallRequests('firestore');
      await openApp(await createUser(userOptions));
      await capture('account-loading');
      await setOffline(true);
      await page.getByText(t('common.offline.stateTitle')).waitFor();
      await capture('account-loading-offline');
    },
  },
  {
    name: 'account-deletion',
    target: 'phone',
    async run(context) {
      const { page, t, userOptions, capture, press, stallRequests, failCallable } = context;
      await openProfile(context, await createCustomer({ ...userOptions, balance: 8450 }));
      const restoreCallable = await failCallable('getDeletionSummary');
      await press(t('profile.deletion.action'));
      await page.getByText(t('common.loadFailed')).waitFor();
      await capture('account-deletion-error');
      await restoreCallable();
      const releaseRequests = await stallRequests('getDeletionSummary');
      await press(t('common.retry'));
      await capture('account-deletion-loading');
      await releaseRequests();
      await press(t('profile.deletion.acknowledge'), 'checkbox');
      await capture('account-deletion');
      await press(t('profile.deletion.submit'));
      await page.getByText(t('profile.deletion.referenceHint')).waitFor();
      await capture('account-deletion-done');
    },
  },
  {
    name: 'account-deletion-blocked',
    target: 'phone',
    async run(context) {
      const { page, t, userOptions, market, places, capture, press } = context;
      const customer = await createCustomer({ ...userOptions, balance: 20_000 });
      const stops = [createStopFixture(places.pickup), createStopFixture(places.firstDropoff)];
      await placeOrder(customer, createBookingFixture({ marketId: market.id, stops }));
      await openProfile(context, customer);
      await press(t('profile.deletion.action'));
      await page.getByText(t('profile.deletion.blockedTitle')).waitFor();
      await capture('account-deletion-blocked');
    },
  },
  {
    name: 'support',
    target: 'phone',
    async run(context) {
      const { page, t, userOptions, capture, press, failCallable } = context;
      const customer = await createCustomer(userOptions);
      await openProfile(context, customer);
      await press(t('support.title'));
      await press(t('support.questions.cancel.question'));
      await page.getByText(t('support.noRequests')).waitFor();
      await capture('support-help-empty');
      await press(t('support.contact'));
      await page.getByText(t('support.thread.emptyTitle')).waitFor();
      await capture('support-thread-empty');
      await page.getByLabel(t('support.thread.label')).fill('Can a van take a three-seater sofa?');
      const restoreCallable = await failCallable('sendSupportMessage');
      await press(t('support.thread.send'));
      await page.getByText(t('errors.internal')).waitFor();
      await capture('support-thread-error');
      await restoreCallable();
      await press(t('support.thread.send'));
      await page.getByText(t('support.thread.open')).waitFor();
      await capture('support-thread-sent');
      await press(t('common.back'));

      const requestId = randomUUID();
      const question = 'I topped up by bank transfer this morning, but my balance is the same.';
      const answer = 'Thanks for waiting. We found your transfer, and it is in your wallet now.';
      await customer.api.sendSupportMessage({ requestId, messageId: randomUUID(), orderId: null, text: question });
      const staff = await createStaff();
      await staff.api.answerSupportRequest({ actionId: randomUUID(), requestId, text: answer, shouldClose: false });
      await page.getByRole('button', { name: t('notifications.types.support_reply.title') }).waitFor();
      await capture('support-help');
      await press(t('notifications.types.support_reply.title'));
      await page.getByText(question).waitFor();
      await capture('support-thread');
    },
  },
  {
    name: 'support-unavailable',
    target: 'phone',
    async run(context) {
      const { page, t, userOptions, capture, press, stallRequests, setOffline } = context;
      await openProfile(context, await createCustomer(userOptions));
      await stallRequests('firestore');
      await press(t('support.title'));
      await capture('support-help-loading');
      await setOffline(true);
      await page.getByText(t('common.offline.stateTitle')).waitFor();
      await capture('support-help-offline');
    },
  },
];
