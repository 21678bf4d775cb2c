import { getDistanceM, placeSchema } from '@oriole/domain';
import fc from 'fast-check';
import { SEARCH_CITY } from '../testing/searchCity';
import { buildTestCity, createPoint } from '../testing/testCity';

let dataset;

beforeAll(async () => {
  dataset = await buildTestCity(SEARCH_CITY);
});

const search = (query, options = {}) => dataset.searchAddresses({ query, near: null, language: 'en', ...options });

describe('the first result', () => {
  test.each([
    ['a postcode', '560010', '10 Ang Mo Kio Avenue 3'],
    ['a prefixed postcode', 'S(560010)', '10 Ang Mo Kio Avenue 3'],
    ['a postcode without its leading zero', '79914', '14A Jalan Merpati'],
    ['abbreviations', 'blk 10 amk ave 3', '10 Ang Mo Kio Avenue 3'],
    ['the same numbers in the other order', 'blk 3 amk ave 10', '3 Ang Mo Kio Avenue 10'],
    ['the street before the block', 'Ang Mo Kio Ave 3 Blk 10', '10 Ang Mo Kio Avenue 3'],
    ['full-width capitals', '１４Ａ　ＪＬＮ　ＭＥＲＰＡＴＩ', '14A Jalan Merpati'],
    ['a number that another address extends', '14 Jalan Merpati', '14 Jalan Merpati'],
    ['St for Saint, without the apostrophe', '8 St Annes Rd', "8 Saint Anne's Road"],
    ['a unit number and country', '10 Ang Mo Kio Ave 3 #08-04, Singapore 560010', '10 Ang Mo Kio Avenue 3'],
    ['the name of the city', '14A Jalan Merpati, Testopolis', '14A Jalan Merpati'],
    ['a flat and floor', 'Flat B, 12/F, Tak Fai Bldg, Kowloon, Hong Kong', 'Tak Fai Building'],
    ['other pasted text', 'Attn Siew Ling, Acme Pte Ltd, 14A Jalan Merpati, ring twice', '14A Jalan Merpati'],
    ['one number of a range', '21 Lok Wah St', '21 Lok Wah Street, Tsuen Wan'],
    ['a building', 'compass plaza', 'Compass Plaza'],
    ['words in another order', 'plaza compass', 'Compass Plaza'],
    ['a wrong letter', 'Compess Plaza', 'Compass Plaza'],
    ['a missing letter', 'Compas Plaza', 'Compass Plaza'],
    ['an extra letter', 'Compass Plazza', 'Compass Plaza'],
    ['swapped letters', 'Heron Gadrens', 'Heron Gardens'],
    ['an unfinished word', 'compass pl', 'Compass Plaza'],
    ['an extra space', 'harbour point', 'HarbourPoint'],
    ['a missing space', 'wongkok station', 'Wong Kok Station'],
    ['MRT for a station', 'Wong Kok MRT', 'Wong Kok Station'],
    ['a name that contains the country', 'Singapore Aviary', 'Singapore Aviary'],
    ['a name without its accents', 'cafe elan', 'Café Élan'],
    ['a name that looks like a floor', 'Level 33', 'Level 33'],
    ['a building that is mapped as an outline', 'Tern Depot', 'Tern Depot'],
    ['a number that its street does not have', '77 Quarry Lane', 'Quarry Lane'],
    ['Chinese without spaces', '大安區忠義東路一段7號', '忠義東路一段7號'],
    ['the district last', '忠義東路二段7號大安區', '忠義東路二段7號'],
    ['a section in digits', '忠義東路2段7號', '忠義東路二段7號'],
    ['Chinese numerals', '忠義東路一段二十五巷七號', '忠義東路一段25巷7號'],
    ['Simplified Chinese', '忠义东路二段7号', '忠義東路二段7號'],
    ['台 for 臺', '台興街76之3號', '臺興街76之3號'],
    ['a hyphen for 之', '臺興街76-3號', '臺興街76之3號'],
    ['a postal code, city, village and floor', '106台北市大安區龍門里5鄰忠義東路一段7號五樓之2', '忠義東路一段7號'],
    ['a wrong character', '忠意東路二段7號', '忠義東路二段7號'],
    ['a wrong character in a short name', '臺新街76之3號', '臺興街76之3號'],
    ['a Chinese name with a flat', '德辉大厦12樓A室', 'Tak Fai Building'],
  ])('matches %s: %s', (_, query, expectedTitle) => {
    expect(search(query)[0]?.title).toBe(expectedTitle);
  });
});

