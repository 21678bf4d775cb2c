import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { ConfirmScreen } from '@/screens/customer/booking/confirm/ConfirmScreen';
import { OptionsScreen } from '@/screens/customer/booking/options/OptionsScreen';
import { SavedAddressesScreen } from '@/screens/customer/booking/saved/SavedAddressesScreen';
import { AddressSearchScreen } from '@/screens/customer/booking/stop/AddressSearchScreen';
import { PinPickerScreen } from '@/screens/customer/booking/stop/PinPickerScreen';
import { StopDetailsScreen } from '@/screens/customer/booking/stop/StopDetailsScreen';
import type { BookingStackParamList } from './bookingRouteTypes';

const Stack = createNativeStackNavigator<BookingStackParamList>();

export function renderBookingRoutes(): ReactElement {
  return (
    <Stack.Group>
      <Stack.Screen name="AddressSearch" component={AddressSearchScreen} />
      {/* The swipe-back gesture would compete with dragging the map. */}
      <Stack.Screen name="PinPicker" component={PinPickerScreen} options={{ gestureEnabled: false }} />
      <Stack.Screen name="StopDetails" component={StopDetailsScreen} />
      <Stack.Screen name="SavedAddresses" component={SavedAddressesScreen} />
      <Stack.Screen name="BookingOptions" component={OptionsScreen} />
      <Stack.Screen name="BookingConfirm" component={ConfirmScreen} />
    </Stack.Group>
  );
}
