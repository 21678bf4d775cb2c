import { createDriver, createStaff, SAMPLE_MARKET, SAMPLE_PLACES, setUpEmulatorTests } from '../../../test/harness';

setUpEmulatorTests();

const position = { lat: SAMPLE_PLACES.pickup.lat, lng: SAMPLE_PLACES.pickup.lng };

async function listDrivers() {
  const staff = await createStaff();
  return (await staff.api.listOnlineDrivers({ marketId: SAMPLE_MARKET.id })).drivers;
}

test('returns the position and availability of an online driver', async () => {
  const { id } = await createDriver({ position });

  expect(await listDrivers()).toEqual([
    { userId: id, vehicleTypeId: 'van', isAvailable: true, position, heading: null },
  ]);
});

test('returns a driver who has not reported a position yet', async () => {
  await (await createDriver()).api.setDriverOnline({ online: true });

  expect(await listDrivers()).toMatchObject([{ position: null }]);
});

test('omits a driver who went offline', async () => {
  await (await createDriver({ position })).api.setDriverOnline({ online: false });

  expect(await listDrivers()).toEqual([]);
});

test('omits a driver of another market', async () => {
  await createDriver({ position, marketId: 'taipei' });

  expect(await listDrivers()).toEqual([]);
});
