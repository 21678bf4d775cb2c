import { createTranslator } from '@oriole/client/locales';
import { describeStopAt } from './orderDescriptions';

const { t } = createTranslator('en');
const ORDER = { stopSummaries: [{ kind: 'pickup' }, { kind: 'dropoff' }, { kind: 'return' }] };

test('labels the stop after the last drop-off as the return', () => {
  expect(describeStopAt(ORDER, 2, t)).toBe(t('catalog.stopKinds.return'));
});

test('labels a stop that the order does not have as a drop-off', () => {
  expect(describeStopAt(ORDER, 5, t)).toBe('Drop-off 5');
});
