import { screen } from '@testing-library/react-native';
import { createStops, startJob, STEP_COUNTS } from '../../../../test/server/orderScenarios';
import { createDriver, setUpEmulatorTests } from '../../../../test/harness';
import { press } from '../../../../test/phone/interactions';
import { launchApp } from '../../../../test/phone/launchApp';

setUpEmulatorTests();

async function openEarningsAfterCashJob() {
  const { driver } = await startJob({ stops: createStops({ codAmount: 12_000 }) }, STEP_COUNTS.completed);
  await launchApp(driver);
  await press('Earnings', 'tab');
}

test('shows an empty week to a new driver', async () => {
  await launchApp(await createDriver());

  await press('Earnings', 'tab');

  expect(await screen.findByText('No jobs this week')).toBeOnTheScreen();
});

test('opens the breakdown of a job from today', async () => {
  await openEarningsAfterCashJob();
  await screen.findByText('Today · 1 job');

  await press(/Sapphire Tower/);

  expect(await screen.findByText('Oriole commission')).toBeOnTheScreen();
  expect(screen.getByText(/^−.*120\.00$/)).toBeOnTheScreen();
});

test('lists the cash that the driver holds in the balance', async () => {
  await openEarningsAfterCashJob();

  await press(/Cash to hand in/);

  expect(await screen.findByText('Cash on delivery collected')).toBeOnTheScreen();
});
