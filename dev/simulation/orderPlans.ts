import { randomUUID } from 'node:crypto';
import { MINUTE_MS, SECOND_MS, type Booking, type EpochMs } from '@oriole/domain';
import { createBookingFixture, createStopFixture, estimateTotal } from '../seed/bookings';
import { SAMPLE_MARKET } from '../seed/markets';
import type { CallableClient } from '../stack/callableClient';
import { pickPlace } from './places';
import type { Random } from './Random';
import { isAccepted, type Call } from './SimulationWorld';

export const SIMULATION_PROMOS = [
  { code: 'COMMON', usesLeft: 100_000, perUserLimit: 1 },
  { code: 'SCARCE', usesLeft: 3, perUserLimit: 10 },
];

export const STAFF_CANCELLATION_TERMS = { refundAmount: 70, driverPay: 110 };

/** No simulated driver has this vehicle, so its orders time out unless they are cancelled. */
const UNSERVED_VEHICLE_TYPE_ID = 'lorry';
export const SERVED_VEHICLE_TYPE_IDS = ['van', 'van', 'motorcycle'];

/** One call of a customer or of staff. */
export interface PlannedCall extends Call {
  at: EpochMs;
}

function pickBooking(random: Random, placedAt: EpochMs): Booking {
  const pickStop = (codAmount: number | null): Booking['stops'][number] =>
    createStopFixture(pickPlace(random, SAMPLE_MARKET.id), { codAmount });
  const dropoffs = Array.from({ length: random.pickItem([1, 1, 1, 1, 2, 3]) }, () =>
    pickStop(random.rollPercent(20) ? random.getInteger(1, 15_000) : null),
  );
  const paymentMethod = random.rollPercent(70) ? 'wallet' : 'cash';
  const hasPurchase = paymentMethod === 'wallet' && random.rollPercent(10);
  return createBookingFixture({
    vehicleTypeId: random.rollPercent(3) ? UNSERVED_VEHICLE_TYPE_ID : random.pickItem(SERVED_VEHICLE_TYPE_IDS),
    stops: [pickStop(null), ...dropoffs],
    scheduledAt: random.rollPercent(5) ? placedAt + random.getInteger(31, 35) * MINUTE_MS : null,
    podRequired: random.rollPercent(30),
    paymentMethod,
    promoCode: random.rollPercent(20) ? random.pickItem(SIMULATION_PROMOS).code : null,
    purchaseRequest: hasPurchase ? { items: 'Groceries', budget: random.getInteger(500, 5000) } : null,
  });
}

/** After a refusal for the promo or the balance, the customer orders without the promo and pays cash. */
async function placeBooking(customer: CallableClient, orderId: string, booking: Booking): Promise<void> {
  const fallback: Booking = { ...booking, promoCode: null, paymentMethod: 'cash', purchaseRequest: null };
  for (const attempt of [booking, fallback]) {
    const expectedTotal = await estimateTotal(attempt);
    if (await isAccepted(customer.createOrder({ orderId, booking: attempt, expectedTotal }))) {
      return;
    }
  }
}

/** The placement of one order, and what its customer and staff do to it later, in whatever state it is by then. */
export function planOrder(
  random: Random,
  placedAt: EpochMs,
  { customer, staff }: { customer: CallableClient; staff: CallableClient },
): PlannedCall[] {
  const orderId = randomUUID();
  const booking = pickBooking(random, placedAt);
  const calls: PlannedCall[] = [{ at: placedAt, orderId, run: () => placeBooking(customer, orderId, booking) }];
  const addCall = (percent: number, call: () => Promise<unknown>): void => {
    if (random.rollPercent(percent)) {
      calls.push({ at: placedAt + random.getInteger(5, 70) * SECOND_MS, orderId, run: () => isAccepted(call()) });
    }
  };
  addCall(20, () => customer.cancelOrder({ orderId, reason: 'changed_plans' }));
  addCall(4, () =>
    staff.cancelOrderAsStaff({ actionId: randomUUID(), orderId, reason: 'Simulation', ...STAFF_CANCELLATION_TERMS }),
  );
  addCall(6, () => staff.rematchOrder({ actionId: randomUUID(), orderId }));
  return calls;
}
