import { createTranslator } from '@oriole/client/locales';
import { describeJobStop } from './describeJobStop';

const CONTEXT = { t: createTranslator('en').t };
const ARRIVED_STOP = {
  kind: 'dropoff',
  contactName: 'Priya Nair',
  arrivedAt: 1000,
  doneAt: null,
  failure: null,
  codAmount: null,
  requestedDeliveryAt: null,
};

test('says that the driver is at a stop of a job in progress', () => {
  expect(describeJobStop({ state: 'in_transit' }, ARRIVED_STOP, undefined, CONTEXT)).toBe('Driver is here');
});

test('names the contact instead once the order is cancelled', () => {
  expect(describeJobStop({ state: 'cancelled' }, ARRIVED_STOP, undefined, CONTEXT)).toBe('Priya Nair');
});
