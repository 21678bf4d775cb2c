import { randomUUID } from 'node:crypto';
import { act, screen, waitFor } from '@testing-library/react-native';
import { FlashList } from '@shopify/flash-list';
import { createStops, startJob, STEP_COUNTS } from '../server/orderScenarios';
import { getDriver } from '../server/storedData';
import { createJobFixture } from '../fixtures/orders';
import { createCustomer, getAdminContext, SAMPLE_PLACES, setUpEmulatorTests } from '../harness';
import { press } from '../phone/interactions';
import { launchApp } from '../phone/launchApp';
import { launchAtOrder, openListedOrder } from './orderSteps';

setUpEmulatorTests();

const completeJob = (overrides = {}) => startJob(overrides, STEP_COUNTS.completed);

test('the Receipt lists the fare lines and the cash that was collected', async () => {
  const { customer } = await completeJob({ stops: createStops({}, { codAmount: 12_000 }) });

  await launchAtOrder(customer, 'Past');

  expect(await screen.findByText('Distance, 8 km × S$1.00')).toBeOnTheScreen();
  expect(screen.getByText('S$120.00')).toBeOnTheScreen();
});

test("a rating updates the driver's average", async () => {
  const { customer, driver } = await completeJob();
  await launchAtOrder(customer, 'Past');

  await press('4 stars', 'radio');
  await press('Send rating');

  await screen.findByText(/^Thanks for rating/);
  expect(await getDriver(driver)).toMatchObject({ rating: 4, ratingCount: 1 });
});

test('Book again puts the same stops on the Route step', async () => {
  await launchAtOrder((await completeJob()).customer, 'Past');

  await press('Book again');

  await screen.findByText('Plan your route');
  expect(await screen.findByText(SAMPLE_PLACES.firstDropoff.title)).toBeOnTheScreen();
});

test('an opened order shows read-only after a restart without a connection', async () => {
  const phone = await launchAtOrder((await startJob()).customer);
  await screen.findByText('Your driver is on the way to the pickup');
  await phone.setNetwork('disconnected');

  await phone.restart();
  await openListedOrder();

  expect(await screen.findByRole('button', { name: 'Cancel order', disabled: true })).toBeOnTheScreen();
});

test('an order that was only listed shows its fare without a connection', async () => {
  const phone = await launchApp((await completeJob()).customer);
  await press('Orders', 'tab');
  await screen.findByText('Nothing on the road');
  await phone.setNetwork('disconnected');

  await openListedOrder('Past');

  expect(await screen.findByText('Van base fare')).toBeOnTheScreen();
});

test('loads the next page of past orders at the end of the list, also when orders share a timestamp', async () => {
  const customer = await createCustomer();
  const orders = Array.from(
    { length: 25 },
    () => createJobFixture({ id: randomUUID(), customerId: customer.id, state: 'completed' }).order,
  );
  await Promise.all(orders.map((order) => getAdminContext().collections.orders.doc(order.id).set(order)));
  await launchApp(customer);
  await press('Orders', 'tab');
  await press('Past', 'tab');
  const getList = () => screen.UNSAFE_getByType(FlashList).props;
  await waitFor(() => expect(getList().data.length).toBeGreaterThanOrEqual(20));

  act(() => getList().onEndReached());

  await waitFor(() =>
    expect(
      getList()
        .data.map(({ id }) => id)
        .sort(),
    ).toEqual(orders.map(({ id }) => id).sort()),
  );
});
