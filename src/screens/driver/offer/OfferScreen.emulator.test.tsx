import { MINUTE_MS, OFFER_LIFETIME_MS } from '@oriole/domain';
import { screen, waitFor } from '@testing-library/react-native';
import { BackHandler, Keyboard, Platform } from 'react-native';
import {
  acceptPendingOffer,
  createDriverAt,
  createFundedCustomer,
  performSteps,
  startJob,
  STEP_COUNTS,
} from '../../../../test/server/orderScenarios';
import { listOfferResults } from '../../../../test/server/storedData';
import { advanceClock, placeOrder, setUpEmulatorTests } from '../../../../test/harness';
import { press } from '../../../../test/phone/interactions';
import { launchApp } from '../../../../test/phone/launchApp';

setUpEmulatorTests();

afterEach(() => jest.restoreAllMocks());

async function receiveOffer() {
  const [driver, rival] = await Promise.all([createDriverAt(300), createDriverAt(400)]);
  const phone = await launchApp(driver);
  await screen.findByText('Looking for jobs');
  await placeOrder(await createFundedCustomer());
  const { offerAlert } = phone.services.driver;
  await waitFor(() => expect(offerAlert.activeNotification?.title).toBe('New job'));
  return { driver, rival, phone, offerAlert };
}

test('accepting stops the sound and opens the job', async () => {
  const { offerAlert } = await receiveOffer();

  await press('Accept');

  await screen.findByRole('button', { name: 'Arrived at pickup' });
  expect(offerAlert.activeNotification).toBeNull();
});

test('declining stops the sound and returns to Jobs', async () => {
  const { driver, offerAlert } = await receiveOffer();

  await press('Decline');

  await waitFor(async () => expect(await listOfferResults(driver)).toEqual(['declined']));
  expect(await screen.findByText('Looking for jobs')).toBeOnTheScreen();
  expect(offerAlert.activeNotification).toBeNull();
});

test('expiry stops the sound', async () => {
  const { offerAlert } = await receiveOffer();

  await advanceClock(OFFER_LIFETIME_MS);

  await screen.findByText('Offer expired');
  await waitFor(() => expect(offerAlert.activeNotification).toBeNull());
});

test('withdrawal stops the sound and says that the job is taken', async () => {
  const { rival, offerAlert } = await receiveOffer();

  await acceptPendingOffer(rival);

  await screen.findByText('Job no longer available');
  await waitFor(() => expect(offerAlert.activeNotification).toBeNull());
});

test('opens the job when the response to Accept is lost', async () => {
  const { phone } = await receiveOffer();
  await phone.setNetwork('losing_responses');

  await press('Accept');

  expect(await screen.findByRole('button', { name: 'Arrived at pickup' })).toBeOnTheScreen();
});

test('shows an offer that arrives while the summary of the last job is open', async () => {
  const job = await startJob();
  await launchApp(job.driver);
  await screen.findByRole('button', { name: 'Arrived at pickup' });
  await performSteps(job, STEP_COUNTS.completed);
  await screen.findByText('Job complete');

  await placeOrder(job.customer);
  await press('Accept');

  expect(await screen.findByRole('button', { name: 'Arrived at pickup' })).toBeOnTheScreen();
});

test('counts down in server time on a phone whose clock is 10 minutes behind', async () => {
  await advanceClock(10 * MINUTE_MS);
  await receiveOffer();

  // By the phone's own clock, the countdown would stay at its maximum for 10 minutes.
  expect(await screen.findByText(/^([1-9]|1[0-2]) s left$/)).toBeOnTheScreen();
});

test('hides an open sheet while the offer is shown', async () => {
  await launchApp(await createDriverAt(300));
  await press('Profile', 'tab');
  await press(/^Language/);
  await screen.findByRole('radio', { name: 'English' });

  await placeOrder(await createFundedCustomer());

  await screen.findByRole('button', { name: 'Accept' });
  expect(screen.queryByRole('radio', { name: 'English', includeHiddenElements: true })).toBeNull();
});

test('dismisses the keyboard when an offer arrives', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await receiveOffer();

  expect(dismissKeyboard).toHaveBeenCalled();
});

test("keeps the offer open on Android's back button", async () => {
  await launchApp(await createDriverAt(300));
  await screen.findByText('Looking for jobs');
  jest.replaceProperty(Platform, 'OS', 'android');
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  await placeOrder(await createFundedCustomer());
  await waitFor(() => expect(addBackListener).toHaveBeenCalled());

  const [, handleBackPress] = addBackListener.mock.lastCall!;

  expect(handleBackPress()).toBe(true);
  expect(await screen.findByRole('button', { name: 'Accept' })).toBeOnTheScreen();
});

test('confirms a tap on Accept with a haptic', async () => {
  const { haptics } = (await receiveOffer()).phone.services;

  await press('Accept');

  await screen.findByRole('button', { name: 'Arrived at pickup' });
  expect(haptics.playedEffects).toContain('impact');
});
