import type { MarketCatalog } from '@oriole/domain';
import type { ServerContext } from './serverContext';

/**
 * Writes the market's settings, and adds the vehicle types and add-ons that it lacks.
 * Existing ones are left alone, because staff edit their prices.
 */
export async function publishMarket(
  { firestore, collections }: Pick<ServerContext, 'firestore' | 'collections'>,
  { market, vehicleTypes, addOns }: MarketCatalog,
): Promise<void> {
  await firestore.runTransaction(async (transaction) => {
    const storedVehicleTypes = await transaction.get(collections.vehicleTypes(market.id));
    const storedAddOns = await transaction.get(collections.addOns(market.id));
    transaction.set(collections.markets.doc(market.id), market);
    for (const vehicleType of vehicleTypes) {
      if (!storedVehicleTypes.docs.some(({ id }) => id === vehicleType.id)) {
        transaction.create(collections.vehicleTypes(market.id).doc(vehicleType.id), vehicleType);
      }
    }
    for (const addOn of addOns) {
      if (!storedAddOns.docs.some(({ id }) => id === addOn.id)) {
        transaction.create(collections.addOns(market.id).doc(addOn.id), addOn);
      }
    }
  });
}
