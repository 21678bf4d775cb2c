import { useDeletionResult } from '@oriole/client/account';
import { useCurrentUser, useSession } from '@oriole/client/core';
import { NavigationContainer } from '@react-navigation/native';
import { useEffect, type ComponentType, type ReactElement } from 'react';
import { NotificationProvider } from '@/features/notifications/NotificationProvider';
import { AccountDeletedScreen } from '@/screens/common/session/AccountDeletedScreen';
import { AccountLoadingScreen } from '@/screens/common/session/AccountLoadingScreen';
import { StaffAccountScreen } from '@/screens/common/session/StaffAccountScreen';
import { useServices } from '@/services';
import { selectAppArea, type AppArea } from './appArea';
import { AccountSetupNavigator, SignInNavigator } from './authNavigators';
import { CustomerNavigator } from './CustomerNavigator';
import { DriverNavigator } from './DriverNavigator';
import { NAVIGATION_THEME } from './navigatorOptions';

const AREA_COMPONENTS: Record<Exclude<AppArea, 'restoring'>, ComponentType> = {
  sign_in: SignInNavigator,
  loading_account: AccountLoadingScreen,
  account_setup: AccountSetupNavigator,
  account_deleted: AccountDeletedScreen,
  customer: CustomerNavigator,
  driver: DriverNavigator,
  staff: StaffAccountScreen,
};

export function RootNavigator(): ReactElement | null {
  const { splashScreen } = useServices();
  const area = selectAppArea({
    sessionStatus: useSession().status,
    user: useCurrentUser().data,
    isDeleted: useDeletionResult() !== null,
  });
  const isRestoring = area === 'restoring';

  useEffect(() => {
    if (!isRestoring) {
      splashScreen.hide();
    }
  }, [isRestoring, splashScreen]);

  if (isRestoring) {
    return null;
  }

  const Area = AREA_COMPONENTS[area];
  return (
    // The key discards one area's history when another takes over.
    <NavigationContainer key={area} theme={NAVIGATION_THEME}>
      <NotificationProvider isEnabled={area === 'customer' || area === 'driver'}>
        <Area />
      </NotificationProvider>
    </NavigationContainer>
  );
}
