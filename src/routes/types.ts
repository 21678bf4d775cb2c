import type { SentCode } from '@oriole/client/account';
import type { SupportThreadTarget } from '@oriole/client/support';
import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

export type AuthStackParamList = {
  PhoneEntry: undefined;
  CodeEntry: SentCode;
  RoleChoice: undefined;
  NameEntry: { role: 'customer' | 'driver' };
};

export type AuthScreenProps<Name extends keyof AuthStackParamList> = NativeStackScreenProps<AuthStackParamList, Name>;

/** The routes that the customer's and the driver's stacks both include. */
export type CommonStackParamList = {
  Help: undefined;
  SupportThread: SupportThreadTarget & { orderReference?: string };
  EditName: undefined;
  Legal: undefined;
  DeleteAccount: undefined;
};

export type CommonScreenProps<Name extends keyof CommonStackParamList> = NativeStackScreenProps<
  CommonStackParamList,
  Name
>;

export function useCommonNavigation(): NativeStackNavigationProp<CommonStackParamList> {
  return useNavigation<NativeStackNavigationProp<CommonStackParamList>>();
}
