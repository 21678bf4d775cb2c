import { SIGN_IN_MAX_ATTEMPTS } from '@oriole/domain';
import { createStaff, generatePhone, readSignInCode } from '../../../test/harness';
import type { Scenario, ScenarioContext } from '../scenario';

async function requestCode({ page, t, press }: ScenarioContext, phone: string): Promise<string> {
  await page.getByLabel(t('auth.phone.label')).fill(phone);
  await press(t('auth.phone.submit'));
  await page.getByText(t('auth.code.title')).waitFor();
  return readSignInCode(phone);
}

function getWrongCode(code: string): string {
  return code === '482719' ? '482710' : '482719';
}

export const scenarios: Scenario[] = [
  {
    name: 'sign-in',
    target: 'phone',
    async run(context) {
      const { page, t, openApp, capture, press } = context;
      await openApp();
      await page.getByText(t('auth.phone.title')).waitFor();
      await capture('sign-in-phone');
      await page.getByLabel(t('auth.phone.label')).fill('9123');
      await press(t('auth.phone.submit'));
      await capture('sign-in-phone-invalid');
      await press(t('common.countryCode'));
      await capture('sign-in-country');
      await press(t('common.close'));
      await press(t('profile.language'));
      await capture('sign-in-language');
      await press(t('common.close'));
      // A browser returns the focus to the opening button once the sheet has faded out.
      await page.getByRole('radiogroup').waitFor({ state: 'detached' });

      const code = await requestCode(context, generatePhone());
      await page.keyboard.type(getWrongCode(code).slice(0, 4), { delay: 50 });
      await capture('sign-in-code');
      await page.keyboard.type(getWrongCode(code).slice(4), { delay: 50 });
      await page.getByText(t('errors.invalid_code')).waitFor();
      await capture('sign-in-code-wrong');

      await page.keyboard.insertText(code);
      await page.getByText(t('auth.role.title')).waitFor();
      await capture('sign-in-role');
      await press(t('common.continue'));
      await press(t('auth.name.submit'));
      await capture('sign-in-name');
    },
  },
  {
    name: 'sign-in-failures',
    target: 'phone',
    async run(context) {
      const { page, t, openApp, capture, press, setOffline, stallRequests } = context;
      await openApp();
      await page.getByLabel(t('auth.phone.label')).fill(generatePhone());
      await setOffline(true);
      await press(t('auth.phone.submit'));
      await page.getByText(t('errors.network_unavailable')).waitFor();
      await capture('sign-in-phone-offline');
      await setOffline(false);
      const wrongCode = getWrongCode(await requestCode(context, generatePhone()));

      await setOffline(true);
      await page.keyboard.insertText(wrongCode);
      await page.getByText(t('errors.network_unavailable')).waitFor();
      await capture('sign-in-code-offline');
      await setOffline(false);

      const releaseRequests = await stallRequests('verifyCode');
      await press(t('common.retry'));
      await capture('sign-in-code-verifying');
      await releaseRequests();

      for (let attemptsLeft = SIGN_IN_MAX_ATTEMPTS - 1; attemptsLeft > 0; attemptsLeft -= 1) {
        await page
          .getByText(t('auth.code.errorWithAttempts', { message: t('errors.invalid_code'), count: attemptsLeft }))
          .waitFor();
        await page.getByLabel(t('auth.code.label')).first().fill(wrongCode);
      }
      await page.getByText(t('auth.code.lockedTitle')).waitFor();
      await capture('sign-in-locked');
    },
  },
  {
    name: 'sign-in-staff',
    target: 'phone',
    async run({ page, t, userOptions, openApp, capture }) {
      await openApp(await createStaff(userOptions));
      await page.getByText(t('auth.staff.title')).waitFor();
      await capture('sign-in-staff');
    },
  },
];