describe('ranking', () => {
  test.each([
    [[5000, 0], '板橋區'],
    [[7200, 0], '永和區'],
  ])('puts the match closest to %j first', (offset, expectedDistrict) => {
    expect(search('中山路1號', { near: createPoint(...offset) })[0].subtitle).toBe(expectedDistrict);
  });

  test('finds the closest branch of a chain that has many', () => {
    const near = createPoint(9900, 5000);

    expect(getDistanceM(search('Kopi Corner', { near })[0], near)).toBeLessThan(1);
  });

  test('ranks a better match above a closer one', () => {
    expect(search('忠義東路一段7號', { near: createPoint(4600, 0) })[0].title).toBe('忠義東路一段7號');
  });

  test("lists an address with several names once, and under no tenant's name", () => {
    expect(search('408008')).toMatchObject([{ title: "8 Saint Anne's Road", subtitle: '408008' }]);
  });

  test('returns at most 8 results', () => {
    expect(search('Kopi Corner')).toHaveLength(8);
  });

  test('does not index bus stops', () => {
    expect(search('Opposite')).toEqual([]);
  });
});

describe('input that is no address', () => {
  test.each(['', '   ', '!!!', '🚚', 'qzxv wklp', 'qzxv road', '囧喵汪', '987654', 'constructor'])(
    'finds nothing for %j',
    (query) => {
      expect(search(query)).toEqual([]);
    },
  );

  test.each(['"compass" * (plaza', 'compass^ -plaza:', "compass plaza'; --"])('reads %j as plain words', (query) => {
    expect(search(query)[0].title).toBe('Compass Plaza');
  });

  test('does not read OR as an operator', () => {
    expect(search('qzxv OR compass')).toEqual([]);
  });

  test('answers any text with valid places', () => {
    const fragments = [
      '10',
      'amk',
      'AND',
      'NEAR(',
      '"',
      '*',
      '#',
      '號',
      '之',
      '一',
      '區',
      '中',
      '山',
      '路',
      '台北',
      ' ',
    ];
    const queryArbitrary = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: fc.constantFrom(...fragments) }));

    fc.assert(
      fc.property(queryArbitrary, (query) => search(query).every((place) => placeSchema.safeParse(place).success)),
      { seed: 1, numRuns: 1000 },
    );
  });
});

describe('isCertain', () => {
  test.each([
    '560010',
    'Blk 10 AMK Ave 3 #08-04',
    'Compass Plaza',
    '永和區中山路1號',
    '海欣路2號',
    '2 Hoi Yan Road',
    '2 Hoi Yan Road, Tung Wan',
    '東灣海欣路2號',
  ])('is true for %s, which identifies one address', (query) => {
    expect(search(query)[0].isCertain).toBe(true);
  });

  test.each([
    ['a corrected word', '14A Jalan Merpatti'],
    ['an unfinished word', 'Compass Pla'],
    ['a missing house number', 'Hoi Yan Road'],
    ['a street', 'Quarry Lane'],
    ['swapped numbers', '8 Ang Mo Kio Avenue 4'],
    ["another address's postcode", '10 Ang Mo Kio Avenue 3 569003'],
    ['an address that two districts have', '中山路1號'],
    ['an estate with several addresses', 'Heron Gardens'],
    ['a chain', 'Kopi Corner'],
  ])('is false for %s', (_, query) => {
    expect(new Set(search(query).map(({ isCertain }) => isCertain))).toEqual(new Set([false]));
  });
});

describe('language', () => {
  test.each([
    ['en', 'Tak Fai Building', '19-25 Lok Wah Street, Tsuen Wan'],
    ['zh-Hant', '德輝大廈', '荃灣樂華街19-25號, 荃灣區'],
    ['zh-Hans', '德辉大厦', '荃湾乐华街19-25号, 荃湾区'],
  ])('writes a result in %s', (language, title, subtitle) => {
    expect(search('Tak Fai Building', { language })[0]).toMatchObject({ title, subtitle });
  });

  test('falls back to English where the data has no Chinese', () => {
    expect(search('560010', { language: 'zh-Hant' })[0].title).toBe('10 Ang Mo Kio Avenue 3');
  });
});

describe('reverseGeocode', () => {
  test('names a point after the nearest address, and keeps its coordinates', () => {
    const point = createPoint(310, 20);

    expect(dataset.reverseGeocode(point, 'en')).toEqual({
      title: '3 Ang Mo Kio Avenue 10',
      subtitle: 'Ang Mo Kio 569003',
      ...point,
    });
  });

  test('names the street where no address is close', () => {
    expect(dataset.reverseGeocode(createPoint(10, -600), 'en').title).toBe('Quarry Lane');
  });

  test('gives the coordinates on a road without a name', () => {
    expect(dataset.reverseGeocode(createPoint(3000, 0), 'en').title).toBe('1.00000, 100.02695');
  });

  test('refuses a point that cannot be a stop', () => {
    expect(() => dataset.reverseGeocode(createPoint(-5000, -5000), 'en')).toThrow(
      expect.objectContaining({ code: 'no_road_nearby' }),
    );
  });
});
