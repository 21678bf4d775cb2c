import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MapButton, MapScreen, Notice, Text, useAnnouncement } from '@/components';
import { useMutedNotifications } from '@/features/notifications/useMutedNotifications';
import { useNotificationTaps } from '@/features/notifications/useNotificationTaps';
import type { DriverScreenProps } from '@/routes/driverRouteTypes';
import { useActiveJob, useDriverContext } from '../DriverContext';
import { DriverBanners } from '../shared/DriverBanners';
import { StopSummaryList } from '../shared/StopSummaryList';
import { JobInstructions } from './JobInstructions';
import { JobMap } from './JobMap';
import { JobShortcuts } from './JobShortcuts';
import { JobStepper } from './JobStepper';
import { RentalTimer } from './RentalTimer';
import { StepFooter } from './StepFooter';
import { StopContactCard } from './StopContactCard';

const MIN_MAP_SHARE = 0.33;
/** A shorter route needs no list below the stepper. */
const MIN_LISTED_STOP_COUNT = 4;
/** A longer title is set smaller, never shortened: its end can name the wing or the gate. */
const MAX_LARGE_TITLE_LENGTH = 28;

export function ActiveJobScreen({ navigation }: DriverScreenProps<'ActiveJob'>): ReactElement {
  const { t } = useTranslation();
  const { driver } = useDriverContext();
  const { order, stops, step } = useActiveJob();
  const [cameraRevision, setCameraRevision] = useState(0);
  const { title, address, unit } = step.stop;

  useAnnouncement(title);
  useMutedNotifications(({ type }) => type === 'job_removed' || type === 'driver_suspended');
  useNotificationTaps(({ type }) => {
    if (type === 'new_message') {
      navigation.navigate('Chat', { orderId: order.id });
    }
  });

  return (
    <MapScreen
      contentKey={step.stop.id}
      minMapShare={MIN_MAP_SHARE}
      map={(padding) => <JobMap padding={padding} revision={cameraRevision} />}
      banner={
        <>
          <DriverBanners />
          {driver.status === 'suspended' && <Notice tone="error" message={t('jobs.active.suspended')} />}
          <RentalTimer />
        </>
      }
      mapAccessory={
        <MapButton
          icon="locate"
          label={t('jobs.status.recentre')}
          onPress={() => setCameraRevision(cameraRevision + 1)}
        />
      }
      footer={<StepFooter />}
    >
      <View className="gap-3">
        <JobStepper stops={stops} currentStop={step.stop} />
        <View accessible role="heading">
          <Text variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'}>{title}</Text>
          <Text tone="secondary">{[address, unit].filter(Boolean).join(', ')}</Text>
        </View>
        {/* Above the contact's note, which can be long enough to push them out of view. */}
        <JobShortcuts />
        <StopContactCard />
        <JobInstructions order={order} />
        {stops.length >= MIN_LISTED_STOP_COUNT && (
          <View>
            <Text role="heading" variant="bodySmall" weight="semibold" tone="muted">
              {t('jobs.active.allStops')}
            </Text>
            <StopSummaryList stops={order.stopSummaries} />
          </View>
        )}
      </View>
    </MapScreen>
  );
}
