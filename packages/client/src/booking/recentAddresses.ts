import type { StopAddress } from '@oriole/domain';
import { pickStopAddress } from './draft';

export const MAX_RECENT_ADDRESS_COUNT = 50;

/** Two recipients in one building are two addresses. */
export function getAddressKey({ title, unit, contactPhone }: StopAddress): string {
  return JSON.stringify([title, unit, contactPhone]);
}

export function addRecentAddresses(recentAddresses: StopAddress[], stops: StopAddress[]): StopAddress[] {
  const newestFirst = [...stops.map(pickStopAddress), ...recentAddresses];
  const keys = newestFirst.map(getAddressKey);
  return newestFirst
    .filter((address, index) => keys.indexOf(getAddressKey(address)) === index)
    .slice(0, MAX_RECENT_ADDRESS_COUNT);
}
