import { useIsOnline } from '@oriole/client/core';
import { SECOND_MS } from '@oriole/domain';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, OfflineBanner, Tag } from '@/components';
import { useTrackingState } from '@/features/location-tracking/usePositionTracking';
import { useServices } from '@/services';
import { useDriverContext } from '../DriverContext';
import { RefusedActionsNotice } from './RefusedActionsNotice';

/** A good connection sends an action sooner, so the notice does not flash at every step. */
const SLOW_SEND_DELAY_MS = 2 * SECOND_MS;

function SlowSendNotice({ accessory }: { accessory: ReactElement }): ReactElement | null {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), SLOW_SEND_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return isVisible ? (
    <Notice
      icon="cloud-upload"
      title={t('jobs.queue.sendingTitle')}
      message={t('jobs.queue.offlineMessage')}
      accessory={accessory}
    />
  ) : null;
}

function QueueNotice(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { phase, unsentActionCount } = useDriverContext().session;

  if (unsentActionCount === 0) {
    return (
      <OfflineBanner message={t(phase.kind === 'active' ? 'jobs.queue.offlineMessage' : 'jobs.status.offlineBanner')} />
    );
  }
  const countTag = <Tag tone="inverse" label={t('jobs.queue.unsentCount', { unsentCount: unsentActionCount })} />;
  return isOnline ? (
    <SlowSendNotice accessory={countTag} />
  ) : (
    <OfflineBanner message={t('jobs.queue.offlineMessage')} accessory={countTag} />
  );
}

function LocationNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { links, location } = useServices();
  const isInterrupted = useTrackingState((state) => state.isInterrupted);

  // After a reinstall, iOS lists location in Settings only once the app has asked for it.
  async function restoreLocation(): Promise<void> {
    const permission = await location.getPermission();
    await (permission === 'granted' || permission === 'blocked' ? links.openSettings() : location.requestPermission());
  }

  return isInterrupted ? (
    <Notice
      icon="locate"
      title={t('jobs.location.interruptedTitle')}
      message={t('jobs.location.interruptedMessage')}
      accessory={
        <Button size="small" variant="inverse" label={t('jobs.turnOn')} onPress={() => void restoreLocation()} />
      }
    />
  ) : null;
}

/** The state of the connection, the action queue and position tracking. The parent sets the gap between them. */
export function DriverBanners(): ReactElement {
  return (
    <>
      <QueueNotice />
      <RefusedActionsNotice />
      <LocationNotice />
    </>
  );
}
