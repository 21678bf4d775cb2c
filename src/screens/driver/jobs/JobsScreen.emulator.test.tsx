import { IDLE_POSITION_INTERVAL_MS, JOB_POSITION_INTERVAL_MS } from '@oriole/domain';
import { screen, waitFor } from '@testing-library/react-native';
import { createDriverAt, startJob } from '../../../../test/server/orderScenarios';
import { getDriver, getLocation } from '../../../../test/server/storedData';
import { createDriver, SAMPLE_PLACES, setUpEmulatorTests } from '../../../../test/harness';
import { press } from '../../../../test/phone/interactions';
import { launchApp } from '../../../../test/phone/launchApp';
import { reviewDriver } from '../../../../test/phone/driverInteractions';

const { lat, lng } = SAMPLE_PLACES.firstDropoff;

setUpEmulatorTests();

test('explains the location permission, then goes online and reports a position', async () => {
  const driver = await createDriver();
  await launchApp(driver, (services) => void services.driver.locationSource.moveTo({ lat, lng }));

  await press('Go online');
  await press('Allow location');

  await screen.findByText('Looking for jobs');
  await waitFor(async () => expect(await getLocation(driver)).toMatchObject({ lastLat: lat, isAvailable: true }));
});

test('stays offline and opens Settings when the location permission is blocked', async () => {
  const driver = await createDriver();
  const phone = await launchApp(driver, (services) => (services.location.permission = 'blocked'));

  await press('Go online');
  await press('Open Settings');

  expect(phone.services.links.settingsOpenCount).toBe(1);
  expect((await getDriver(driver)).online).toBe(false);
});

test('stops tracking when the switch goes off', async () => {
  const { locationSource } = (await launchApp(await createDriverAt(300))).services.driver;
  await waitFor(() => expect(locationSource.intervalMs).toBe(IDLE_POSITION_INTERVAL_MS));

  await press('Online for jobs', 'switch');

  await waitFor(() => expect(locationSource.intervalMs).toBeNull());
});

test('stops tracking when the session ends', async () => {
  const { client, driver } = (await launchApp(await createDriverAt(300))).services;
  await waitFor(() => expect(driver.locationSource.intervalMs).not.toBeNull());

  await client.auth.signOut();

  await waitFor(() => expect(driver.locationSource.intervalMs).toBeNull());
});

test('keeps reporting positions after the UI is unmounted', async () => {
  const driver = await createDriverAt(300);
  const { locationSource } = (await launchApp(driver)).services.driver;
  await waitFor(() => expect(locationSource.intervalMs).not.toBeNull());

  screen.unmount();
  await locationSource.moveTo({ lat, lng });

  expect(await getLocation(driver)).toMatchObject({ lastLat: lat, lastLng: lng });
});

test('restarts tracking when position updates stop during a job', async () => {
  const { locationSource } = (await launchApp((await startJob()).driver)).services.driver;
  await waitFor(() => expect(locationSource.intervalMs).toBe(JOB_POSITION_INTERVAL_MS));

  await locationSource.stop();

  await screen.findByText('We can’t find your location', {}, { timeout: 40_000 });
  await waitFor(() => expect(locationSource.intervalMs).toBe(JOB_POSITION_INTERVAL_MS));
});

test('refuses to sign out while online', async () => {
  await launchApp(await createDriverAt(300));

  await press('Profile', 'tab');
  await press('Sign out');

  expect(await screen.findByText('Go offline before you sign out.')).toBeOnTheScreen();
});

test('shows a suspension with its reason as it happens', async () => {
  const driver = await createDriverAt(300);
  await launchApp(driver);
  await screen.findByText('Looking for jobs');

  await reviewDriver(driver.id, 'suspend', 'Your licence has expired.');

  expect(await screen.findByText('Your licence has expired.')).toBeOnTheScreen();
});

test('reads the position again when an offline driver recentres the map', async () => {
  const { location } = (await launchApp(await createDriver())).services;
  await screen.findByText('You’re offline');
  location.permission = 'granted';
  location.position = { lat, lng };

  await press('Recentre the map');

  expect(await screen.findByTestId('map-vehicle')).toHaveAccessibilityValue({ text: `${lat},${lng}` });
});

test('asks an online driver without notifications to keep the app open', async () => {
  await launchApp(await createDriverAt(300), (services) => (services.pushGateway.permission = 'blocked'));

  expect(await screen.findByText(/^Keep Oriole open/)).toBeOnTheScreen();
});
