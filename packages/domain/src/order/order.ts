import type { Booking, StopAddress } from '../booking/booking';
import type { RouteLeg } from '../common/geometry';
import type { ImagePath } from '../common/image';
import type { LocalizedText } from '../common/language';
import type { EpochMs } from '../common/time';
import type { ReleaseReason } from '../job/jobAction';
import type { AddOnId, VehicleClass } from '../market/market';
import type { Fare } from '../pricing/fare';
import type { OrderState } from './orderState';

export const CANCEL_REASONS = ['changed_plans', 'wrong_details', 'wait_too_long', 'driver_asked', 'other'] as const;
export type CancelReason = (typeof CANCEL_REASONS)[number];

export const STOP_FAILURE_REASONS = [
  'recipient_absent',
  'recipient_refused',
  'wrong_address',
  'cash_unpaid',
  'no_access',
] as const;
export type StopFailureReason = (typeof STOP_FAILURE_REASONS)[number];

/** Conditions that staff must look at. The customer's tracking screen shows `late` too. */
export const ORDER_ALERTS = [
  'unmatched',
  'late',
  'stale_location',
  'refused_action',
  'open_support',
  'driver_suspended',
  'implausible_timestamp',
] as const;
export type OrderAlert = (typeof ORDER_ALERTS)[number];

/** `return` is the free stop at the pickup address that follows a failed drop-off. */
export type StopKind = 'pickup' | 'dropoff' | 'return';
export type StopStatus = 'pending' | 'arrived' | 'done' | 'failed';

/** `orders/{orderId}/stops/{id}` */
export interface Stop extends StopAddress {
  id: string;
  orderId: string;
  /** 0 is the pickup. Equal to the stop's index in the route. */
  seq: number;
  kind: StopKind;
  codAmount: number | null;
  requestedDeliveryAt: EpochMs | null;
  /** The road to this stop. For the pickup it is the driver's approach, null until a driver accepts. */
  leg: RouteLeg | null;
  /** The arrival that was planned at placement, or at acceptance once there is a driver. */
  plannedArrivalAt: EpochMs;
  arrivedAt: EpochMs | null;
  /** Set when the stop is completed and when it fails. */
  doneAt: EpochMs | null;
  failure: { reason: StopFailureReason; note: string; photoUrl: ImagePath | null } | null;
}

/** The part of a stop that an order list shows. It holds no contact details. */
export interface StopSummary {
  kind: StopKind;
  title: string;
  status: StopStatus;
}

/** `orders/{orderId}/proofs/{id}`, where `id` equals `stopId`. */
export interface Proof {
  id: string;
  stopId: string;
  signerName: string;
  signatureUrl: ImagePath | null;
  photoUrl: ImagePath | null;
  capturedAt: EpochMs;
  lat: number | null;
  lng: number | null;
}

export interface OrderDriver {
  name: string;
  plate: string;
  /** Null until the driver's first rating. */
  rating: number | null;
  /** Null once the order has ended. */
  phone: string | null;
}

/** `orders/{id}` */
export interface Order extends Omit<Booking, 'stops'>, Fare {
  id: string;
  /** The short code that people see, such as `OR-7K2M9QXD`. */
  reference: string;
  customerId: string;
  customerName: string;
  driverId: string | null;
  driver: OrderDriver | null;
  /** Copied from the accepted offer. */
  driverEarning: number | null;
  vehicleName: LocalizedText;
  vehicleClass: VehicleClass;
  state: OrderState;
  addOns: AddOnId[];
  currency: string;
  distanceM: number;
  durationS: number;
  codAmount: number | null;
  stopSummaries: StopSummary[];
  /** The pickup's position, for matching and the live board. Null after the customer's account is deleted. */
  pickupPosition: { lat: number; lng: number } | null;
  purchase: { cost: number; receiptUrl: ImagePath | null } | null;
  /** The sum of all wallet refunds for this order. */
  refundedAmount: number;
  /** True when the estimate at placement was within 55 minutes. */
  fitsDeliveryPromise: boolean;
  /** True once an unscheduled order completes within 55 minutes of placement. */
  isWithinPromise: boolean;
  /** From the start of matching to the first acceptance. */
  matchDurationS: number | null;
  alerts: OrderAlert[];
  ratingStars: number | null;
  /** Counts from 1, and grows each time the order returns to `matching`. 0 while scheduled. */
  matchingAttempt: number;
  /** When the current matching attempt began. */
  matchingStartedAt: EpochMs | null;
  createdAt: EpochMs;
  assignedAt: EpochMs | null;
  pickedUpAt: EpochMs | null;
  /** When the order became completed, cancelled or unmatched. */
  endedAt: EpochMs | null;
  cancelledBy: 'customer' | 'staff' | null;
  /** A `CancelReason` from a customer, or the text that staff wrote. */
  cancelReason: string | null;
}

export type OrderEventType =
  | 'placed'
  | 'matching_started'
  | 'assigned'
  | 'released'
  | 'rematched'
  | 'arrived'
  | 'picked_up'
  | 'stop_completed'
  | 'stop_failed'
  | 'completed'
  | 'cancelled'
  | 'unmatched';

/** `orders/{orderId}/events/{id}`. The id of an event that an action caused is that action's id. */
export interface OrderEvent {
  id: string;
  type: OrderEventType;
  /** Null when the server acted on its own. */
  actorId: string | null;
  stopSeq: number | null;
  /** Only on a `released` event. */
  releaseReason?: ReleaseReason;
  /** The client's timestamp for a driver action; otherwise equal to `receivedAt`. */
  occurredAt: EpochMs;
  receivedAt: EpochMs;
}

/** `orders/{orderId}/messages/{id}`. The sender creates it, with `sentAt` as the server timestamp. */
export interface Message {
  id: string;
  orderId: string;
  senderId: string;
  /** The order's driver when the message was sent. A driver reads only messages with their own id. */
  driverId: string;
  text: string;
  sentAt: EpochMs;
}

/** `ratings/{orderId}` */
export interface Rating {
  orderId: string;
  customerId: string;
  driverId: string;
  stars: number;
  comment: string | null;
  createdAt: EpochMs;
}
