import { HOUR_MS, MINUTE_MS } from '@oriole/domain';
import {
  advanceClock,
  placeOrder,
  refreshDriverPosition,
  runScheduledFunctions,
  setUpEmulatorTests,
} from '../../../test/harness';
import { createDriverAt, createFundedCustomer, startJob } from '../../../test/server/orderScenarios';
import { getDriver, getLocation, listOfferResults } from '../../../test/server/storedData';

setUpEmulatorTests();

async function createSilentDriver() {
  const driver = await createDriverAt(300);
  await advanceClock(6 * MINUTE_MS);
  await runScheduledFunctions();
  return driver;
}

test('a driver who is silent for 6 minutes stays online and is no longer available', async () => {
  const driver = await createSilentDriver();

  expect(await getLocation(driver)).toMatchObject({ isOnline: true, isAvailable: false });
});

test('a reporting driver stays available', async () => {
  const driver = await createDriverAt(300);

  await advanceClock(6 * MINUTE_MS, { reportingDrivers: [driver] });
  await runScheduledFunctions('clearStaleAvailability');

  expect(await getLocation(driver)).toMatchObject({ isAvailable: true });
});

test('a driver whose positions resume gets offers again', async () => {
  const driver = await createSilentDriver();

  await refreshDriverPosition(driver);
  await runScheduledFunctions('restoreAvailability');
  await placeOrder(await createFundedCustomer());

  expect(await listOfferResults(driver)).toEqual(['pending']);
});

test('a driver who is silent for 12 hours is switched off', async () => {
  const driver = await createSilentDriver();

  await advanceClock(12 * HOUR_MS);
  await runScheduledFunctions('restoreAvailability');

  expect(await getDriver(driver)).toMatchObject({ online: false });
  expect(await getLocation(driver)).toMatchObject({ isOnline: false });
});

test('a silent driver on a job keeps the job', async () => {
  const { customer, driver } = await startJob();

  await advanceClock(13 * HOUR_MS);
  await runScheduledFunctions();

  expect(await getLocation(driver)).toMatchObject({ isOnline: true, activeCustomerId: customer.id });
});
