import { createCustomer, getAdminContext, setUpEmulatorTests } from '../../../test/harness';
import { startJob, STEP_COUNTS } from '../../../test/server/orderScenarios';
import { getDriver, getOrder } from '../../../test/server/storedData';

setUpEmulatorTests();

test('stores the rating with its comment', async () => {
  const { customer, driver, orderId } = await startJob({}, STEP_COUNTS.completed);

  await customer.api.rateOrder({ orderId, stars: 4, comment: 'Careful with the boxes' });

  const rating = (await getAdminContext().collections.ratings.doc(orderId).get()).data();
  expect(rating).toMatchObject({ driverId: driver.id, stars: 4, comment: 'Careful with the boxes' });
  expect(await getOrder(orderId)).toMatchObject({ ratingStars: 4 });
});

test('updates the mean rating of the driver', async () => {
  const { customer, driver, orderId } = await startJob({}, STEP_COUNTS.completed);
  await getAdminContext().collections.drivers.doc(driver.id).update({ rating: 5, ratingCount: 3 });

  await customer.api.rateOrder({ orderId, stars: 1, comment: '' });

  expect(await getDriver(driver)).toMatchObject({ rating: 4, ratingCount: 4 });
});

test('counts a replayed rating once', async () => {
  const { customer, driver, orderId } = await startJob({}, STEP_COUNTS.completed);

  await customer.api.rateOrder({ orderId, stars: 5, comment: '' });
  await customer.api.rateOrder({ orderId, stars: 5, comment: '' });

  expect(await getDriver(driver)).toMatchObject({ ratingCount: 1 });
});

test('refuses a second, different rating', async () => {
  const { customer, orderId } = await startJob({}, STEP_COUNTS.completed);
  await customer.api.rateOrder({ orderId, stars: 5, comment: '' });

  await expect(customer.api.rateOrder({ orderId, stars: 1, comment: '' })).rejects.toMatchObject({
    code: 'order_already_rated',
  });
});

test('refuses an order that is not completed', async () => {
  const { customer, orderId } = await startJob();

  await expect(customer.api.rateOrder({ orderId, stars: 5, comment: '' })).rejects.toMatchObject({
    code: 'order_not_completed',
  });
});

test('refuses the order of another customer', async () => {
  const [{ orderId }, otherCustomer] = await Promise.all([startJob({}, STEP_COUNTS.completed), createCustomer()]);

  await expect(otherCustomer.api.rateOrder({ orderId, stars: 1, comment: '' })).rejects.toMatchObject({
    code: 'permission_denied',
  });
});
