import type { Coordinate, RouteLeg } from '../common/geometry';
import type { EpochMs } from '../common/time';
import type { Order } from '../order/order';

export type OfferResult = 'pending' | 'accepted' | 'declined' | 'expired' | 'withdrawn';

export interface OfferStop extends Coordinate {
  title: string;
  address: string;
  /** The road to this stop. For the pickup it is the driver's approach. */
  leg: RouteLeg;
}

type OfferedOrderFields = Pick<
  Order,
  | 'marketId'
  | 'vehicleName'
  | 'vehicleClass'
  | 'category'
  | 'addOns'
  | 'podRequired'
  | 'paymentMethod'
  | 'fareSubtotal'
  | 'total'
  | 'codAmount'
  | 'hours'
  | 'scheduledAt'
  | 'distanceM'
  | 'durationS'
>;

/** `offers/{id}`. It holds no contact details. */
export interface Offer extends OfferedOrderFields {
  id: string;
  orderId: string;
  driverId: string;
  matchingAttempt: number;
  sentAt: EpochMs;
  expiresAt: EpochMs;
  result: OfferResult;
  /** What the driver keeps after commission. */
  earning: number;
  /** What the driver may have to advance for a purchase. */
  purchaseBudget: number | null;
  stops: OfferStop[];
}
