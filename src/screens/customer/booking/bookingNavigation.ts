import { toPlace, type LabelledStop } from '@oriole/client/booking';
import type { Place, StopAddress } from '@oriole/domain';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { StopTarget } from '@/routes/bookingRouteTypes';
import type { CustomerStackParamList } from '@/routes/customerRouteTypes';

type BookingNavigation = NativeStackNavigationProp<CustomerStackParamList>;

export function returnToRoute(navigation: BookingNavigation): void {
  navigation.popTo('CustomerTabs', { screen: 'Book' });
}

export function editStop(navigation: BookingNavigation, stop: LabelledStop): void {
  navigation.navigate('StopDetails', { target: { kind: stop.kind, id: stop.id }, place: toPlace(stop) });
}

/** Returns to the open form with its typed text, or opens a form in place of the current screen. */
export function openStopDetails(
  navigation: BookingNavigation,
  target: StopTarget,
  place: Place,
  details?: StopAddress | null,
): void {
  navigation.popTo('StopDetails', { target, place, ...(details && { details }) }, { merge: true });
}

/** Leaves only the tabs beneath Tracking, so that Back cannot return to a finished booking. */
export function openPlacedOrder(navigation: BookingNavigation, orderId: string): void {
  navigation.popTo('CustomerTabs');
  navigation.navigate('Tracking', { orderId });
}
