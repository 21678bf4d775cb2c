import { randomUUID } from 'node:crypto';
import { HOUR_MS, MATCHING_TIMEOUT_MS, MINUTE_MS } from '@oriole/domain';
import {
  advanceClock,
  createStaff,
  getAdminContext,
  placeOrder,
  refreshDriverPosition,
  runScheduledFunctions,
  setUpEmulatorTests,
} from '../../../test/harness';
import { createFundedCustomer, performSteps, startJob, STEP_COUNTS } from '../../../test/server/orderScenarios';
import { getOrder } from '../../../test/server/storedData';

setUpEmulatorTests();

async function refreshAlerts(orderId: string) {
  await runScheduledFunctions('refreshOrderAlerts');
  return (await getOrder(orderId)).alerts;
}

test('a job on schedule has no alert', async () => {
  const { orderId } = await startJob({}, STEP_COUNTS.pickedUp);

  expect(await refreshAlerts(orderId)).toEqual([]);
});

test('a job that stalls between stops is late on the order, which the customer and staff read', async () => {
  const { driver, orderId } = await startJob({}, STEP_COUNTS.pickedUp);

  await advanceClock(HOUR_MS, { reportingDrivers: [driver] });

  expect(await refreshAlerts(orderId)).toEqual(['late']);
});

test('a job without positions is flagged and keeps its driver', async () => {
  const { driver, orderId } = await startJob();

  await advanceClock(3 * MINUTE_MS);

  expect(await refreshAlerts(orderId)).toEqual(['stale_location']);
  expect(await getOrder(orderId)).toMatchObject({ state: 'assigned', driverId: driver.id });
});

test('stale_location clears when positions resume', async () => {
  const { driver, orderId } = await startJob();
  await advanceClock(3 * MINUTE_MS);
  await refreshAlerts(orderId);

  await refreshDriverPosition(driver);

  expect(await refreshAlerts(orderId)).toEqual([]);
});

test('completion clears the alerts about the running job', async () => {
  const job = await startJob({}, STEP_COUNTS.pickedUp);
  await advanceClock(HOUR_MS);
  expect(await refreshAlerts(job.orderId)).toEqual(['late', 'stale_location']);

  await performSteps(job, STEP_COUNTS.completed);

  expect((await getOrder(job.orderId)).alerts).toEqual([]);
});

test.each([
  [59, ['unmatched']],
  [61, []],
])('%i minutes after it ended, an unmatched order has the alerts %j', async (minuteCount, expectedAlerts) => {
  const orderId = await placeOrder(await createFundedCustomer());

  await advanceClock(MATCHING_TIMEOUT_MS + minuteCount * MINUTE_MS);

  expect(await refreshAlerts(orderId)).toEqual(expectedAlerts);
});

test('dismissal keeps the alerts whose condition still holds', async () => {
  const [{ orderId }, staff] = await Promise.all([startJob(), createStaff()]);
  await getAdminContext()
    .collections.orders.doc(orderId)
    .update({ alerts: ['late', 'refused_action'] });

  await staff.api.dismissOrderAlerts({ actionId: randomUUID(), orderId });

  expect((await getOrder(orderId)).alerts).toEqual(['late']);
});
