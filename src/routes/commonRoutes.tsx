import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { DeleteAccountScreen } from '@/screens/common/account/DeleteAccountScreen';
import { EditNameScreen } from '@/screens/common/account/EditNameScreen';
import { LegalScreen } from '@/screens/common/account/LegalScreen';
import { HelpScreen } from '@/screens/common/support/HelpScreen';
import { SupportThreadScreen } from '@/screens/common/support/SupportThreadScreen';
import type { CommonStackParamList } from './types';

const Stack = createNativeStackNavigator<CommonStackParamList>();

/** A function, because a navigator accepts only screens and groups as its direct children. */
export function renderCommonRoutes(): ReactElement {
  return (
    <Stack.Group>
      <Stack.Screen name="Help" component={HelpScreen} />
      <Stack.Screen
        name="SupportThread"
        component={SupportThreadScreen}
        getId={({ params }) => params.requestId ?? params.orderId}
      />
      <Stack.Screen name="EditName" component={EditNameScreen} />
      <Stack.Screen name="Legal" component={LegalScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    </Stack.Group>
  );
}
