import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Button, MapButton, MapScreen, StateArtwork, Text, useAnnouncement, VehicleArtwork } from '@/components';
import { useMutedNotifications } from '@/features/notifications/useMutedNotifications';
import { useNotificationPermission } from '@/features/notifications/useNotificationPermission';
import type { DriverNavigation } from '@/routes/driverRouteTypes';
import { useServices } from '@/services';
import { useDriverContext } from '../DriverContext';
import { DriverBanners } from '../shared/DriverBanners';
import { JobsMap } from './JobsMap';
import { NotificationsNotice } from './NotificationsNotice';
import { OnlinePill } from './OnlinePill';
import { TodayPill } from './TodayPill';
import { useOnlineSwitch } from './useOnlineSwitch';

const ARTWORK_WIDTH_PER_WINDOW_HEIGHT = 0.21;

function OffDutyMessage(): ReactElement {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  return (
    <View className="items-center gap-1.5 pb-1">
      <StateArtwork name="offDuty" width={height * ARTWORK_WIDTH_PER_WINDOW_HEIGHT} />
      <Text role="heading" variant="title" className="text-center">
        {t('jobs.status.offlineTitle')}
      </Text>
      <Text tone="secondary" className="text-center">
        {t('jobs.status.offlineMessage')}
      </Text>
    </View>
  );
}

function WaitingMessage(): ReactElement {
  const { t } = useTranslation();
  const { vehicleType } = useDriverContext();
  const { isRefused } = useNotificationPermission();
  return (
    <View className="flex-row items-center gap-3 pb-1">
      <View className="flex-1 gap-1">
        <Text role="heading" variant="title">
          {t('jobs.status.waitingTitle')}
        </Text>
        <Text variant="bodySmall" tone="secondary">
          {t(isRefused ? 'jobs.status.keepOpenMessage' : 'jobs.status.waitingMessage')}
        </Text>
      </View>
      {vehicleType && <VehicleArtwork vehicleClass={vehicleType.vehicleClass} width={104} />}
    </View>
  );
}

export function JobsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<DriverNavigation>();
  const { location } = useServices();
  const { driver } = useDriverContext();
  const { isPending, setOnline } = useOnlineSwitch();
  const [cameraRevision, setCameraRevision] = useState(0);
  useMutedNotifications(({ type }) => type === 'driver_suspended');
  useAnnouncement(t(driver.online ? 'jobs.status.waitingTitle' : 'jobs.status.offlineTitle'));

  async function changeOnline(isOnline: boolean): Promise<void> {
    if (isOnline && (await location.getPermission()) !== 'granted') {
      navigation.navigate('LocationPermission');
    } else {
      await setOnline(isOnline);
    }
  }

  return (
    <MapScreen
      map={(padding) => <JobsMap padding={padding} revision={cameraRevision} />}
      topBar={
        <>
          <OnlinePill
            isOnline={driver.online}
            isDisabled={isPending}
            onChange={(isOnline) => void changeOnline(isOnline)}
          />
          <TodayPill onPress={() => navigation.navigate('DriverTabs', { screen: 'Earnings' })} />
        </>
      }
      banner={
        <>
          <DriverBanners />
          {driver.online && <NotificationsNotice />}
        </>
      }
      mapAccessory={
        <MapButton
          icon="locate"
          label={t('jobs.status.recentre')}
          onPress={() => setCameraRevision(cameraRevision + 1)}
        />
      }
      footer={
        <Button
          icon="power"
          variant={driver.online ? 'secondary' : 'primary'}
          label={t(driver.online ? 'jobs.status.goOffline' : 'jobs.status.goOnline')}
          isLoading={isPending}
          onPress={() => void changeOnline(!driver.online)}
        />
      }
    >
      {driver.online ? <WaitingMessage /> : <OffDutyMessage />}
    </MapScreen>
  );
}
