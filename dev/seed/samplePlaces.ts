import { toLngLat, type Coordinate, type Place } from '@oriole/domain';
import CheapRuler from 'cheap-ruler';

/** Places of the sample market, each found by its title. `pickup`, `firstDropoff`, `secondDropoff` is 7.4 km by road. */
export const SAMPLE_PLACES = {
  pickup: { title: 'Old Harbour Market', subtitle: '25 Compass Road, Old Harbour', lat: 1.898759, lng: 105.491484 },
  firstDropoff: { title: 'Sapphire Tower', subtitle: '8 Dunmore Row, Oriole Central', lat: 1.889182, lng: 105.514551 },
  secondDropoff: {
    title: 'Jasmine Mall',
    subtitle: '35 Cempaka Street 58, Taman Cempaka',
    lat: 1.917408,
    lng: 105.520257,
  },
  outsideServiceArea: { title: 'Open sea', subtitle: '', lat: 2.2, lng: 105.9 },
} satisfies Record<string, Place>;

/** The point `distanceM` from `origin` in a straight line, northwards by default. */
export function offsetPosition(origin: Coordinate, distanceM: number, bearingDeg = 0): Coordinate {
  const [lng, lat] = new CheapRuler(origin.lat, 'meters').destination(toLngLat(origin), distanceM, bearingDeg);
  return { lat, lng };
}
