import { MINUTE_MS, SECOND_MS } from '@oriole/domain';
import { listData } from '../../functions/src/core';
import { advanceMatchingTask } from '../../functions/src/matching/advanceMatching';
import { getMatchingStates } from '../../functions/src/matching/matchingStore';
import { createPositionFields } from '../seed/drivers';
import { readFinalData } from './finalData';
import { findViolations } from './invariants';
import { createDrivers, planOrders } from './population';
import { Random } from './Random';
import { SimulationWorld, type Call } from './SimulationWorld';
import type { UnreliableDriver } from './UnreliableDriver';

const TICK_MS = 5 * SECOND_MS;
const POSITION_INTERVAL_MS = 30 * SECOND_MS;

/** The run stops this long after the last planned call, whether or not every order has ended. */
const MAX_DRAIN_MS = 40 * MINUTE_MS;

/** The emulator takes seconds to resolve a lock conflict, so only this share of an order's coinciding calls race. */
const RACE_PERCENT = 15;
const MAX_CONCURRENT_ORDER_COUNT = 4;

export interface SimulationOptions {
  seed: number;
  orderCount: number;
  driverCount: number;
  reportProgress?(elapsedMinutes: number): void;
}

export interface SimulationReport {
  eventCounts: Record<string, number>;
  violations: string[];
}

async function reportPositions({ context, now }: SimulationWorld, drivers: UnreliableDriver[]): Promise<void> {
  const batch = context.firestore.batch();
  for (const { user, position } of drivers.filter(({ hasSignal }) => hasSignal)) {
    batch.update(context.collections.driverLocations.doc(user.id), createPositionFields(position, null, now));
  }
  await batch.commit();
}

async function deliverOffers(world: SimulationWorld, drivers: UnreliableDriver[]): Promise<void> {
  const offers = listData(await world.context.collections.offers.where('result', '==', 'pending').get());
  for (const driver of drivers) {
    const [offer, secondOffer] = offers.filter(({ driverId }) => driverId === driver.user.id);
    if (secondOffer) {
      world.violations.push(`driver ${driver.user.id} has pending offers ${offer?.id} and ${secondOffer.id}`);
    }
    driver.updateSignal();
    if (offer && driver.hasSignal) {
      driver.receiveOffer(offer);
    }
  }
}

function listTaskCalls(world: SimulationWorld): Call[] {
  return world.taskQueue.takeDueDeliveries(world.now).map((delivery) => ({
    orderId: advanceMatchingTask.payloadSchema.parse(delivery.payload).orderId,
    // A task that keeps failing is a lost task.
    run: () => world.deliverTask(delivery).catch(() => world.countEvent('task failed')),
  }));
}

/** Runs several orders at once. The calls of one order run in turn, or in a share of the cases all at once. */
async function runCalls(world: SimulationWorld, random: Random, calls: Call[]): Promise<void> {
  const orderIds = new Set(calls.map(({ orderId }) => orderId)).values();
  const runWorker = async (): Promise<void> => {
    for (const orderId of orderIds) {
      const orderCalls = calls.filter((call) => call.orderId === orderId);
      if (orderCalls.length > 1 && random.rollPercent(RACE_PERCENT)) {
        world.countEvent('race');
        await Promise.all(orderCalls.map((call) => call.run()));
        continue;
      }
      for (const call of orderCalls) {
        await call.run();
      }
    }
  };
  await Promise.all(Array.from({ length: MAX_CONCURRENT_ORDER_COUNT }, runWorker));
}

async function hasWorkLeft({ context }: SimulationWorld, drivers: UnreliableDriver[]): Promise<boolean> {
  return drivers.some(({ isIdle }) => !isIdle) || !(await getMatchingStates(context).limit(1).get()).empty;
}

/** Runs the orders through the real callables, tasks and scheduled functions, on an empty Firestore emulator. */
export async function runSimulation(options: SimulationOptions): Promise<SimulationReport> {
  const random = new Random(options.seed);
  const world = new SimulationWorld(random.fork());
  const drivers = await createDrivers(world, random, options.driverCount);
  const plannedCalls = await planOrders(world, random, options);
  const startedAt = world.now;
  const lastCallAt = Math.max(...plannedCalls.map(({ at }) => at));

  for (; world.now < lastCallAt + MAX_DRAIN_MS; world.now += TICK_MS) {
    const elapsedMs = world.now - startedAt;
    if (elapsedMs % POSITION_INTERVAL_MS === 0) {
      await reportPositions(world, drivers);
    }
    await deliverOffers(world, drivers);
    await runCalls(world, random, [
      ...plannedCalls.filter(({ at }) => at <= world.now && at > world.now - TICK_MS),
      ...drivers.flatMap((driver) => driver.listDueCalls()),
      ...listTaskCalls(world),
    ]);
    if (elapsedMs % MINUTE_MS === 0) {
      await world.runScheduledFunctions(elapsedMs / MINUTE_MS);
      options.reportProgress?.(elapsedMs / MINUTE_MS);
      if (world.now >= lastCallAt && !(await hasWorkLeft(world, drivers))) {
        break;
      }
    }
  }

  const data = await readFinalData(world.context);
  data.orders.forEach(({ state }) => world.countEvent(`order ${state}`));
  return {
    eventCounts: Object.fromEntries([...world.eventCounts].sort()),
    violations: [...world.violations, ...findViolations(data, options.orderCount)],
  };
}
