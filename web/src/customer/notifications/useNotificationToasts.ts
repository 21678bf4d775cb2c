import { listenToNotifications, useClient } from '@oriole/client/core';
import { SECOND_MS, type UserNotification } from '@oriole/domain';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocation, useNavigate } from 'react-router';
import { toast } from 'sonner';
import { getNotificationTarget } from './notificationTarget';

/** The timer stops while the tab is hidden. */
const TOAST_DURATION_MS = 10 * SECOND_MS;

/** Announces each new notification, unless the open page already shows the change. */
export function useNotificationToasts(): void {
  const { t } = useTranslation(['translation', 'web']);
  const client = useClient();
  const { pathname } = useLocation();
  const navigate = useNavigate();

  const showToast = useEffectEvent((notification: UserNotification) => {
    const { path, livePathPrefix } = getNotificationTarget(notification);
    // An offer goes only to a driver, and has no text here.
    if (notification.type === 'new_offer' || pathname.startsWith(livePathPrefix)) {
      return;
    }
    const values = { reference: notification.orderReference, number: notification.stopSeq };
    toast(t(`notifications.types.${notification.type}.title`, values), {
      // A later notification about the same subject replaces this one.
      id: path,
      description: t(`notifications.types.${notification.type}.body`, values),
      duration: TOAST_DURATION_MS,
      action: { label: t('web:states.view'), onClick: () => void navigate(path) },
    });
  });

  useEffect(() => listenToNotifications(client, (notification) => showToast(notification)), [client]);
}
