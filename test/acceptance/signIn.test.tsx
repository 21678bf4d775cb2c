import { SIGN_IN_MAX_ATTEMPTS, SIGN_IN_CODE_LIFETIME_MS, SIGN_IN_RESEND_DELAY_MS } from '@oriole/domain';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  advanceClock,
  createCustomer,
  createStaff,
  createUser,
  listSmsMessages,
  readSignInCode,
  setUpEmulatorTests,
} from '../harness';
import { fillField, press } from '../phone/interactions';
import { launchApp } from '../phone/launchApp';

const PHONE = '+6591234567';

setUpEmulatorTests();

async function requestCode() {
  await fillField('Mobile number', '9123 4567');
  await press('Send code');
  await screen.findByText('Enter the 6-digit code');
  return readSignInCode(PHONE);
}

function enterCode(code: string) {
  fireEvent.changeText(screen.getAllByLabelText('Verification code')[0], code);
}

function getWrongCode(code: string) {
  return code === '000000' ? '111111' : '000000';
}

test('acceptance 1: a new customer signs in with a phone code and sees "No orders yet"', async () => {
  await launchApp();

  enterCode(await requestCode());
  await press(/Send goods/, 'radio');
  await press('Continue');
  await fillField('Full name', 'Mei Ling Tan');
  await press('Create account');
  await press('Orders', 'tab');

  expect(await screen.findByText('No orders yet')).toBeOnTheScreen();
});

test('gives the token the role that a new user chooses', async () => {
  const { auth } = (await launchApp(await createUser())).services.client;

  await press(/Drive and earn/, 'radio');
  await press('Continue');
  await fillField('Full name', 'Rahim Ismail');
  await press('Create account');

  await waitFor(async () => expect((await auth.currentUser?.getIdTokenResult())?.claims.role).toBe('driver'));
});

test('takes a returning customer straight to the tabs', async () => {
  await createCustomer({ phone: PHONE });
  await launchApp();

  enterCode(await requestCode());

  expect(await screen.findByRole('tab', { name: 'Book' })).toBeOnTheScreen();
});

test('says how many tries are left after a wrong code', async () => {
  await launchApp();

  enterCode(getWrongCode(await requestCode()));

  expect(await screen.findByText('Wrong or expired code. 4 tries left.')).toBeOnTheScreen();
});

test('refuses an expired code', async () => {
  await launchApp();
  const code = await requestCode();
  await advanceClock(SIGN_IN_CODE_LIFETIME_MS + 1000);

  enterCode(code);

  expect(await screen.findByText(/Wrong or expired code/)).toBeOnTheScreen();
});

test('replaces the input with a countdown after five wrong codes', async () => {
  await launchApp();
  const wrongCode = getWrongCode(await requestCode());

  for (let attemptsLeft = SIGN_IN_MAX_ATTEMPTS - 1; attemptsLeft > 0; attemptsLeft -= 1) {
    enterCode(wrongCode);
    await screen.findByText(new RegExp(`${attemptsLeft} tr(y|ies) left`));
  }
  enterCode(wrongCode);

  expect(await screen.findByText(/You can ask for a new code in 1[45]:\d\d/)).toBeOnTheScreen();
  expect(screen.queryAllByLabelText('Verification code')).toHaveLength(0);
});

test('sends a new code once the resend delay has passed', async () => {
  const phone = await launchApp();
  await requestCode();
  await advanceClock(SIGN_IN_RESEND_DELAY_MS);
  await phone.services.client.connection.probe();

  await press('Resend code');

  expect(await screen.findByText('We’ve sent a new code.')).toBeOnTheScreen();
  expect(await listSmsMessages(PHONE)).toHaveLength(2);
});

test('accepts the first code when the response to its request was lost', async () => {
  const phone = await launchApp();
  await phone.setNetwork('losing_responses');
  await fillField('Mobile number', '9123 4567');
  await press('Send code');
  await screen.findByRole('button', { name: 'Retry' });
  await phone.setNetwork('connected');

  await press('Retry');
  await screen.findByText('Enter the 6-digit code');
  enterCode(await readSignInCode(PHONE));

  expect(await screen.findByText('How will you use Oriole?')).toBeOnTheScreen();
});

test('signs in on Retry when the response to the right code was lost', async () => {
  const phone = await launchApp();
  const code = await requestCode();
  await phone.setNetwork('losing_responses');
  enterCode(code);
  await screen.findByRole('button', { name: 'Retry' });
  await phone.setNetwork('connected');

  await press('Retry');

  expect(await screen.findByText('How will you use Oriole?')).toBeOnTheScreen();
});

test('offers Retry with the same code when verification times out', async () => {
  const phone = await launchApp();
  const code = await requestCode();
  await phone.setNetwork('hanging');

  enterCode(code);
  await screen.findByText(/This is taking too long/, {}, { timeout: 30_000 });
  await phone.setNetwork('connected');
  await press('Retry');

  expect(await screen.findByText('How will you use Oriole?')).toBeOnTheScreen();
});

test('points a staff account to the web console', async () => {
  const phone = await launchApp(await createStaff());

  await press('Open the console');

  expect(phone.services.links.openedUrls).toEqual([`${phone.services.settings.webAppUrl}/staff`]);
});
