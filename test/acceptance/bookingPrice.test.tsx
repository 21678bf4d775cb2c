import { DAY_MS } from '@oriole/domain';
import { screen } from '@testing-library/react-native';
import { seedPromo, setUpEmulatorTests } from '../harness';
import { press } from '../phone/interactions';
import { applyPromo, findOptionsTotal, launchAtOptions, listOrders } from './bookingSteps';

setUpEmulatorTests();

test('acceptance 2: a van with two drop-offs over 7.4 km costs 500 + 800 + 200 = 1,500', async () => {
  await launchAtOptions();

  expect(await findOptionsTotal('S$15.00')).toBeOnTheScreen();
  expect(screen.getByText(/^Pickup and 2 drop-offs · 7\.4 km/)).toBeOnTheScreen();
  expect(screen.root).toHaveTextContent(/Van base fareS\$5\.00Distance, 8 km × S\$1\.00S\$8\.001 extra stopS\$2\.00/);
});

test('acceptance 3: a 20% code capped at 200 takes 200 off 1,500, leaving 1,300', async () => {
  await seedPromo({ code: 'SAVE20', percentOff: 20, maxDiscount: 200 });
  await launchAtOptions();

  await applyPromo('SAVE20');

  expect(await findOptionsTotal('S$13.00')).toBeOnTheScreen();
  expect(screen.getByText('−S$2.00')).toBeOnTheScreen();
});

test('acceptance 4: an expired code shows an error and leaves the total unchanged', async () => {
  await seedPromo({ code: 'OLD20', validFrom: Date.now() - 2 * DAY_MS, validTo: Date.now() - DAY_MS });
  await launchAtOptions();

  await applyPromo('OLD20');

  expect(await screen.findByText('This code has expired.')).toBeOnTheScreen();
  expect(await findOptionsTotal('S$15.00')).toBeOnTheScreen();
});

test('acceptance 5: "Top up" replaces Place order with a balance of 1,000 and a total of 1,300', async () => {
  await seedPromo();
  await launchAtOptions(1000);
  await applyPromo('SAVE20');
  await findOptionsTotal('S$13.00');

  await press('Review order');

  expect(await screen.findByRole('button', { name: 'Top up' })).toBeOnTheScreen();
  expect(screen.getByText('Your wallet is S$3.00 short')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Place order' })).toBeNull();
});

test('a top-up returns to the same order, which can then be placed', async () => {
  await launchAtOptions(1000);
  await press('Review order');

  await press('Top up');
  await press(/^Top up S\$/);
  await press('Done');
  await press('Place order');

  await screen.findByText(/^Finding/);
  expect(await listOrders()).toMatchObject([{ total: 1500, paymentMethod: 'wallet' }]);
});

test('a code typed as " save20 " gives the same order as SAVE20', async () => {
  await seedPromo();
  await launchAtOptions();

  await applyPromo(' save20 ');
  await findOptionsTotal('S$13.00');
  await press('Review order');
  await press('Place order');

  await screen.findByText(/^Finding/);
  expect(await listOrders()).toMatchObject([{ promoCode: 'SAVE20', discount: 200, total: 1300 }]);
});
