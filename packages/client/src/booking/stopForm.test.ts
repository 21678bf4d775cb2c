import { sampleMarket } from '../../../../test/fixtures/orders';
import { createTranslator } from '../locales';
import { createStopFormSchema, createStopFormValues, type StopFormValues } from './stopForm';

const schema = createStopFormSchema({
  market: sampleMarket,
  t: createTranslator('en').t,
  describeError: ({ code }) => code,
});

function parseForm(overrides: Partial<StopFormValues>) {
  return schema.safeParse({
    ...createStopFormValues(sampleMarket),
    contactName: 'Priya',
    contactPhone: '91234567',
    ...overrides,
  });
}

const listInvalidFields = (overrides: Partial<StopFormValues>) =>
  parseForm(overrides).error?.issues.map(({ path }) => path[0]);

test.each(['9123 4567', '+65 9123-4567', '９１２３４５６７'])('normalises the phone number %s', (contactPhone) => {
  expect(parseForm({ contactPhone }).data?.contactPhone).toBe('+6591234567');
});

test('accepts a landline as a contact phone', () => {
  expect(parseForm({ contactPhone: '6337 2888' }).data?.contactPhone).toBe('+6563372888');
});

test('keeps a foreign number when its stop is edited', () => {
  const values = createStopFormValues(sampleMarket, { contactName: 'Priya', contactPhone: '+60123456789' });

  expect(schema.parse(values).contactPhone).toBe('+60123456789');
});

test('reports every invalid field at once', () => {
  expect(listInvalidFields({ contactName: ' ', contactPhone: '123', codAmountText: 'ten' })).toEqual([
    'contactName',
    'contactPhone',
    'codAmountText',
  ]);
});

test('refuses a note that the server would refuse', () => {
  expect(listInvalidFields({ note: 'x'.repeat(501) })).toEqual(['note']);
});
