import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '@/components';
import { useNotificationPermission } from '@/features/notifications/useNotificationPermission';

/** In the background an offer is a notification, so without the permission it expires unseen. */
export function NotificationsNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { isRefused, changePermission } = useNotificationPermission();

  return isRefused ? (
    <Notice
      icon="notifications-off"
      title={t('jobs.notifications.title')}
      message={t('jobs.notifications.message')}
      accessory={
        <Button size="small" variant="inverse" label={t('jobs.turnOn')} onPress={() => void changePermission()} />
      }
    />
  ) : null;
}
