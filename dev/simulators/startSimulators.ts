import type { MarketCatalog } from '@oriole/domain';
import { createCustomer } from '../seed/users';
import { SimulatedCustomer } from './SimulatedCustomer';
import { SimulatedFleet } from './SimulatedFleet';

/** Lets one person try a whole delivery from either side. Returns a function that stops the simulators. */
export async function startSimulators(catalogs: MarketCatalog[]): Promise<() => Promise<void>> {
  const customer = await createCustomer({ name: 'Harbour Bakery', marketId: catalogs[0]?.market.id });
  const fleet = await SimulatedFleet.create(catalogs, (userId) => userId === customer.id);
  const stopFleet = fleet.start();
  const stopCustomer = new SimulatedCustomer(customer, (userId) => fleet.hasDriver(userId)).start();
  return async () => {
    await Promise.all([stopFleet(), stopCustomer()]);
  };
}
