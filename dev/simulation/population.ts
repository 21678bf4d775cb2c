import { MINUTE_MS } from '@oriole/domain';
import { readMarket } from '../../functions/src/core';
import { createDriver } from '../seed/drivers';
import { SAMPLE_MARKET } from '../seed/markets';
import { seedPromo } from '../seed/promos';
import { createCustomer, createStaff } from '../seed/users';
import { planOrder, SERVED_VEHICLE_TYPE_IDS, SIMULATION_PROMOS, type PlannedCall } from './orderPlans';
import { pickPlace } from './places';
import type { Random } from './Random';
import type { SimulationWorld } from './SimulationWorld';
import { UnreliableDriver } from './UnreliableDriver';

const ORDERS_PER_CUSTOMER = 5;

/** The smaller ones run out during the simulation. */
const CUSTOMER_BALANCES = [1000, 3000, 20_000, 20_000];

/** One order per driver arrives this often on average, which keeps about half of the drivers busy. */
const ORDER_INTERVAL_PER_DRIVER_MS = 3 * MINUTE_MS;

export async function createDrivers(
  world: SimulationWorld,
  random: Random,
  driverCount: number,
): Promise<UnreliableDriver[]> {
  const market = await readMarket(world.context, SAMPLE_MARKET.id);
  const drivers = [];
  for (let driverIndex = 0; driverIndex < driverCount; driverIndex += 1) {
    const position = pickPlace(random, market.id);
    const vehicleTypeId = random.pickItem(SERVED_VEHICLE_TYPE_IDS);
    const user = await createDriver({ position, vehicleTypeId, driver: { docs: [] } });
    drivers.push(new UnreliableDriver(world, random.fork(), market, user, position));
  }
  return drivers;
}

/** Creates the promos, the customers and one staff member, and returns every call that they will make. */
export async function planOrders(
  world: SimulationWorld,
  random: Random,
  { orderCount, driverCount }: { orderCount: number; driverCount: number },
): Promise<PlannedCall[]> {
  await Promise.all(SIMULATION_PROMOS.map((promo) => seedPromo(promo)));
  const staff = world.connectUser(await createStaff(), random.fork());
  const customers = [];
  for (let customerIndex = 0; customerIndex < orderCount / ORDERS_PER_CUSTOMER; customerIndex += 1) {
    const user = await createCustomer({ balance: random.pickItem(CUSTOMER_BALANCES) });
    customers.push(world.connectUser(user, random.fork()));
  }
  const durationMs = Math.round((orderCount / driverCount) * ORDER_INTERVAL_PER_DRIVER_MS);
  const calls = [];
  for (let orderIndex = 0; orderIndex < orderCount; orderIndex += 1) {
    const placedAt = world.now + random.getInteger(0, durationMs);
    calls.push(...planOrder(random, placedAt, { customer: random.pickItem(customers), staff }));
  }
  return calls;
}
