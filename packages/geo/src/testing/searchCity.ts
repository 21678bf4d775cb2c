import { createRoad } from './testCity';

const SINGAPORE_STYLE = [
  { address: '10 Ang Mo Kio Avenue 3', district: 'Ang Mo Kio', postcode: '560010', offset: [0, 0] },
  { address: '3 Ang Mo Kio Avenue 10', district: 'Ang Mo Kio', postcode: '569003', offset: [300, 0] },
  { address: '4 Ang Mo Kio Avenue 8', district: 'Ang Mo Kio', postcode: '569804', offset: [450, 0] },
  { name: 'Heron Gardens', address: '14A Jalan Merpati', postcode: '079914', offset: [600, 0] },
  { name: 'Heron Gardens', address: '14 Jalan Merpati', postcode: '079915', offset: [630, 0] },
  { name: 'Compass Plaza', address: "8 Saint Anne's Road", postcode: '408008', offset: [900, 0] },
  { name: 'Embassy of Ruritania', address: "8 Saint Anne's Road", postcode: '408008', offset: [900, 0] },
];

const HONG_KONG_STYLE = [
  {
    name: 'Tak Fai Building',
    address: '19-25 Lok Wah Street, Tsuen Wan',
    name_zh: '德輝大廈',
    address_zh: '荃灣樂華街19-25號',
    district: 'Tsuen Wan',
    district_zh: '荃灣區',
    offset: [2000, 0],
  },
  { address: '2 Hoi Yan Road, Tsuen Wan', address_zh: '荃灣海欣路2號', offset: [2300, 0] },
];

const TAIPEI_STYLE = [
  { address_zh: '忠義東路一段7號', district_zh: '大安區', offset: [4000, 0] },
  { address_zh: '忠義東路二段7號', district_zh: '大安區', offset: [4300, 0] },
  { address_zh: '忠義東路一段25巷7號', district_zh: '大安區', offset: [4600, 0] },
  { address_zh: '臺興街76之3號', district_zh: '萬華區', offset: [4900, 0] },
  { address_zh: '中山路1號', district_zh: '板橋區', offset: [5200, 0] },
  { address_zh: '中山路1號', district_zh: '永和區', offset: [7000, 0] },
];

/** More branches than one search reads from the index. */
const CHAIN_BRANCHES = Array.from({ length: 100 }, (_, index) => ({
  name: 'Kopi Corner',
  amenity: 'cafe',
  offset: [-9900 + index * 200, 5000],
}));

export const SEARCH_CITY = {
  addresses: [...SINGAPORE_STYLE, ...HONG_KONG_STYLE, ...TAIPEI_STYLE],
  places: [
    { name: 'HarbourPoint', shop: 'mall', offset: [0, 2000] },
    { name: 'Wong Kok', 'name:zh': '黃角', railway: 'station', offset: [500, 2000] },
    { name: 'Singapore Aviary', tourism: 'zoo', offset: [1000, 2000] },
    { name: 'Café Élan', amenity: 'cafe', offset: [1500, 2000] },
    { name: 'Level 33', amenity: 'restaurant', offset: [2000, 2000] },
    { name: 'Opposite Heron Gardens', highway: 'bus_stop', offset: [2500, 2000] },
    { name: 'Tung Wan', 'name:zh': '東灣', place: 'suburb', offset: [2300, 400] },
    { name: 'Testopolis', place: 'city', offset: [3000, 2000] },
    ...CHAIN_BRANCHES,
  ],
  ways: [
    createRoad({}, [0, 0], [8000, 0]),
    createRoad({ name: 'Quarry Lane' }, [0, 0], [0, -1000]),
    {
      tags: { building: 'yes', name: 'Tern Depot' },
      offsets: [
        [0, 3000],
        [50, 3000],
        [50, 3050],
        [0, 3000],
      ],
    },
  ],
};
