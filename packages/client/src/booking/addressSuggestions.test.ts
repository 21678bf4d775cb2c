import { createBookingStopFixture } from '../../../../test/fixtures/orders';
import { listAddressSuggestions, splitByMatch, type SuggestionSources } from './addressSuggestions';
import { resolvePinnedPlace } from './usePlaceAt';

const shop = { ...createBookingStopFixture(0), id: 'shop', marketId: 'port-oriole', label: 'Shop' };
const recipient = createBookingStopFixture(1, { contactName: 'Priya Nair', contactPhone: '+6582345510' });
const tower = { title: 'Sapphire Tower', subtitle: '8 Dunmore Row', lat: 1.9, lng: 105.5 };

function listTitles(overrides: Partial<SuggestionSources>) {
  const sources = {
    text: '',
    savedAddresses: [shop],
    recentAddresses: [recipient],
    draftStops: [],
    results: [],
    near: null,
  };
  return listAddressSuggestions({ ...sources, ...overrides }).map(({ title }) => title);
}

test('lists saved addresses, then recent ones, before anything is typed', () => {
  expect(listTitles({})).toEqual(['Shop', 'Building 1']);
});

test('omits a recent address that is saved', () => {
  expect(listTitles({ recentAddresses: [createBookingStopFixture(0)] })).toEqual(['Shop']);
});

test('omits a recent address that is already a stop', () => {
  expect(listTitles({ draftStops: [recipient] })).toEqual(['Shop']);
});

test.each(['priya', 'NAIR building', '8234 5510'])('finds a recent recipient by %j, above the results', (text) => {
  expect(listTitles({ text, results: [tower] })).toEqual(['Building 1', 'Sapphire Tower']);
});

test('marks the typed text in a title, whatever its case', () => {
  expect(splitByMatch('Sapphire Tower', ' tow')).toEqual([
    { text: 'Sapphire ', isMatch: false },
    { text: 'Tow', isMatch: true },
    { text: 'er', isMatch: false },
  ]);
});

describe('resolvePinnedPlace', () => {
  const street = { title: 'Dunmore Row', subtitle: '', lng: 105.5 };

  test('keeps the chosen address when the pin moves 55 m', () => {
    expect(resolvePinnedPlace({ ...street, lat: 1.9005 }, tower)).toEqual({ ...tower, lat: 1.9005 });
  });

  test('takes the address under the pin when it moves 550 m', () => {
    expect(resolvePinnedPlace({ ...street, lat: 1.905 }, tower).title).toBe('Dunmore Row');
  });
});
