import type { Coordinate, Place, StopAddress } from '@oriole/domain';

/** What the address screens edit. A null id means a new one. */
export interface StopTarget {
  kind: 'pickup' | 'dropoff' | 'saved';
  id: string | null;
}

export type BookingStackParamList = {
  AddressSearch: { target: StopTarget };
  /** `place` is the address whose pin is being adjusted, if any. */
  PinPicker: { target: StopTarget; start: Coordinate; place?: Place };
  /** `details` prefills the form from a saved or recent address. */
  StopDetails: { target: StopTarget; place: Place; details?: StopAddress };
  SavedAddresses: undefined;
  BookingOptions: undefined;
  BookingConfirm: undefined;
};
