import { colors } from '@oriole/client/design';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { CodeEntryScreen } from '@/screens/common/auth/CodeEntryScreen';
import { NameEntryScreen } from '@/screens/common/auth/NameEntryScreen';
import { PhoneEntryScreen } from '@/screens/common/auth/PhoneEntryScreen';
import { RoleChoiceScreen } from '@/screens/common/auth/RoleChoiceScreen';
import { STACK_SCREEN_OPTIONS } from './navigatorOptions';
import type { AuthStackParamList } from './types';

const Stack = createNativeStackNavigator<AuthStackParamList>();
const SCREEN_OPTIONS = { ...STACK_SCREEN_OPTIONS, contentStyle: { backgroundColor: colors.dark.background } };

export function SignInNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="PhoneEntry" component={PhoneEntryScreen} />
      <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
    </Stack.Navigator>
  );
}

export function AccountSetupNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="RoleChoice" component={RoleChoiceScreen} />
      <Stack.Screen name="NameEntry" component={NameEntryScreen} />
    </Stack.Navigator>
  );
}
