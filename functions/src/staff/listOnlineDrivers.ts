import type { CallableOutput, OnlineDriver } from '@oriole/domain';
import { listData, type CallableRequest, type ServerContext, type StoredDriverLocation } from '../core';

function toOnlineDriver({
  userId,
  vehicleTypeId,
  isAvailable,
  lastLat,
  lastLng,
  heading = null,
}: StoredDriverLocation): OnlineDriver {
  const position = lastLat === undefined || lastLng === undefined ? null : { lat: lastLat, lng: lastLng };
  return { userId, vehicleTypeId, isAvailable, position, heading };
}

export async function listOnlineDrivers(
  { collections }: ServerContext,
  { input }: CallableRequest<'listOnlineDrivers'>,
): Promise<CallableOutput<'listOnlineDrivers'>> {
  const locations = await collections.driverLocations
    .where('marketId', '==', input.marketId)
    .where('isOnline', '==', true)
    .get();
  return { drivers: listData(locations).map(toOnlineDriver) };
}
