import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNotificationTaps } from '@/features/notifications/useNotificationTaps';
import { useIncomingOffers } from '@/features/offer-alert/useIncomingOffers';
import { DriverAccountScreen } from '@/screens/driver/DriverAccountScreen';
import { useDriverContext } from '@/screens/driver/DriverContext';
import { EarningsScreen } from '@/screens/driver/earnings/EarningsScreen';
import { JobsScreen } from '@/screens/driver/jobs/JobsScreen';
import { SuspendedScreen } from '@/screens/driver/jobs/SuspendedScreen';
import type { DriverScreenProps, DriverTabParamList } from './driverRouteTypes';
import { createTabOptions, renderTabBar, TAB_SCREEN_OPTIONS } from './navigatorOptions';

const Tab = createBottomTabNavigator<DriverTabParamList>();

export function DriverTabs({ navigation }: DriverScreenProps<'DriverTabs'>): ReactElement {
  const { t } = useTranslation();
  const { driver } = useDriverContext();
  useIncomingOffers(driver.userId, (offerId) => navigation.navigate('Offer', { offerId }));
  useNotificationTaps(() => navigation.popTo('DriverTabs', { screen: 'Jobs' }));

  return (
    <Tab.Navigator screenOptions={TAB_SCREEN_OPTIONS} tabBar={renderTabBar}>
      <Tab.Screen
        name="Jobs"
        component={driver.status === 'suspended' ? SuspendedScreen : JobsScreen}
        options={createTabOptions(t('jobs.title'), 'navigate')}
      />
      <Tab.Screen
        name="Earnings"
        component={EarningsScreen}
        options={createTabOptions(t('earnings.title'), 'stats-chart')}
      />
      <Tab.Screen
        name="Profile"
        component={DriverAccountScreen}
        options={createTabOptions(t('profile.title'), 'person')}
      />
    </Tab.Navigator>
  );
}
