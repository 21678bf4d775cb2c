import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNotificationTaps } from '@/features/notifications/useNotificationTaps';
import { ChatScreen } from '@/screens/chat/ChatScreen';
import { CustomerAccountScreen } from '@/screens/customer/account/CustomerAccountScreen';
import { RouteScreen } from '@/screens/customer/booking/route/RouteScreen';
import { OrdersScreen } from '@/screens/customer/orders/OrdersScreen';
import { OrderScreen } from '@/screens/customer/tracking/OrderScreen';
import { TopUpScreen } from '@/screens/customer/wallet/TopUpScreen';
import { WalletScreen } from '@/screens/customer/wallet/WalletScreen';
import { WithdrawalScreen } from '@/screens/customer/wallet/WithdrawalScreen';
import { renderBookingRoutes } from './bookingRoutes';
import { renderCommonRoutes } from './commonRoutes';
import type { CustomerScreenProps, CustomerStackParamList, CustomerTabParamList } from './customerRouteTypes';
import { createTabOptions, renderTabBar, STACK_SCREEN_OPTIONS, TAB_SCREEN_OPTIONS } from './navigatorOptions';

const Tab = createBottomTabNavigator<CustomerTabParamList>();
const Stack = createNativeStackNavigator<CustomerStackParamList>();

function CustomerTabs({ navigation }: CustomerScreenProps<'CustomerTabs'>): ReactElement {
  const { t } = useTranslation();

  useNotificationTaps(({ type, orderId }) => {
    if (orderId === null) {
      navigation.popTo('CustomerTabs', { screen: 'Wallet' });
    } else {
      navigation.navigate(type === 'new_message' ? 'Chat' : 'Tracking', { orderId });
    }
  });

  return (
    <Tab.Navigator screenOptions={TAB_SCREEN_OPTIONS} tabBar={renderTabBar}>
      <Tab.Screen name="Book" component={RouteScreen} options={createTabOptions(t('orders.tabs.book'), 'cube')} />
      <Tab.Screen
        name="Orders"
        component={OrdersScreen}
        options={createTabOptions(t('orders.tabs.orders'), 'receipt')}
      />
      <Tab.Screen
        name="Wallet"
        component={WalletScreen}
        options={createTabOptions(t('orders.tabs.wallet'), 'wallet')}
      />
      <Tab.Screen
        name="Profile"
        component={CustomerAccountScreen}
        options={createTabOptions(t('profile.title'), 'person')}
      />
    </Tab.Navigator>
  );
}

export function CustomerNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Screen name="CustomerTabs" component={CustomerTabs} />
      <Stack.Screen name="Tracking" component={OrderScreen} getId={({ params }) => params.orderId} />
      <Stack.Screen name="Chat" component={ChatScreen} getId={({ params }) => params.orderId} />
      <Stack.Screen name="TopUp" component={TopUpScreen} />
      <Stack.Screen name="Withdrawal" component={WithdrawalScreen} />
      {renderBookingRoutes()}
      {renderCommonRoutes()}
    </Stack.Navigator>
  );
}
