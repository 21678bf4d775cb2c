import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { BookingStackParamList } from './bookingRouteTypes';
import type { CommonStackParamList } from './types';

export type CustomerTabParamList = {
  Book: undefined;
  Orders: undefined;
  Wallet: undefined;
  Profile: undefined;
};

export type CustomerStackParamList = CommonStackParamList &
  BookingStackParamList & {
    CustomerTabs: NavigatorScreenParams<CustomerTabParamList> | undefined;
    /** Shows the receipt once the order has ended. */
    Tracking: { orderId: string };
    Chat: { orderId: string };
    /** `shortfall` is what the order being booked still needs. */
    TopUp: { shortfall?: number };
    Withdrawal: undefined;
  };

export type CustomerScreenProps<Name extends keyof CustomerStackParamList> = NativeStackScreenProps<
  CustomerStackParamList,
  Name
>;

export function useCustomerNavigation(): NativeStackNavigationProp<CustomerStackParamList> {
  return useNavigation<NativeStackNavigationProp<CustomerStackParamList>>();
}
