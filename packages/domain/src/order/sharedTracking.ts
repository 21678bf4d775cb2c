import type { Coordinate } from '../common/geometry';
import type { LocalizedText } from '../common/language';
import type { EpochMs } from '../common/time';
import type { Market, VehicleClass } from '../market/market';

export type SharedTrackingStatus =
  'scheduled' | 'finding_driver' | 'picking_up' | 'on_the_way' | 'arrived' | 'delivered' | 'failed' | 'cancelled';

/** What the holder of a tracking link sees: one drop-off, and nothing of any other stop. */
export interface SharedTracking {
  reference: string;
  market: Market;
  status: SharedTrackingStatus;
  senderName: string;
  destination: Coordinate & { title: string; address: string };
  codAmount: number | null;
  vehicleName: LocalizedText;
  vehicleClass: VehicleClass;
  driver: { name: string; plate: string; rating: number | null } | null;
  /** Present only while this drop-off is the next stop, since an earlier position would reveal other stops. */
  driverPosition: (Coordinate & { heading: number | null; lastSeenAt: EpochMs }) | null;
  estimatedArrivalAt: EpochMs | null;
  doneAt: EpochMs | null;
  serverTime: EpochMs;
}
