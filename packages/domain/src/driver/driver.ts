import { z } from 'zod';
import type { ImagePath } from '../common/image';
import { SECOND_MS, type DayKey, type EpochMs } from '../common/time';

export type DriverStatus = 'pending' | 'approved' | 'suspended';

/** The progress of the application while `status` is `pending`. */
export type ApplicationState = 'draft' | 'submitted' | 'returned' | 'accepted';

export function normalizePlate(text: string): string {
  return text.normalize('NFKC').toUpperCase().trim().replace(/\s+/g, ' ');
}

/** The plate without separators, for search. */
export function getPlateKey(text: string): string {
  return normalizePlate(text).replace(/[^A-Z0-9]/g, '');
}

export const plateSchema = z
  .string()
  .max(40)
  .transform(normalizePlate)
  .pipe(z.string().regex(/^[A-Z0-9][A-Z0-9 -]{0,10}[A-Z0-9]$/));

/** `drivers/{userId}`, created when the user selects the driver role. Positions are in `DriverLocation`. */
export interface Driver {
  userId: string;
  marketId: string;
  /** Null until the application is submitted. */
  vehicleTypeId: string | null;
  plate: string;
  plateKey: string;
  status: DriverStatus;
  applicationState: ApplicationState;
  /** Why staff returned the application or suspended the driver. */
  reviewReason: string | null;
  /** The licence photo, then the identity card photo. */
  docs: ImagePath[];
  training: { correctCount: number; questionCount: number; hasPassed: boolean; submittedAt: EpochMs } | null;
  online: boolean;
  activeOrderId: string | null;
  /** The mean of all ratings, or null before the first. */
  rating: number | null;
  ratingCount: number;
  /** The sum of the ledger entries. Negative when the driver owes the platform. */
  balance: number;
  createdAt: EpochMs;
  submittedAt: EpochMs | null;
}

export const IDLE_POSITION_INTERVAL_MS = 15 * SECOND_MS;
export const JOB_POSITION_INTERVAL_MS = 5 * SECOND_MS;

/** Tracking shows "last updated Ns ago" once the position is older than this. */
export const STALE_POSITION_MS = 30 * SECOND_MS;

/** The fields of `DriverLocation` that the driver writes, together with `lastSeenAt` as the server timestamp. */
export interface DriverPositionFields {
  lastLat: number;
  lastLng: number;
  /** `geohashForLocation` of geofire-common, 10 characters. */
  geohash: string;
  heading: number | null;
  /** When the phone measured the position, corrected to server time. */
  capturedAt: EpochMs;
}

/** `driverLocations/{userId}`, created by the server when the driver first goes online. */
export interface DriverLocation extends Partial<DriverPositionFields> {
  userId: string;
  /** Stored as a Timestamp. Absent, like the position fields, until the first report. */
  lastSeenAt?: EpochMs;
  marketId: string;
  vehicleTypeId: string;
  isOnline: boolean;
  /** True when the driver is approved, online and without a job. */
  isAvailable: boolean;
  /** The customer who may read this document. */
  activeCustomerId: string | null;
}

export type DriverLedgerEntryType =
  'earning' | 'cash_fare' | 'cod_collected' | 'purchase' | 'cancellation_pay' | 'settlement';

/** `drivers/{driverId}/ledgerEntries/{id}` */
export interface DriverLedgerEntry {
  id: string;
  type: DriverLedgerEntryType;
  /** Signed: positive when the platform owes the driver more. */
  amount: number;
  orderId: string | null;
  orderReference: string | null;
  createdAt: EpochMs;
}

/** `drivers/{driverId}/dailyEarnings/{dayKey}`, by the day of the order's `endedAt` in the market's time zone. */
export interface DailyEarnings {
  dayKey: DayKey;
  earning: number;
  jobCount: number;
  distanceM: number;
}
