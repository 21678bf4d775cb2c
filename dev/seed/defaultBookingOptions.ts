import type { Booking } from '@oriole/domain';

/** Parcels in a van, now, paid from the wallet, with no add-on. */
export const DEFAULT_BOOKING_OPTIONS: Omit<Booking, 'marketId' | 'stops'> = {
  vehicleTypeId: 'van',
  category: 'parcels',
  scheduledAt: null,
  podRequired: false,
  paymentMethod: 'wallet',
  promoCode: null,
  hours: null,
  pet: null,
  purchaseRequest: null,
  moving: null,
};
