import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { CommonStackParamList } from './types';

export type DriverTabParamList = {
  Jobs: undefined;
  Earnings: undefined;
  Profile: undefined;
};

export type DriverStackParamList = CommonStackParamList & {
  Onboarding: undefined;
  ApplicationPending: undefined;
  ApplicationApproved: undefined;
  DriverAccount: undefined;
  DriverTabs: NavigatorScreenParams<DriverTabParamList> | undefined;
  LocationPermission: undefined;
  Offer: { offerId: string };
  JobEarnings: { orderId: string };
  DriverBalance: undefined;
  JobLoading: undefined;
  ActiveJob: undefined;
  PickupConfirmation: undefined;
  ProofCapture: undefined;
  FailedDropoff: undefined;
  Chat: { orderId: string };
  JobEnded: undefined;
};

export type DriverNavigation = NativeStackNavigationProp<DriverStackParamList>;

export type DriverScreenProps<Route extends keyof DriverStackParamList> = NativeStackScreenProps<
  DriverStackParamList,
  Route
>;
